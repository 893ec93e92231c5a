import { z } from 'zod';
import { createCustomValueSchema } from '../custom-field/custom-value-schema';
import {
  ENVIRONMENT_SETTINGS,
  MAX_MEDICATION_COUNT,
  MAX_PHOTO_COUNT,
  RELIEF_KINDS,
  SYMPTOM_KINDS,
  TRIGGER_KINDS,
  type CustomValue,
  type Reaction,
  type ReactionRelief,
} from '../reaction/reaction';
import { hasRequiredContent } from '../reaction/reaction-form';
import {
  durationMinSchema,
  notesSchema,
  photoFileNamesSchema,
  severitySchema,
  shortTextSchema,
  stressSchema,
} from '../reaction/reaction-schema';
import type { BackupField } from './backup-format';
import {
  createListSchema,
  hasDistinctValues,
  idSchema,
  timestampSchema,
} from './backup-record-schemas';

const optionalTextSchema = shortTextSchema.nullable();

const triggerSchema = z.object({ kind: z.enum(TRIGGER_KINDS), detail: optionalTextSchema });
const triggersSchema = createListSchema(triggerSchema, TRIGGER_KINDS.length)
  .refine((triggers) => hasDistinctValues(listKinds(triggers)))
  .transform((triggers) => sortByKind(triggers, TRIGGER_KINDS));

const symptomsSchema = createListSchema(z.enum(SYMPTOM_KINDS), SYMPTOM_KINDS.length).transform(
  (symptoms) => SYMPTOM_KINDS.filter((kind) => symptoms.includes(kind)),
);

const reliefSchema = z.object({
  kind: z.enum(RELIEF_KINDS),
  medicationName: optionalTextSchema,
  dose: optionalTextSchema,
});
const reliefsSchema = createListSchema(reliefSchema, MAX_MEDICATION_COUNT + RELIEF_KINDS.length)
  .refine(hasValidReliefs)
  .transform((reliefs) => sortByKind(reliefs, RELIEF_KINDS));

const photosSchema = createListSchema(z.string(), MAX_PHOTO_COUNT).pipe(photoFileNamesSchema);

/** The Editor's rules, except that the start may be in the future: phones' clocks can differ. */
export function createBackupReactionSchema(fields: BackupField[]): z.ZodType<Reaction> {
  return z
    .object({
      id: idSchema,
      startedAt: timestampSchema,
      severity: severitySchema,
      durationMin: durationMinSchema,
      ongoing: z.boolean(),
      locationLabel: optionalTextSchema,
      stress: stressSchema,
      setting: z.enum(ENVIRONMENT_SETTINGS),
      notes: notesSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      triggers: triggersSchema,
      symptoms: symptomsSchema,
      reliefs: reliefsSchema,
      customValues: createCustomValuesSchema(fields),
      photoFileNames: photosSchema,
    })
    .refine(({ ongoing, durationMin }) => !ongoing || durationMin === null, {
      path: ['durationMin'],
    })
    .refine(
      ({ triggers, symptoms, notes }) =>
        hasRequiredContent({ triggerKinds: listKinds(triggers), symptoms, notes }),
      { path: ['symptoms'] },
    );
}

function createCustomValuesSchema(fields: BackupField[]): z.ZodType<CustomValue[]> {
  const valueSchemasByFieldId = new Map(
    fields.map((field, order) => [field.id, createCustomValueSchema({ ...field, order }, '.')]),
  );
  const customValueSchema = z
    .object({ fieldId: idSchema, value: z.string() })
    .transform(({ fieldId, value: text }, context) => {
      const value = valueSchemasByFieldId.get(fieldId)?.safeParse(text).data;
      if (value) return { fieldId, value };
      context.addIssue('custom_value_invalid');
      return z.NEVER;
    });
  return createListSchema(customValueSchema, fields.length).refine((values) =>
    hasDistinctValues(values.map(({ fieldId }) => fieldId)),
  );
}

function hasValidReliefs(reliefs: ReactionRelief[]): boolean {
  const otherReliefs = reliefs.filter(({ kind }) => kind !== 'medication');
  return (
    reliefs.length - otherReliefs.length <= MAX_MEDICATION_COUNT &&
    hasDistinctValues(listKinds(otherReliefs)) &&
    otherReliefs.every(({ medicationName, dose }) => medicationName === null && dose === null)
  );
}

function listKinds<Kind>(items: { kind: Kind }[]): Kind[] {
  return items.map(({ kind }) => kind);
}

function sortByKind<Item extends { kind: string }>(
  items: Item[],
  kinds: readonly string[],
): Item[] {
  return [...items].sort((first, second) => kinds.indexOf(first.kind) - kinds.indexOf(second.kind));
}
