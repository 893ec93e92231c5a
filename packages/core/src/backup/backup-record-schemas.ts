import { z } from 'zod';
import { CUSTOM_FIELD_TYPES, getNameKey, MIN_CHOICE_COUNT } from '../custom-field/custom-field';
import { choicesSchema, fieldNameSchema } from '../custom-field/custom-field-schema';
import { exportOptionsSchema } from '../export/export-options';
import { reminderSchema } from '../reminder/reminder-schema';
import { WEEKDAYS } from '../time/weekday';
import {
  MAX_BACKUP_CHOICE_COUNT,
  type BackupField,
  type BackupReminder,
  type ReportSettings,
} from './backup-format';

/** The years 1 to 9999, which every date in the app is formatted for. */
const MIN_TIMESTAMP = -62_135_596_800_000;
const MAX_TIMESTAMP = 253_402_300_799_999;

export const timestampSchema = z.int().min(MIN_TIMESTAMP).max(MAX_TIMESTAMP);

export const idSchema = z.guid().toLowerCase();

export const uncheckedListSchema = z.custom<unknown[]>(Array.isArray);

/** Checks the length first. `z.array` would collect an issue for each of millions of items. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>((value) => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(itemSchema));
}

export function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const reportSettingsSchema: z.ZodType<ReportSettings> = z.object({
  reportName: exportOptionsSchema.shape.reportName,
  lastExportFormat: exportOptionsSchema.shape.format,
});

/** `MAX_CHOICE_COUNT` does not apply, because a restore can combine choices beyond it. */
const combinedChoicesSchema = createListSchema(
  choicesSchema.element,
  MAX_BACKUP_CHOICE_COUNT,
).refine(
  (choices) => choices.length >= MIN_CHOICE_COUNT && hasDistinctValues(choices.map(getNameKey)),
);

export const backupFieldSchema: z.ZodType<BackupField> = z
  .object({
    id: idSchema,
    name: fieldNameSchema,
    type: z.enum(CUSTOM_FIELD_TYPES),
    choices: combinedChoicesSchema.nullable(),
    archived: z.boolean(),
  })
  .refine(({ type, choices }) => (type === 'choice') === (choices !== null), { path: ['choices'] });

const weekdaysSchema = reminderSchema.shape.weekdays;

export const backupReminderSchema: z.ZodType<BackupReminder> = reminderSchema.extend({
  id: idSchema,
  weekdays: createListSchema(weekdaysSchema.element, WEEKDAYS.length).pipe(weekdaysSchema),
  enabled: z.boolean(),
});
