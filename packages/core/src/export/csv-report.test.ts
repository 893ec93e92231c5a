import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reportArbitrary } from '../../../../tests/support/export-arbitraries';
import {
  buildReport,
  parseCsvRecords,
  parseCsvRows,
} from '../../../../tests/support/export-fixtures';
import { buildCustomField, buildReaction } from '../../../../tests/support/fixtures';
import { DISCLAIMER_LINE } from '../brand/brand';
import type { CustomFieldType } from '../custom-field/custom-field';
import type { Reaction } from '../reaction/reaction';
import { renderCsvReport } from './csv-report';
import type { Report } from './report';

function renderCsv(overrides: Partial<Report> = {}) {
  return [...renderCsvReport(buildReport(overrides))].join('');
}

function renderRow(overrides: Partial<Reaction>) {
  return parseCsvRows(renderCsv({ reactions: [buildReaction(overrides)] }))[0]!;
}

function renderCustomCell(type: CustomFieldType, value: string) {
  const field = buildCustomField({ name: 'Field', type });
  const reaction = buildReaction({ customValues: [{ fieldId: field.id, value }] });
  return parseCsvRows(renderCsv({ customFields: [field], reactions: [reaction] }))[0]!.Field;
}

function isFormula(cell: string) {
  return /^[=+\-@]/.test(cell) && !/^-\d+(\.\d+)?$/.test(cell);
}

function getExpectedCell(text: string) {
  return isFormula(text) ? `'${text}` : text;
}

describe('renderCsvReport', () => {
  it('begins with a byte order mark and the disclaimer line', () => {
    expect(renderCsv().startsWith(`\uFEFF${DISCLAIMER_LINE},`)).toBe(true);
  });

  it('ends every record with CRLF', () => {
    expect(renderCsv().match(/\r?\n/g)).toEqual(['\r\n', '\r\n', '\r\n']);
  });

  it('has every recorded field, with several medications and an archived custom field', () => {
    expect(parseCsvRows(renderCsv({ reportName: 'Mia' }))).toEqual([
      {
        Date: '2027-05-12',
        Time: '08:40',
        'UTC offset': 'UTC-04:00',
        'Time zone': 'America/New_York',
        Severity: '4',
        'Severity label': 'Moderate–severe',
        'Duration (min)': '95',
        Ongoing: 'No',
        Triggers: 'food; dust',
        'Trigger details': 'food: Peanut',
        Symptoms: 'rash; breathing trouble',
        Relief: 'medication taken; removed trigger',
        Medications: 'Cetirizine, 10 mg; Epinephrine, 0.3 mg',
        Location: 'Thai restaurant',
        Setting: 'indoor',
        Stress: '0',
        Photos: '1',
        Notes: 'Lips tingled.',
        Name: 'Mia',
        Meal: 'Satay',
      },
    ]);
  });

  it('leaves a value that was not recorded empty', () => {
    expect(renderRow({})).toMatchObject({ 'Duration (min)': '', Stress: '', Meal: '' });
  });

  it('distinguishes the two 01:30s of a daylight saving change by their offset', () => {
    const reactions = [6, 5].map((hour) =>
      buildReaction({ startedAt: Date.UTC(2026, 10, 1, hour, 30) }),
    );

    expect(parseCsvRows(renderCsv({ reactions }))).toMatchObject([
      { Time: '01:30', 'UTC offset': 'UTC-05:00' },
      { Time: '01:30', 'UTC offset': 'UTC-04:00' },
    ]);
  });

  it('quotes a note with a comma, quotes, a line break, accents and Chinese as one cell', () => {
    const csv = renderCsv({ reactions: [buildReaction({ notes: 'Crème, "brûlée"\n花生' })] });

    expect(csv).toContain(',"Crème, ""brûlée""\n花生",');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=A1\nsecond line', '-3\n=A1', '＝1'])(
    'escapes the formula %j',
    (notes) => {
      expect(renderRow({ notes }).Notes).toBe(`'${notes}`);
    },
  );

  it.each(['-3', '-2.7', '0.0000001', '12345678901234567891'])('keeps the number %s', (value) => {
    expect(renderCustomCell('number', value)).toBe(value);
  });

  it('writes a yes/no value as a word', () => {
    expect(renderCustomCell('yes_no', 'no')).toBe('No');
  });

  it('gives each custom field a unique header', () => {
    const customFields = ['notes', 'Meal', 'Meal (2)', 'Meal'].map((name) =>
      buildCustomField({ name }),
    );

    const [, headers] = parseCsvRecords(renderCsv({ customFields }));

    expect(headers!.slice(-4)).toEqual(['notes (2)', 'Meal', 'Meal (2)', 'Meal (3)']);
  });
});

describe('renderCsvReport with arbitrary text', () => {
  it('gives every record the width of the header', () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        const widths = parseCsvRecords(renderCsv(report)).map((record) => record.length);

        expect(new Set(widths).size).toBe(1);
      }),
    );
  });

  it('has no cell that a spreadsheet would run', () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        expect(parseCsvRecords(renderCsv(report)).flat().filter(isFormula)).toEqual([]);
      }),
    );
  });

  it('reads back every free-text field', () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        const expectedRows = report.reactions.map((reaction) => {
          const details = reaction.triggers
            .filter(({ detail }) => detail !== null)
            .map(({ kind, detail }) => `${kind}: ${detail}`);
          const medications = reaction.reliefs
            .filter(({ kind }) => kind === 'medication')
            .map(({ medicationName, dose }) => medicationName + (dose ? `, ${dose}` : ''));
          return {
            'Trigger details': details.join('; '),
            Medications: getExpectedCell(medications.join('; ')),
            Location: getExpectedCell(reaction.locationLabel ?? ''),
            Notes: getExpectedCell(reaction.notes),
            Name: getExpectedCell(report.reportName),
            [getExpectedCell(report.customFields[0]!.name)]: getExpectedCell(
              reaction.customValues[0]!.value,
            ),
          };
        });

        expect(parseCsvRows(renderCsv(report))).toMatchObject(expectedRows);
      }),
    );
  });
});
