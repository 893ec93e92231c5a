import { foldText } from '../text/text-normalization';
import { TRIGGER_KINDS, type ReactionContent } from './reaction';
import { createEmptyMedication, type MedicationFormValues } from './reaction-form';
import { formatMedication } from './reaction-labels';
import { parseTriggerNames, type TriggerName } from './trigger-names';

const MAX_SUGGESTION_COUNT = 5;

export interface EditorSuggestions {
  triggerNames: TriggerName[];
  locations: string[];
  medications: MedicationFormValues[];
}

/** `reactions` must be ordered newest first, which is also the order of each list. */
export function buildEditorSuggestions(reactions: ReactionContent[]): EditorSuggestions {
  const triggerNames = reactions.flatMap(({ triggers }) => triggers.flatMap(parseTriggerNames));
  const locations = reactions.flatMap(({ locationLabel }) => locationLabel ?? []);
  const medications = reactions
    .flatMap(({ reliefs }) => reliefs)
    .flatMap(({ medicationName, dose }) =>
      medicationName ? { medicationName, dose: dose ?? '' } : [],
    );
  return {
    triggerNames: TRIGGER_KINDS.flatMap((kind) =>
      selectDistinctItems(
        triggerNames.filter((name) => name.kind === kind),
        (name) => name.label,
      ),
    ),
    locations: selectDistinctItems(locations, (location) => location),
    medications: selectDistinctItems(medications, formatMedication),
  };
}

export function includesMedication(
  rows: MedicationFormValues[],
  medication: MedicationFormValues,
): boolean {
  return rows.some((row) => isSameMedication(row, medication));
}

/** Adds or removes `medication`. Adding replaces a row that is empty or holds a part of its name. */
export function toggleMedication(
  rows: MedicationFormValues[],
  medication: MedicationFormValues,
): MedicationFormValues[] {
  if (includesMedication(rows, medication)) {
    const remainingRows = rows.filter((row) => !isSameMedication(row, medication));
    return remainingRows.length > 0 ? remainingRows : [createEmptyMedication()];
  }
  const nameKey = foldText(medication.medicationName);
  const otherRows = rows.filter(
    (row) => row.dose.trim() !== '' || !nameKey.startsWith(foldText(row.medicationName)),
  );
  return [...otherRows, medication];
}

function isSameMedication(first: MedicationFormValues, second: MedicationFormValues): boolean {
  return getSuggestionKey(formatMedication(first)) === getSuggestionKey(formatMedication(second));
}

/** Ignores spaces, so that `10mg` and `10 mg` are one suggestion. */
function getSuggestionKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

function selectDistinctItems<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getSuggestionKey(getText(item));
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
    if (itemsByKey.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...itemsByKey.values()];
}
