import { foldText } from '../text/text-normalization';
import type { ReactionTrigger, TriggerKind } from './reaction';

/** One item of a trigger's detail: `peanut, shrimp` has two. */
export interface TriggerName {
  kind: TriggerKind;
  /** Equal for spellings that differ only in case, accents or spacing. */
  key: string;
  label: string;
}

// A comma between two digits is a decimal or thousands separator, as in `Ramipril 2,5 mg`.
const NAME_SEPARATOR = /[;，；、\n]|,(?!\d)|(?<!\d),/;

export function parseTriggerNames({ kind, detail }: ReactionTrigger): TriggerName[] {
  const names: TriggerName[] = [];
  for (const item of detail?.split(NAME_SEPARATOR) ?? []) {
    const key = foldText(item);
    if (key !== '' && !names.some((name) => name.key === key)) {
      names.push({ kind, key, label: item.trim() });
    }
  }
  return names;
}

export function includesTriggerName(detail: string, { kind, key }: TriggerName): boolean {
  return parseTriggerNames({ kind, detail }).some((name) => name.key === key);
}

/** Returns `detail` with `name` appended, or with `name` removed if it is already listed. */
export function toggleTriggerName(detail: string, name: TriggerName): string {
  const names = parseTriggerNames({ kind: name.kind, detail });
  const otherNames = names.filter(({ key }) => key !== name.key);
  const newNames = otherNames.length < names.length ? otherNames : [...names, name];
  return newNames.map(({ label }) => label).join(', ');
}
