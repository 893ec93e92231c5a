import { isSameName, type CustomField } from '../custom-field/custom-field';
import type { Reaction } from '../reaction/reaction';
import { BackupError } from './backup-error';
import type { BackupDocument, BackupField } from './backup-format';
import type { StoredJournal } from './stored-journal';

/**
 * Maps the ID of each field of the backup to the stored field that it merges into, if any. No two
 * fields merge into the same one, because a reaction that has both would lose a value.
 */
export function matchCustomFields(
  document: BackupDocument,
  stored: StoredJournal,
): Map<string, CustomField> {
  assertUnchangedTypes(document.customFields, stored.customFields);
  const matches = new Map<string, CustomField>();
  const candidates = new Set(stored.customFields);

  function addMatches(isMatch: (field: BackupField, candidate: CustomField) => boolean): void {
    for (const field of document.customFields.filter(({ id }) => !matches.has(id))) {
      const match = [...candidates].find(
        (candidate) => candidate.type === field.type && isMatch(field, candidate),
      );
      if (!match) continue;
      matches.set(field.id, match);
      candidates.delete(match);
    }
  }

  const earlierMerges = findEarlierMerges(document.reactions, stored);
  addMatches((field, candidate) => candidate.id === field.id);
  addMatches((field, candidate) => candidate.id === earlierMerges.get(field.id));
  addMatches(haveSameActiveName);
  return matches;
}

function assertUnchangedTypes(fields: BackupField[], storedFields: CustomField[]): void {
  const index = fields.findIndex((field) =>
    storedFields.some(({ id, type }) => id === field.id && type !== field.type),
  );
  if (index === -1) return;
  throw new BackupError('record_invalid', {
    listName: 'customFields',
    index,
    recordCount: fields.length,
    propertyName: 'type',
  });
}

/**
 * A restore keeps the order of a reaction's values. A version that both sides have therefore shows
 * which stored field each field was merged into, even if that was renamed or archived since.
 */
function findEarlierMerges(reactions: Reaction[], stored: StoredJournal): Map<string, string> {
  const storedIdsByFieldId = new Map<string, string>();
  for (const { id, updatedAt, customValues } of reactions) {
    const storedReaction = stored.reactionsById.get(id);
    if (storedReaction?.updatedAt !== updatedAt) continue;
    for (const [index, { fieldId }] of customValues.entries()) {
      const storedId = storedReaction.fieldIds[index];
      if (storedId) storedIdsByFieldId.set(fieldId, storedId);
    }
  }
  return storedIdsByFieldId;
}

function haveSameActiveName(first: BackupField, second: BackupField): boolean {
  return !first.archived && !second.archived && isSameName(first.name, second.name);
}
