import {
  getNameKey,
  isSameName,
  MAX_FIELD_NAME_LENGTH,
  type CustomField,
} from '../custom-field/custom-field';
import type { CustomValue } from '../reaction/reaction';
import { findUniqueName } from '../text/unique-name';
import type { BackupDocument, BackupField } from './backup-format';
import { matchCustomFields } from './field-matching';
import type { StoredJournal } from './stored-journal';

export interface FieldRename {
  name: string;
  newName: string;
}

export interface FieldMerge {
  addedFields: CustomField[];
  /** Stored fields that gain choices. */
  extendedFields: CustomField[];
  /** The added fields whose name an active stored field already has. */
  fieldRenames: FieldRename[];
  /** Maps the ID of a field of the backup to the stored field that receives its values. */
  matches: Map<string, CustomField>;
}

export function mergeCustomFields(document: BackupDocument, stored: StoredJournal): FieldMerge {
  const matches = matchCustomFields(document, stored);
  const merge: FieldMerge = { addedFields: [], extendedFields: [], fieldRenames: [], matches };
  const storedNameKeys = getActiveNameKeys(stored.customFields);
  const usedNameKeys = getActiveNameKeys([...stored.customFields, ...document.customFields]);
  const firstOrder = Math.max(-1, ...stored.customFields.map(({ order }) => order)) + 1;

  function addField(field: BackupField): void {
    let { name } = field;
    if (!field.archived && storedNameKeys.has(getNameKey(name))) {
      name = createDistinctName(name, usedNameKeys);
      usedNameKeys.add(getNameKey(name));
      merge.fieldRenames.push({ name: field.name, newName: name });
    }
    merge.addedFields.push({ ...field, name, order: firstOrder + merge.addedFields.length });
  }

  function extendField(storedField: CustomField, choices: string[]): void {
    const newChoices = choices.filter((choice) => findChoice(storedField, choice) === undefined);
    if (newChoices.length === 0) return;
    const storedChoices = storedField.choices ?? [];
    merge.extendedFields.push({ ...storedField, choices: [...storedChoices, ...newChoices] });
  }

  for (const field of document.customFields) {
    const match = matches.get(field.id);
    if (match) extendField(match, field.choices ?? []);
    else addField(field);
  }
  return merge;
}

/** Moves a value of the backup to its merged field. A choice takes the stored spelling. */
export function convertCustomValue(customValue: CustomValue, { matches }: FieldMerge): CustomValue {
  const match = matches.get(customValue.fieldId);
  if (!match) return customValue;
  return { fieldId: match.id, value: findChoice(match, customValue.value) ?? customValue.value };
}

function findChoice({ choices }: CustomField, text: string): string | undefined {
  return choices?.find((choice) => isSameName(choice, text));
}

function getActiveNameKeys(fields: BackupField[]): Set<string> {
  return new Set(fields.filter(({ archived }) => !archived).map(({ name }) => getNameKey(name)));
}

/** Returns the first unused one of `Meal (2)`, `Meal (3)` and so on. */
function createDistinctName(name: string, usedNameKeys: Set<string>): string {
  function appendNumber(copyNumber: number): string {
    const suffix = ` (${copyNumber})`;
    return truncateText(name, MAX_FIELD_NAME_LENGTH - suffix.length) + suffix;
  }
  return findUniqueName(name, appendNumber, (candidate) => usedNameKeys.has(getNameKey(candidate)));
}

/** Never ends with half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}
