import { describe, expect, it } from 'vitest';
import {
  buildReaction,
  buildReactionAt,
  parseLocalTime,
  TEST_TIME_ZONE,
} from '../../../../tests/support/fixtures';
import { getRecentRange } from '../time/date-range';
import { computeInsights, hasEnoughReactions } from './insights';

const YEAR_RANGE = { startDate: '2027-01-01', endDate: '2027-12-31' };

describe('computeInsights', () => {
  it.each([
    ['2027-04-30T23:59', 0],
    ['2027-05-01T00:00', 1],
    ['2027-05-10T23:59', 1],
    ['2027-05-11T00:00', 0],
  ])('counts a reaction at %s %i times from May 1 to May 10', (localTime, expected) => {
    const range = { startDate: '2027-05-01', endDate: '2027-05-10' };

    const { summary } = computeInsights([buildReactionAt(localTime)], range, TEST_TIME_ZONE);

    expect(summary.reactionCount).toBe(expected);
  });

  it('returns a gap, not a zero, for an empty February between January and March', () => {
    const reactions = [
      buildReactionAt('2027-01-10', { severity: 4 }),
      buildReactionAt('2027-03-10', { severity: 2 }),
    ];
    const range = { startDate: '2027-01-01', endDate: '2027-03-31' };

    const { months } = computeInsights(reactions, range, TEST_TIME_ZONE);

    expect(months.map(({ averageSeverity }) => averageSeverity)).toEqual([4, null, 2]);
  });

  it.each([
    ['America/Los_Angeles', '2026-03-01', 'evening'],
    ['Europe/Berlin', '2026-04-01', 'morning'],
  ])('in %s counts March 31, 23:30 Pacific time under %s, %s', (timeZone, startDate, dayPart) => {
    const startedAt = parseLocalTime('2026-03-31T23:30', 'America/Los_Angeles');
    const range = { startDate: '2026-03-01', endDate: '2026-04-30' };

    const { months, dayParts } = computeInsights([buildReaction({ startedAt })], range, timeZone);

    expect(months).toContainEqual({ startDate, reactionCount: 1, averageSeverity: 3 });
    expect(dayParts).toContainEqual({ kind: dayPart, count: 1 });
  });

  it.each([
    ['00:00', 'night'],
    ['05:59', 'night'],
    ['06:00', 'morning'],
    ['12:00', 'afternoon'],
    ['18:00', 'evening'],
    ['23:59', 'evening'],
  ])('counts %s on the day of a daylight saving change as %s', (time, kind) => {
    const reaction = buildReactionAt(`2027-03-14T${time}`);

    const { dayParts } = computeInsights([reaction], YEAR_RANGE, TEST_TIME_ZONE);

    expect(dayParts.filter(({ count }) => count > 0)).toEqual([{ kind, count: 1 }]);
  });

  it.each([
    { range: getRecentRange(1, '2027-05-12'), monthCount: 1 },
    { range: getRecentRange(365, '2027-05-12'), monthCount: 13 },
    { range: { startDate: '1965-12-31', endDate: '2027-01-01' }, monthCount: 734 },
  ])('returns $monthCount months from $range.startDate', ({ range, monthCount }) => {
    expect(computeInsights([], range, TEST_TIME_ZONE).months).toHaveLength(monthCount);
  });
});

describe('hasEnoughReactions', () => {
  it.each([
    [2, false],
    [3, true],
  ])('for %i reactions returns %s', (length, expected) => {
    const reactions = Array.from({ length }, () => buildReaction());

    const insights = computeInsights(reactions, YEAR_RANGE, TEST_TIME_ZONE);

    expect(hasEnoughReactions(insights)).toBe(expected);
  });
});
