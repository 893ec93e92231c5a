import { describe, expect, it } from 'vitest';
import { buildReport, completeReaction } from '../../../../tests/support/export-fixtures';
import { buildReaction } from '../../../../tests/support/fixtures';
import { DISCLAIMER_LINE } from '../brand/brand';
import type { Reaction } from '../reaction/reaction';
import { renderTextReport, renderTextSummary } from './text-report';

function renderBlockLines(reaction: Reaction) {
  const [, block] = renderTextReport(buildReport({ reactions: [reaction] }));
  return block!.trim().split('\n');
}

describe('renderTextReport', () => {
  it('begins with the disclaimer, the name, the period and the time zone', () => {
    const [header] = renderTextReport(buildReport({ reportName: 'Mia' }));

    expect(header!.split('\n')).toEqual([
      DISCLAIMER_LINE,
      '',
      'ALLERGY REACTION REPORT',
      'Name: Mia',
      'Period: Feb 12 – May 12, 2027',
      'Time zone: America/New_York',
      'Reactions: 1',
      '',
    ]);
  });

  it('has every recorded field, with several medications and an archived custom field', () => {
    expect(renderBlockLines(completeReaction)).toEqual([
      'Wed, May 12, 2027, 8:40 AM',
      'Severity: Moderate–severe (4 of 5)',
      'Duration: 1 h 35 min',
      'Triggers: Food (Peanut); Dust',
      'Symptoms: Rash; Breathing trouble',
      'Relief: Cetirizine, 10 mg; Epinephrine, 0.3 mg; Removed trigger',
      'Environment: Thai restaurant; Indoor; Stress 0 of 10',
      'Meal: Satay',
      'Photos: 1 (not included)',
      'Notes: Lips tingled.',
    ]);
  });

  it('omits the fields that were not recorded', () => {
    expect(renderBlockLines(buildReaction()).slice(1)).toEqual([
      'Severity: Moderate (3 of 5)',
      'Triggers: Pollen',
      'Symptoms: Itching',
    ]);
  });

  it('says that a reaction is ongoing', () => {
    expect(renderBlockLines(buildReaction({ ongoing: true }))).toContain('Duration: ongoing');
  });

  it('names the relief kind of a medication that has only a dose', () => {
    const reaction = buildReaction({
      reliefs: [{ kind: 'medication', medicationName: null, dose: '10 mg' }],
    });

    expect(renderBlockLines(reaction)).toContain('Relief: Medication taken, 10 mg');
  });

  it('indents the later lines of a note', () => {
    const lines = renderBlockLines(buildReaction({ notes: 'First\nSeverity: Severe' }));

    expect(lines.slice(-2)).toEqual(['Notes: First', '    Severity: Severe']);
  });
});

describe('renderTextSummary', () => {
  it('gives the totals and says that it is a summary', () => {
    const report = buildReport({ reactions: [completeReaction, buildReaction(), buildReaction()] });

    expect(renderTextSummary(report).trim().split('\n').slice(5)).toEqual([
      'Reactions: 3',
      'Average severity (1–5): 3.3',
      'Severity 4 or 5: 1',
      'With breathing trouble: 1',
      'Suspected triggers: Pollen 2; Food 1; Dust 1',
      'Symptoms: Itching 2; Rash 1; Breathing trouble 1',
      '',
      'This is a summary. The full report lists every reaction.',
    ]);
  });
});
