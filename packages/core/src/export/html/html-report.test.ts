import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listUserTexts, reportArbitrary } from '../../../../../tests/support/export-arbitraries';
import { buildReport, completeReaction } from '../../../../../tests/support/export-fixtures';
import {
  buildCustomField,
  buildReaction,
  buildReactions,
  parseLocalTime,
} from '../../../../../tests/support/fixtures';
import { DISCLAIMER_LINE } from '../../brand/brand';
import type { Severity } from '../../reaction/reaction';
import type { Report, ReportPhotos } from '../report';
import { renderHtmlReport } from './html-report';

const CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

function renderHtml(overrides: Partial<Report> = {}, photos: ReportPhotos | null = null) {
  return [...renderHtmlReport(buildReport(overrides), photos)].join('');
}

/** Treats every `<` as the start of a tag, so text with an unescaped one does not survive. */
function listTextNodes(html: string) {
  return html
    .replace(/^[^]*<body>/, '')
    .split(/<[^>]*>/)
    .map((text) => text.trim().replace(/&([#\w]+);/g, (_entity, name: string) => CHARACTERS[name]!))
    .filter((text) => text !== '');
}

/** Returns the text after `title` in its section, or undefined when there is no such section. */
function readSection(html: string, title: string) {
  const markup = html.split(`<h2>${title}`)[1]?.split('</section>')[0];
  return markup && listTextNodes(markup).join(' ');
}

function buildReactionOn(date: string, severity: Severity) {
  return buildReaction({ startedAt: parseLocalTime(`${date}T12:00`), severity });
}

describe('the document', () => {
  it('begins with the disclaimer, the name, the period and the time zone', () => {
    expect(listTextNodes(renderHtml({ reportName: 'Mia' })).slice(0, 4)).toEqual([
      DISCLAIMER_LINE,
      'Allergy reaction report',
      'Mia',
      'Feb 12 – May 12, 2027 · times in America/New_York · self-reported',
    ]);
  });

  it('has no script and no remote resource', () => {
    const reactions = [completeReaction, ...buildReactions(3)];

    const html = renderHtml({ reactions }, new Map([['rash.jpg', 'AAAA']]));

    expect(html).not.toMatch(/<script|<link|https?:|url\(|@import|href=|src="(?!data:)/);
  });

  it('shows markup in a custom field name as text', () => {
    const field = buildCustomField({ name: '<img src=x>' });
    const reaction = buildReaction({ customValues: [{ fieldId: field.id, value: 'Pasta' }] });

    const html = renderHtml({ customFields: [field], reactions: [reaction] });

    expect(html).toContain('<dt>&lt;img src=x&gt;</dt>');
  });

  it('shows arbitrary text unchanged', () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        const documentText = listTextNodes(renderHtml(report)).join('\0');

        for (const text of listUserTexts(report)) expect(documentText).toContain(text);
      }),
    );
  });

  it('has the same tags whether or not arbitrary text contains angle brackets', () => {
    fc.assert(
      fc.property(reportArbitrary, (report) => {
        const plainJson = JSON.stringify(report).replaceAll('<', '‹').replaceAll('>', '›');

        const expectedTags = renderHtml(JSON.parse(plainJson)).match(/<[^>]*>/g);
        expect(renderHtml(report).match(/<[^>]*>/g)).toEqual(expectedTags);
      }),
    );
  });
});

describe('the summary', () => {
  const reactions = [completeReaction, ...buildReactions(3, () => ({ severity: 1 }))];

  it('has the headline figures', () => {
    expect(listTextNodes(renderHtml({ reactions, decimalSeparator: ',' })).join(' ')).toContain(
      '4 Reactions 1,8 Average severity (1–5) 1 Severity 4 or 5 1 With breathing trouble',
    );
  });

  it.each([
    ['Suspected triggers', 'Pollen 3 75% Food 1 25% Dust 1 25%'],
    ['Symptoms', 'Itching 3 75% Rash 1 25% Breathing trouble 1 25%'],
    ['Named triggers', 'Trigger Reactions Worst Peanut (food) 1 4 of 5'],
    ['Medications taken', 'Medication Reactions Cetirizine 10 mg 1 Epinephrine 0.3 mg 1'],
  ])('has the section %s', (title, expected) => {
    expect(readSection(renderHtml({ reactions }), title)).toBe(expected);
  });

  it('says when a section has nothing', () => {
    const html = renderHtml({ reactions: [buildReaction()] });

    expect(readSection(html, 'Medications taken')).toBe('None recorded');
  });

  it('counts the named triggers that do not fit', () => {
    const html = renderHtml({
      reactions: buildReactions(15, (index) => ({
        triggers: [{ kind: 'food', detail: `Dish ${index}` }],
      })),
    });

    expect(readSection(html, 'Named triggers')).toMatch(/ 3 more under All reactions$/);
  });

  it('lists the rarest named trigger if its reaction was severe', () => {
    const html = renderHtml({
      reactions: buildReactions(29, (index) => ({
        triggers: [{ kind: 'food', detail: index === 0 ? 'Walnut' : `Dish ${index % 14}` }],
        severity: index === 0 ? 5 : 1,
      })),
    });

    expect(readSection(html, 'Named triggers')).toContain('Walnut');
  });

  it('lists severity 4 and 5, and breathing trouble at any severity, as serious', () => {
    const html = renderHtml({
      reactions: [
        ...([5, 4, 3] as const).map((severity) => buildReaction({ severity })),
        buildReaction({ severity: 1, symptoms: ['breathing_trouble'] }),
      ],
    });

    const scores = readSection(html, 'Most serious reactions')!.match(/\d of 5/g);
    expect(scores).toEqual(['5 of 5', '4 of 5', '1 of 5']);
  });

  it('lists every serious reaction, however many there are', () => {
    const html = renderHtml({ reactions: buildReactions(80, () => ({ severity: 5 })) });

    expect(readSection(html, 'Most serious reactions')!.match(/5 of 5/g)).toHaveLength(80);
  });

  it.each([
    { reactionCount: 2, hasCharts: false },
    { reactionCount: 3, hasCharts: true },
  ])('has charts with $reactionCount reactions: $hasCharts', ({ reactionCount, hasCharts }) => {
    const html = renderHtml({ reactions: buildReactions(reactionCount) });

    expect(html.includes('class="chart"')).toBe(hasCharts);
    expect(html.includes('class="track"')).toBe(hasCharts);
  });

  describe('severity by month', () => {
    function readMonths(startDate: string) {
      const html = renderHtml({
        range: { startDate, endDate: '2027-02-28' },
        reactions: [
          buildReactionOn('2027-02-10', 2),
          buildReactionOn('2026-12-20', 5),
          buildReactionOn('2026-12-10', 3),
        ],
      });
      return readSection(html, 'Average severity by month');
    }

    it('leaves a gap for a month without reactions', () => {
      expect(readMonths('2026-12-01')).toBe('1 3 5 Dec 2026 4.0 Jan 2027 Feb 2.0');
    });

    it('becomes a table by year beyond 13 months', () => {
      expect(readMonths('2020-01-01')).toMatch(/^Year Jan .* Dec 2026 4\.0 2027 2\.0$/);
    });
  });
});

describe('a reaction block', () => {
  it('has every recorded field, with several medications and an archived custom field', () => {
    const textNodes = listTextNodes(renderHtml());

    expect(textNodes.slice(textNodes.indexOf('All reactions') + 1)).toEqual(
      [
        ['Wed, May 12, 2027, 8:40 AM · 1 h 35 min', 'Moderate–severe (4)'],
        ['Triggers', 'Food (Peanut); Dust'],
        ['Symptoms', 'Rash; Breathing trouble'],
        ['Relief', 'Cetirizine, 10 mg; Epinephrine, 0.3 mg; Removed trigger'],
        ['Environment', 'Thai restaurant; Indoor; Stress 0 of 10'],
        ['Meal', 'Satay'],
        ['Notes', 'Lips tingled.'],
        ['Photos', '1 (not included)'],
      ].flat(),
    );
  });
});
