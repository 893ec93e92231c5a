import type { ReactionContent, Severity } from '../reaction/reaction';

export const MIN_HIGH_SEVERITY = 4;

export interface ReactionSummary {
  reactionCount: number;
  /** Null when `reactionCount` is 0. */
  averageSeverity: number | null;
  /** In whole minutes, over the reactions that have a duration. Null when none has. */
  medianDurationMin: number | null;
  /** Reactions with severity 4 or 5. */
  highSeverityCount: number;
  breathingTroubleCount: number;
  /** Reactions with a high severity, breathing trouble or both. */
  seriousCount: number;
}

export function summarizeReactions(reactions: ReactionContent[]): ReactionSummary {
  return {
    reactionCount: reactions.length,
    averageSeverity: getAverageSeverity(reactions),
    medianDurationMin: getMedianDurationMin(reactions),
    highSeverityCount: reactions.filter(hasHighSeverity).length,
    breathingTroubleCount: reactions.filter(hasBreathingTrouble).length,
    seriousCount: reactions.filter(isSeriousReaction).length,
  };
}

export function isSeriousReaction(reaction: ReactionContent): boolean {
  return hasHighSeverity(reaction) || hasBreathingTrouble(reaction);
}

export function getAverageSeverity(reactions: ReactionContent[]): number | null {
  if (reactions.length === 0) return null;
  return reactions.reduce((sum, { severity }) => sum + severity, 0) / reactions.length;
}

/** `reactions` must not be empty. */
export function getWorstSeverity(reactions: ReactionContent[]): Severity {
  return reactions.reduce<Severity>((max, { severity }) => (severity > max ? severity : max), 1);
}

function hasHighSeverity({ severity }: ReactionContent): boolean {
  return severity >= MIN_HIGH_SEVERITY;
}

function hasBreathingTrouble({ symptoms }: ReactionContent): boolean {
  return symptoms.includes('breathing_trouble');
}

function getMedianDurationMin(reactions: ReactionContent[]): number | null {
  const durations = reactions
    .map(({ durationMin }) => durationMin)
    .filter((durationMin) => durationMin !== null)
    .sort((first, second) => first - second);
  const middleIndex = (durations.length - 1) / 2;
  const lowerMedian = durations[Math.floor(middleIndex)];
  const upperMedian = durations[Math.ceil(middleIndex)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return Math.round((lowerMedian + upperMedian) / 2);
}
