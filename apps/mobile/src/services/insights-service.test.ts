import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_FILTERS, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import { PERIOD_DAY_COUNTS } from '@dockleaf/core/time/date-range';
import {
  buildReaction,
  parseLocalTime,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../../../tests/support/fixtures';
import { zonedJournalArbitrary } from '../../../../tests/support/insights-arbitraries';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { loadInsights, type InsightsQuery, type PeriodInsights } from './insights-service';
import { loadJournalPage } from './journal-service';

const QUERY = { dayCount: 30, today: TEST_DATE, timeZone: TEST_TIME_ZONE };

function listFilterCounts(
  insights: PeriodInsights,
): (Partial<JournalFilters> & { count: number })[] {
  return [
    { count: insights.summary.reactionCount },
    ...insights.triggers.map(({ kind, count }) => ({ triggerKinds: [kind], count })),
    ...insights.symptoms.map(({ kind, count }) => ({ symptomKinds: [kind], count })),
    ...insights.triggerNames.map((triggerName) => ({ triggerName, count: triggerName.count })),
    ...insights.pairs.map(({ triggerKind, symptomKind, count }) => ({
      triggerKinds: [triggerKind],
      symptomKinds: [symptomKind],
      count,
    })),
  ];
}

async function countJournalRows(
  context: TestContext,
  { dayCount, ...locale }: InsightsQuery,
  partialFilters: Partial<JournalFilters>,
) {
  const filters: JournalFilters = {
    ...EMPTY_FILTERS,
    ...partialFilters,
    dates: { type: 'recent', dayCount },
  };
  const page = await loadJournalPage(context, { ...locale, filters }, null);
  return page.reactions.length;
}

describe('loadInsights', () => {
  it.each(['free', 'lapsed'] as const)('refuses a %s user', async (billingState) => {
    const context = await createTestContext({ billingState });

    expect(await loadInsights(context, QUERY)).toEqual({
      ok: false,
      code: 'subscription_required',
    });
  });

  it.each([
    ['2027-04-12T23:59', 0],
    ['2027-04-13T00:00', 1],
  ])('counts %s %i times in the 30 days to May 12', async (localTime, reactionCount) => {
    const reactions = [buildReaction({ startedAt: parseLocalTime(localTime) })];
    const context = await createTestContext({ reactions });

    const result = await loadInsights(context, QUERY);

    expect(result).toMatchObject({ value: { summary: { reactionCount } } });
  });

  it('returns counts that equal the rows of the filtered Journal', async () => {
    const dayCountArbitrary = fc.constantFrom(...PERIOD_DAY_COUNTS);
    await fc.assert(
      fc.asyncProperty(zonedJournalArbitrary, dayCountArbitrary, async (journal, dayCount) => {
        const context = await createTestContext(journal);
        const query = { dayCount, today: TEST_DATE, timeZone: journal.timeZone };

        const result = await loadInsights(context, query);

        expect.assert(result.ok);
        for (const { count, ...filters } of listFilterCounts(result.value)) {
          expect(await countJournalRows(context, query, filters)).toBe(count);
        }
      }),
      { numRuns: 40 },
    );
  });
});
