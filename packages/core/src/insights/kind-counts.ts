import {
  ENVIRONMENT_SETTINGS,
  RELIEF_KINDS,
  SYMPTOM_KINDS,
  TRIGGER_KINDS,
  type EnvironmentSetting,
  type ReactionContent,
  type ReliefKind,
  type SymptomKind,
  type TriggerKind,
} from '../reaction/reaction';
import { groupReactions, rankByCount, type KeySelector } from './reaction-groups';

export interface KindCount<Kind extends string> {
  kind: Kind;
  /** The number of reactions that have `kind`. */
  count: number;
}

export interface PairCount {
  triggerKind: TriggerKind;
  symptomKind: SymptomKind;
  /** The number of reactions that have both kinds. */
  count: number;
}

/** Returns one count for each of `kinds`, in that order, including counts of 0. */
export function countKinds<Kind extends string>(
  reactions: ReactionContent[],
  kinds: readonly Kind[],
  getKinds: KeySelector<Kind>,
): KindCount<Kind>[] {
  const groupsByKind = groupReactions(reactions, getKinds);
  return kinds.map((kind) => ({ kind, count: groupsByKind.get(kind)?.length ?? 0 }));
}

export function countSettings(reactions: ReactionContent[]): KindCount<EnvironmentSetting>[] {
  return countKinds(reactions, ENVIRONMENT_SETTINGS, ({ setting }) => [setting]);
}

export function rankTriggerKinds(reactions: ReactionContent[]): KindCount<TriggerKind>[] {
  return rankKinds(reactions, TRIGGER_KINDS, getTriggerKinds);
}

export function rankSymptomKinds(reactions: ReactionContent[]): KindCount<SymptomKind>[] {
  return rankKinds(reactions, SYMPTOM_KINDS, ({ symptoms }) => symptoms);
}

export function rankReliefKinds(reactions: ReactionContent[]): KindCount<ReliefKind>[] {
  return rankKinds(reactions, RELIEF_KINDS, ({ reliefs }) => reliefs.map(({ kind }) => kind));
}

/** Ties follow the order of `TRIGGER_KINDS`, then of `SYMPTOM_KINDS`. */
export function rankPairs(reactions: ReactionContent[]): PairCount[] {
  const groupsByTriggerKind = groupReactions(reactions, getTriggerKinds);
  const pairs = TRIGGER_KINDS.flatMap((triggerKind) => {
    const symptomCounts = rankSymptomKinds(groupsByTriggerKind.get(triggerKind) ?? []);
    return symptomCounts.map(({ kind, count }) => ({ triggerKind, symptomKind: kind, count }));
  });
  return rankByCount(pairs);
}

/** Omits the kinds that no reaction has. Ties follow the order of `kinds`. */
function rankKinds<Kind extends string>(
  reactions: ReactionContent[],
  kinds: readonly Kind[],
  getKinds: KeySelector<Kind>,
): KindCount<Kind>[] {
  return rankByCount(countKinds(reactions, kinds, getKinds).filter(({ count }) => count > 0));
}

function getTriggerKinds({ triggers }: ReactionContent): TriggerKind[] {
  return triggers.map(({ kind }) => kind);
}
