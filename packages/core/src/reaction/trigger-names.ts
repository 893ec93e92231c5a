import { foldText } from '../text/text-normalization';
import type { ReactionTrigger, TriggerKind } from './reaction';

/** One item of a trigger's detail: `peanut, shrimp` has two. */
export interface TriggerName {
  kind: TriggerKind;
  /** Equal for spellings that differ only in case, accents or spacing. */
  key: string;
  label: string;
}

// A comma does not end a name inside parentheses, as in `nuts (cashew, pecan)`, or between two
// digits, as in `Ramipril 2,5 mg`.
const NAME_PATTERN = /(?:\([^()]*\)|\d,(?=\d)|[^,;，；、\n])+/g;

export function parseTriggerNames({ kind, detail }: ReactionTrigger): TriggerName[] {
  const names: TriggerName[] = [];
  for (const item of detail?.match(NAME_PATTERN) ?? []) {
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

/**
 * Removes `name` from `detail` if it is listed. Otherwise appends it, in place of a last name that
 * is a partly typed `name` and not itself one of `knownNames`.
 */
export function toggleTriggerName(
  detail: string,
  name: TriggerName,
  knownNames: TriggerName[],
): string {
  const names = parseTriggerNames({ kind: name.kind, detail });
  if (includesTriggerName(detail, name))
    return joinNames(names.filter(({ key }) => key !== name.key));

  const lastKey = names.at(-1)?.key ?? '';
  const isPartlyTyped =
    name.key.startsWith(lastKey) && !knownNames.some(({ key }) => key === lastKey);
  return joinNames([...(isPartlyTyped ? names.slice(0, -1) : names), name]);
}

function joinNames(names: TriggerName[]): string {
  return names.map(({ label }) => label).join(', ');
}
