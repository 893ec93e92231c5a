import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary } from '../../../../tests/support/arbitraries';
import { zonedJournalArbitrary } from '../../../../tests/support/insights-arbitraries';
import type { Reaction } from '../reaction/reaction';
import { computeInsights, type Insights } from './insights';

/** `localTime` is `yyyy-MM-dd HH`, from Luxon's own zone instead of the app's offset cache. */
type LocalReaction = Reaction & { localTime: string };

const DAY_PARTS_FROM_MIDNIGHT = ['night', 'morning', 'afternoon', 'evening'];

const rangeArbitrary = fc.tuple(timestampArbitrary, timestampArbitrary).map((timestamps) => {
  const dates = timestamps.map((timestamp) => new Date(timestamp).toISOString().slice(0, 10));
  const [startDate, endDate] = dates.sort();
  return { startDate: startDate!, endDate: endDate! };
});

/** Passes the computed insights, and the reactions that a naive filter finds in the same range. */
function assertForAnyJournal(assertion: (insights: Insights, reactions: LocalReaction[]) => void) {
  fc.assert(
    fc.property(zonedJournalArbitrary, rangeArbitrary, ({ reactions, timeZone }, range) => {
      const reactionsInRange = reactions
        .map((reaction) => {
          const dateTime = DateTime.fromMillis(reaction.startedAt, { zone: timeZone });
          return { ...reaction, localTime: dateTime.toFormat('yyyy-MM-dd HH') };
        })
        .filter(
          ({ localTime }) => localTime > range.startDate && localTime < `${range.endDate} 24`,
        );
      assertion(computeInsights(reactions, range, timeZone), reactionsInRange);
    }),
  );
}

function countByKey(reactions: LocalReaction[], getKeys: (reaction: LocalReaction) => string[]) {
  const counts: Record<string, number> = {};
  for (const key of reactions.flatMap(getKeys)) {
    counts[key] = reactions.filter((reaction) => getKeys(reaction).includes(key)).length;
  }
  return counts;
}

function indexCounts<Item extends { count: number }>(
  items: Item[],
  getKey: (item: Item) => string,
) {
  return Object.fromEntries(
    items.filter(({ count }) => count > 0).map((item) => [getKey(item), item.count]),
  );
}

function listNameKeys({ triggers }: Reaction) {
  return triggers.flatMap(
    ({ kind, detail }) =>
      detail?.split(',').map((name) => `${kind} ${name.trim().toLowerCase()}`) ?? [],
  );
}

describe('computeInsights, compared with a naive count', () => {
  const kindSelectors = {
    triggers: ({ triggers }: LocalReaction) => triggers.map(({ kind }) => kind),
    symptoms: ({ symptoms }: LocalReaction) => symptoms,
    reliefs: ({ reliefs }: LocalReaction) => reliefs.map(({ kind }) => kind),
    settings: ({ setting }: LocalReaction) => [setting],
    dayParts: ({ localTime }: LocalReaction) => [
      DAY_PARTS_FROM_MIDNIGHT[Math.floor(Number(localTime.slice(-2)) / 6)]!,
    ],
  };

  it.each(Object.keys(kindSelectors) as (keyof typeof kindSelectors)[])('agrees on %s', (field) => {
    assertForAnyJournal((insights, reactions) => {
      const counts: { kind: string; count: number }[] = insights[field];

      expect(indexCounts(counts, ({ kind }) => kind)).toEqual(
        countByKey(reactions, kindSelectors[field]),
      );
    });
  });

  it('agrees on pairs', () => {
    assertForAnyJournal(({ pairs }, reactions) => {
      const expected = countByKey(reactions, ({ triggers, symptoms }) =>
        triggers.flatMap(({ kind }) => symptoms.map((symptom) => `${kind} ${symptom}`)),
      );

      expect(indexCounts(pairs, (pair) => `${pair.triggerKind} ${pair.symptomKind}`)).toEqual(
        expected,
      );
    });
  });

  it('agrees on named triggers', () => {
    assertForAnyJournal(({ triggerNames }, reactions) => {
      const counts = indexCounts(triggerNames, ({ kind, key }) => `${kind} ${key}`);

      expect(counts).toEqual(countByKey(reactions, listNameKeys));
    });
  });

  it('agrees on the worst severity of each named trigger', () => {
    assertForAnyJournal(({ triggerNames }, reactions) => {
      for (const { kind, key, worstSeverity } of triggerNames) {
        const matches = reactions.filter((reaction) =>
          listNameKeys(reaction).includes(`${kind} ${key}`),
        );
        expect(worstSeverity).toBe(Math.max(...matches.map(({ severity }) => severity)));
      }
    });
  });

  it('agrees on medications', () => {
    assertForAnyJournal(({ medications }, reactions) => {
      const expected = countByKey(reactions, ({ reliefs }) =>
        reliefs.flatMap(({ medicationName }) => medicationName?.toLowerCase() ?? []),
      );

      expect(indexCounts(medications, ({ key }) => key)).toEqual(expected);
    });
  });

  it('agrees on the reaction count of each month', () => {
    assertForAnyJournal(({ months }, reactions) => {
      const counts = months.map(({ startDate, reactionCount }) => ({
        startDate,
        count: reactionCount,
      }));

      expect(indexCounts(counts, ({ startDate }) => startDate)).toEqual(
        countByKey(reactions, ({ localTime }) => [`${localTime.slice(0, 7)}-01`]),
      );
    });
  });

  it('agrees on the average severity of each month', () => {
    assertForAnyJournal(({ months }, reactions) => {
      for (const { startDate, averageSeverity } of months) {
        const matches = reactions.filter(({ localTime }) =>
          localTime.startsWith(startDate.slice(0, 7)),
        );
        const severitySum = matches.reduce((sum, { severity }) => sum + severity, 0);
        expect(averageSeverity).toBe(matches.length > 0 ? severitySum / matches.length : null);
      }
    });
  });

  it('agrees on the summary counts', () => {
    assertForAnyJournal(({ summary }, reactions) => {
      const seriousReactions = reactions.filter(
        ({ severity, symptoms }) => severity > 3 || symptoms.includes('breathing_trouble'),
      );

      expect(summary).toMatchObject({
        reactionCount: reactions.length,
        seriousCount: seriousReactions.length,
      });
    });
  });
});

describe('computeInsights', () => {
  it('returns the same rankings and labels when the reactions are reversed', () => {
    fc.assert(
      fc.property(zonedJournalArbitrary, rangeArbitrary, ({ reactions, timeZone }, range) => {
        const expected = computeInsights(reactions, range, timeZone);

        expect(computeInsights([...reactions].reverse(), range, timeZone)).toEqual(expected);
      }),
    );
  });
});
