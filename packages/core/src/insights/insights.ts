import type {
  EnvironmentSetting,
  ReactionContent,
  ReliefKind,
  SymptomKind,
  TriggerKind,
} from '../reaction/reaction';
import { getRangeInterval, type DateRange } from '../time/date-range';
import {
  countSettings,
  rankPairs,
  rankReliefKinds,
  rankSymptomKinds,
  rankTriggerKinds,
  type KindCount,
  type PairCount,
} from './kind-counts';
import {
  rankMedications,
  rankTriggerNames,
  type MedicationCount,
  type TriggerNameCount,
} from './name-counts';
import { summarizeReactions, type ReactionSummary } from './reaction-summary';
import {
  computeMonthlySeverities,
  countDayParts,
  type DayPart,
  type MonthlySeverity,
} from './time-counts';

/** A range with fewer reactions has no charts. */
export const MIN_CHART_REACTION_COUNT = 3;

/**
 * Every count is a number of reactions, so every share has `summary.reactionCount` as its
 * denominator. `months`, `settings` and `dayParts` have a fixed order and include empty items. The
 * other lists are complete rankings, highest count first.
 */
export interface Insights {
  range: DateRange;
  summary: ReactionSummary;
  months: MonthlySeverity[];
  settings: KindCount<EnvironmentSetting>[];
  dayParts: KindCount<DayPart>[];
  triggers: KindCount<TriggerKind>[];
  symptoms: KindCount<SymptomKind>[];
  reliefs: KindCount<ReliefKind>[];
  pairs: PairCount[];
  triggerNames: TriggerNameCount[];
  medications: MedicationCount[];
}

/** Counts the reactions that start within `range` in `timeZone`. Their order does not matter. */
export function computeInsights(
  allReactions: ReactionContent[],
  range: DateRange,
  timeZone: string,
): Insights {
  const { startAt, endAt } = getRangeInterval(range, timeZone);
  const reactions = allReactions.filter(
    ({ startedAt }) => startedAt >= startAt && startedAt < endAt,
  );
  return {
    range,
    summary: summarizeReactions(reactions),
    months: computeMonthlySeverities(reactions, range, timeZone),
    settings: countSettings(reactions),
    dayParts: countDayParts(reactions, timeZone),
    triggers: rankTriggerKinds(reactions),
    symptoms: rankSymptomKinds(reactions),
    reliefs: rankReliefKinds(reactions),
    pairs: rankPairs(reactions),
    triggerNames: rankTriggerNames(reactions),
    medications: rankMedications(reactions),
  };
}

export function hasEnoughReactions({ summary }: Insights): boolean {
  return summary.reactionCount >= MIN_CHART_REACTION_COUNT;
}
