import { describe, expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import { isSeriousReaction, summarizeReactions } from './reaction-summary';

describe('summarizeReactions', () => {
  it('reports a severe reaction beside the average of 2 for severities 1, 1, 1 and 5', () => {
    const reactions = ([1, 1, 1, 5] as const).map((severity) => buildReaction({ severity }));

    expect(summarizeReactions(reactions)).toMatchObject({ averageSeverity: 2, seriousCount: 1 });
  });

  it('counts a reaction with a high severity and breathing trouble as one serious reaction', () => {
    const reaction = buildReaction({ severity: 5, symptoms: ['breathing_trouble'] });

    expect(summarizeReactions([reaction])).toMatchObject({
      highSeverityCount: 1,
      breathingTroubleCount: 1,
      seriousCount: 1,
    });
  });

  it('has no average without reactions', () => {
    expect(summarizeReactions([]).averageSeverity).toBeNull();
  });

  it.each([
    { durations: [100, 9, 20], expected: 20 },
    { durations: [10, 20, 30, 10_080], expected: 25 },
    { durations: [1, 2], expected: 2 },
    { durations: [null, null, 45], expected: 45 },
    { durations: [null], expected: null },
  ])('returns the median $expected for the durations $durations', ({ durations, expected }) => {
    const reactions = durations.map((durationMin) => buildReaction({ durationMin }));

    expect(summarizeReactions(reactions).medianDurationMin).toBe(expected);
  });
});

describe('isSeriousReaction', () => {
  it.each([
    [3, false],
    [4, true],
    [5, true],
  ] as const)('for severity %i returns %s', (severity, expected) => {
    expect(isSeriousReaction(buildReaction({ severity }))).toBe(expected);
  });

  it('accepts a mild reaction with breathing trouble', () => {
    const reaction = buildReaction({ severity: 1, symptoms: ['breathing_trouble'] });

    expect(isSeriousReaction(reaction)).toBe(true);
  });
});
