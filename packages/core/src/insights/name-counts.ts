import {
  TRIGGER_KINDS,
  type ReactionContent,
  type Severity,
  type TriggerKind,
} from '../reaction/reaction';
import { parseTriggerNames, type TriggerName } from '../reaction/trigger-names';
import { foldText } from '../text/text-normalization';
import { groupReactions, rankByCount, type KeySelector } from './reaction-groups';
import { getWorstSeverity } from './reaction-summary';

export interface TriggerNameCount extends TriggerName {
  count: number;
  worstSeverity: Severity;
}

export interface MedicationCount extends Name {
  /** The number of reactions that list the medication, at any dose. */
  count: number;
  /** The distinct recorded doses, most used first. */
  doses: string[];
}

interface Name {
  /** Equal for all spellings of the name. */
  key: string;
  label: string;
}

interface NameGroup extends Name {
  /** The stored texts that contain the name. */
  texts: Set<string | null>;
  reactions: Set<ReactionContent>;
}

/** Ties follow the order of `TRIGGER_KINDS`, then of `key`. */
export function rankTriggerNames(reactions: ReactionContent[]): TriggerNameCount[] {
  return rankByCount(TRIGGER_KINDS.flatMap((kind) => countTriggerNames(reactions, kind)));
}

/** Ties follow the order of `key`. */
export function rankMedications(reactions: ReactionContent[]): MedicationCount[] {
  const groups = groupByName(
    reactions,
    ({ reliefs }) => reliefs.map(({ medicationName }) => medicationName),
    (medicationName) => [{ key: foldText(medicationName), label: medicationName }],
  );
  return groups.map((group) => ({
    key: group.key,
    label: capitalizeLabel(group.label),
    count: group.reactions.size,
    doses: listDoses(group),
  }));
}

function countTriggerNames(reactions: ReactionContent[], kind: TriggerKind): TriggerNameCount[] {
  const groups = groupByName(
    reactions,
    ({ triggers }) => [triggers.find((trigger) => trigger.kind === kind)?.detail ?? null],
    (detail) => parseTriggerNames({ kind, detail }),
  );
  return groups.map((group) => ({
    kind,
    key: group.key,
    label: capitalizeLabel(group.label),
    count: group.reactions.size,
    worstSeverity: getWorstSeverity([...group.reactions]),
  }));
}

function listDoses({ reactions, texts }: NameGroup): string[] {
  const groups = groupByName(
    [...reactions],
    ({ reliefs }) =>
      reliefs.filter(({ medicationName }) => texts.has(medicationName)).map(({ dose }) => dose),
    (dose) => [{ key: getDoseKey(dose), label: dose }],
  );
  return groups.map(({ label }) => label);
}

/** Equal for `0.3 mg` and `0,3MG`. */
function getDoseKey(dose: string): string {
  return foldText(dose).replaceAll(' ', '').replaceAll(',', '.');
}

/**
 * Returns the largest group first. `parseNames` runs once for each distinct text, not for each
 * reaction. The most used text gives a group its `label`, and lowercase wins a tie.
 */
function groupByName(
  reactions: ReactionContent[],
  getTexts: KeySelector<string | null>,
  parseNames: (text: string) => Name[],
): NameGroup[] {
  const textGroups = [...groupReactions(reactions, getTexts)]
    .flatMap(([text, members]) => (text === null ? [] : { text, members, count: members.length }))
    .sort((first, second) => second.count - first.count || compareText(second.text, first.text));

  const groupsByKey = new Map<string, NameGroup>();
  for (const { text, members } of textGroups) {
    for (const { key, label } of parseNames(text)) {
      const group = groupsByKey.get(key) ?? { key, label, texts: new Set(), reactions: new Set() };
      group.texts.add(text);
      for (const reaction of members) group.reactions.add(reaction);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      second.reactions.size - first.reactions.size || compareText(first.key, second.key),
  );
}

/** Compares code units, because `localeCompare` calls `Intl`, which is slow on Hermes. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Turns the `shrimp` of `Peanut, shrimp` into `Shrimp`. A label with capitals is unchanged. */
function capitalizeLabel(label: string): string {
  return label === label.toLowerCase() ? label.charAt(0).toUpperCase() + label.slice(1) : label;
}
