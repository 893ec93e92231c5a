import { z } from 'zod';
import type { CustomField } from '../custom-field/custom-field';
import {
  createCustomValueSchema,
  type CustomValueErrorCode,
} from '../custom-field/custom-value-schema';
import { parseDecimal, type DecimalSeparator } from '../text/decimal';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';
import {
  ENVIRONMENT_SETTINGS,
  MAX_FUTURE_START_MIN,
  MAX_MEDICATION_COUNT,
  RELIEF_KINDS,
  SYMPTOM_KINDS,
  TRIGGER_KINDS,
  type ReactionContent,
  type ReactionRelief,
  type ReliefKind,
} from './reaction';
import { hasRequiredContent, type ReactionFormValues } from './reaction-form';
import {
  durationMinSchema,
  notesSchema,
  photoFileNamesSchema,
  severitySchema,
  shortTextSchema,
  stressSchema,
} from './reaction-schema';

export type ReactionFormErrorCode =
  | 'start_in_future'
  | 'severity_required'
  | 'content_required'
  | 'duration_invalid'
  | 'short_text_too_long'
  | 'notes_too_long'
  | CustomValueErrorCode;

export interface ReactionFormContext {
  currentTime: Timestamp;
  /** Includes archived fields, whose values an edit keeps. */
  customFields: CustomField[];
  decimalSeparator: DecimalSeparator;
}

/** Validates the Editor's values and converts them to the content that is stored. */
export function createReactionFormSchema({
  currentTime,
  customFields,
  decimalSeparator,
}: ReactionFormContext): z.ZodType<ReactionContent, ReactionFormValues> {
  const customValueSchemas = Object.fromEntries(
    customFields.map((field) => [
      field.id,
      createCustomValueSchema(field, decimalSeparator).default(''),
    ]),
  );
  const fieldsSchema = z
    .object({
      startedAt: z.int().max(currentTime + MAX_FUTURE_START_MIN * MINUTE_MS, 'start_in_future'),
      severity: severitySchema.nullable().pipe(severitySchema),
      triggerKinds: createKindListSchema(TRIGGER_KINDS),
      triggerDetails: z.record(z.enum(TRIGGER_KINDS), shortTextSchema),
      symptoms: createKindListSchema(SYMPTOM_KINDS),
      ongoing: z.boolean(),
      durationMin: z.string().transform(parseDurationText).pipe(durationMinSchema),
      reliefKinds: createKindListSchema(RELIEF_KINDS),
      medications: z
        .array(z.object({ medicationName: shortTextSchema, dose: shortTextSchema }))
        .max(MAX_MEDICATION_COUNT),
      locationLabel: shortTextSchema,
      setting: z.enum(ENVIRONMENT_SETTINGS),
      stress: stressSchema,
      customValues: z.object(customValueSchemas),
      notes: notesSchema,
      photoFileNames: photoFileNamesSchema,
    })
    // `when` runs the check even if a field is invalid, so one Save reports every error.
    .refine(hasRequiredContent, {
      error: 'content_required',
      path: ['triggerKinds'],
      when: () => true,
    });

  return z
    .transform(clearHiddenInputs)
    .pipe(fieldsSchema)
    .transform(
      ({ triggerKinds, triggerDetails, reliefKinds, medications, customValues, ...fields }) => ({
        ...fields,
        triggers: triggerKinds.map((kind) => ({ kind, detail: triggerDetails[kind] })),
        reliefs: reliefKinds.flatMap((kind) => buildReliefs(kind, medications)),
        customValues: Object.entries(customValues)
          .filter(([, value]) => value !== '')
          .map(([fieldId, value]) => ({ fieldId, value })),
      }),
    );
}

/** The output lists each selected kind once, in the order of `kinds`. */
function createKindListSchema<Kind extends string>(
  kinds: readonly Kind[],
): z.ZodType<Kind[], Kind[]> {
  return z
    .array(z.literal(kinds))
    .transform((selected) => kinds.filter((kind) => selected.includes(kind)));
}

/** The form keeps the text of a hidden input, but that text is neither validated nor saved. */
function clearHiddenInputs(form: ReactionFormValues): ReactionFormValues {
  const triggerDetails = { ...form.triggerDetails };
  for (const kind of TRIGGER_KINDS) {
    if (!form.triggerKinds.includes(kind)) triggerDetails[kind] = '';
  }
  return {
    ...form,
    triggerDetails,
    durationMin: form.ongoing ? '' : form.durationMin,
    medications: form.reliefKinds.includes('medication') ? form.medications : [],
  };
}

/** Returns NaN for invalid text. Minutes are whole, so `1,440` and `1.440` are both grouped. */
function parseDurationText(text: string): number | null {
  if (text.trim() === '') return null;
  const ungroupedText = text.trim().replace(/^([1-9]\d?)[.,](\d{3})$/, '$1$2');
  const result = parseDecimal(ungroupedText, '.');
  return result.ok ? Number(result.value) : NaN;
}

function buildReliefs(
  kind: ReliefKind,
  medications: Omit<ReactionRelief, 'kind'>[],
): ReactionRelief[] {
  const recordedMedications = medications.filter(
    ({ medicationName, dose }) => medicationName || dose,
  );
  if (kind !== 'medication' || recordedMedications.length === 0) {
    return [{ kind, medicationName: null, dose: null }];
  }
  return recordedMedications.map((medication) => ({ kind, ...medication }));
}
