import { z } from 'zod';
import { getNameKey } from '../custom-field/custom-field';
import type { AdvanceProgress } from '../progress';
import type { Reaction } from '../reaction/reaction';
import { MAX_REMINDER_COUNT } from '../reminder/reminder';
import { BackupError, type RecordListName } from './backup-error';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  type BackupDocument,
  type BackupField,
} from './backup-format';
import { assertFieldLimits, assertReactionLimit } from './backup-limits';
import { splitIntoBatches } from './backup-progress';
import { createBackupReactionSchema } from './backup-reaction-schema';
import {
  backupFieldSchema,
  backupReminderSchema,
  reportSettingsSchema,
  timestampSchema,
  uncheckedListSchema,
} from './backup-record-schemas';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_FORMAT_VERSION) });
const documentSchema = z.object({
  version: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  reportSettings: reportSettingsSchema,
  customFields: uncheckedListSchema,
  reminders: uncheckedListSchema.refine((reminders) => reminders.length <= MAX_REMINDER_COUNT),
  reactions: uncheckedListSchema,
});

/** For each property of `record`, the values that no other record of its list may have. */
type ListUniqueValues<Item> = (record: Item) => Record<string, string[]>;

/** Validates parsed JSON. The work that it passes to `advanceProgress` adds up to 1. */
export async function parseBackupDocument(
  json: unknown,
  advanceProgress: AdvanceProgress,
): Promise<BackupDocument> {
  if (!formatSchema.safeParse(json).success) throw new BackupError('file_foreign');
  if (newerVersionSchema.safeParse(json).success) throw new BackupError('version_too_new');
  const { data } = documentSchema.safeParse(json);
  if (!data) throw new BackupError('document_malformed');
  assertReactionLimit(data.reactions.length);

  const { createdAt, reportSettings } = data;
  const recordLists: Record<RecordListName, unknown[]> = data;
  const totalCount = data.customFields.length + data.reminders.length + data.reactions.length;

  async function parseRecords<Item>(
    listName: RecordListName,
    schema: z.ZodType<Item>,
    listUniqueValues: ListUniqueValues<Item>,
  ): Promise<Item[]> {
    const inputs = recordLists[listName];
    const findRepeatedProperty = createRepetitionFinder(listUniqueValues);
    const records: Item[] = [];
    for (const batch of splitIntoBatches(inputs)) {
      for (const input of batch) {
        const result = schema.safeParse(input);
        const propertyName = result.success
          ? findRepeatedProperty(result.data)
          : getInvalidProperty(result.error);
        if (!result.success || propertyName !== null) {
          const location = { listName, index: records.length, recordCount: inputs.length };
          throw new BackupError('record_invalid', { ...location, propertyName });
        }
        records.push(result.data);
      }
      await advanceProgress(batch.length / totalCount);
    }
    return records;
  }

  const customFields = await parseRecords('customFields', backupFieldSchema, listUniqueFieldValues);
  assertFieldLimits(customFields);
  const reminders = await parseRecords('reminders', backupReminderSchema, ({ id }) => ({
    id: [id],
  }));
  const reactionSchema = createBackupReactionSchema(customFields);
  const reactions = await parseRecords('reactions', reactionSchema, listUniqueReactionValues);
  return { createdAt, reportSettings, customFields, reminders, reactions };
}

function getInvalidProperty({ issues }: z.ZodError): string | null {
  return issues[0]?.path[0]?.toString() ?? null;
}

/** The returned function names a property whose value an earlier record had, or returns null. */
function createRepetitionFinder<Item>(
  listUniqueValues: ListUniqueValues<Item>,
): (record: Item) => string | null {
  const seenKeys = new Set<string>();
  return (record) => {
    for (const [propertyName, values] of Object.entries(listUniqueValues(record))) {
      for (const value of values) {
        const key = `${propertyName}:${value}`;
        if (seenKeys.has(key)) return propertyName;
        seenKeys.add(key);
      }
    }
    return null;
  };
}

function listUniqueFieldValues({ id, name, archived }: BackupField): Record<string, string[]> {
  return { id: [id], name: archived ? [] : [getNameKey(name)] };
}

function listUniqueReactionValues({ id, photoFileNames }: Reaction): Record<string, string[]> {
  return { id: [id], photoFileNames };
}
