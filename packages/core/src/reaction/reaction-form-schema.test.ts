import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reactionArbitrary } from '../../../../tests/support/arbitraries';
import { buildFormValues, TEST_TIME } from '../../../../tests/support/fixtures';
import { MINUTE_MS } from '../time/timestamp';
import { createEditForm, type ReactionFormValues } from './reaction-form';
import { createReactionFormSchema } from './reaction-form-schema';

const schema = createReactionFormSchema({
  currentTime: TEST_TIME,
  customFields: [],
  decimalSeparator: '.',
});
const { triggerDetails } = buildFormValues();
const cetirizine = { medicationName: 'Cetirizine', dose: '10 mg' };

function parseForm(overrides: Partial<ReactionFormValues>) {
  return schema.parse(buildFormValues(overrides));
}

function listErrorCodes(overrides: Partial<ReactionFormValues>) {
  const { error } = schema.safeParse(buildFormValues(overrides));
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe('validation', () => {
  it('requires a severity', () => {
    expect(listErrorCodes({ severity: null })).toEqual(['severity_required']);
  });

  it('accepts a note as the only content', () => {
    expect(listErrorCodes({ symptoms: [], notes: 'Tingling lips' })).toEqual([]);
  });

  it('treats a note of only whitespace as empty', () => {
    expect(listErrorCodes({ symptoms: [], notes: ' \n\u00A0' })).toEqual(['content_required']);
  });

  it('reports every error at once', () => {
    expect(listErrorCodes({ severity: null, symptoms: [], durationMin: '0' })).toEqual([
      'severity_required',
      'duration_invalid',
      'content_required',
    ]);
  });

  it('accepts a start up to 5 minutes in the future', () => {
    const latestStart = TEST_TIME + 5 * MINUTE_MS;

    expect(listErrorCodes({ startedAt: latestStart })).toEqual([]);
    expect(listErrorCodes({ startedAt: latestStart + 1 })).toEqual(['start_in_future']);
  });

  it.each(['0', '10081', '-5', '1.5', '1,5', '12abc', '0x10', '1e2'])(
    'rejects the duration %j',
    (durationMin) => {
      expect(listErrorCodes({ durationMin })).toEqual(['duration_invalid']);
    },
  );

  it('limits notes to 2,000 characters', () => {
    expect(listErrorCodes({ notes: 'a'.repeat(2000) })).toEqual([]);
    expect(listErrorCodes({ notes: 'a'.repeat(2001) })).toEqual(['notes_too_long']);
  });

  it('limits the location to 100 characters after trimming', () => {
    expect(listErrorCodes({ locationLabel: ` ${'a'.repeat(100)} ` })).toEqual([]);
    expect(listErrorCodes({ locationLabel: 'a'.repeat(101) })).toEqual(['short_text_too_long']);
  });
});

describe('conversion', () => {
  it.each([
    ['1', 1],
    [' 45 ', 45],
    ['060', 60],
    ['1,440', 1440],
    ['1.440', 1440],
    ['10 080', 10_080],
    ['', null],
  ])('reads the duration %j as %j', (durationMin, expected) => {
    expect(parseForm({ durationMin }).durationMin).toBe(expected);
  });

  it('drops the duration of an ongoing reaction', () => {
    expect(parseForm({ ongoing: true, durationMin: 'invalid' }).durationMin).toBeNull();
  });

  it('drops the detail of a deselected trigger', () => {
    const { triggers } = parseForm({
      triggerKinds: ['dust'],
      triggerDetails: { ...triggerDetails, food: 'Peanut' },
    });

    expect(triggers).toEqual([{ kind: 'dust', detail: null }]);
  });

  it('drops the medications of a deselected relief', () => {
    expect(parseForm({ reliefKinds: [], medications: [cetirizine] }).reliefs).toEqual([]);
  });

  it('drops an empty medication row', () => {
    const medications = [{ medicationName: ' ', dose: '' }, cetirizine];

    expect(parseForm({ reliefKinds: ['medication'], medications }).reliefs).toEqual([
      { kind: 'medication', ...cetirizine },
    ]);
  });

  it('lists kinds in their fixed order', () => {
    expect(parseForm({ symptoms: ['swelling', 'rash'] }).symptoms).toEqual(['rash', 'swelling']);
  });

  it('keeps stress 0 distinct from not recorded', () => {
    expect(parseForm({ stress: 0 }).stress).toBe(0);
  });

  it('leaves any reaction unchanged by an edit that changes nothing', () => {
    fc.assert(
      fc.property(reactionArbitrary, (reaction) => {
        const content = schema.parse(createEditForm(reaction, [], '.'));

        expect({ ...reaction, ...content }).toEqual(reaction);
      }),
    );
  });
});
