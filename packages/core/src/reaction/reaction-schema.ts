import { z } from 'zod';
import { createTextSchema } from '../text/text-schema';
import {
  MAX_DURATION_MIN,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  MAX_STRESS,
  SEVERITIES,
} from './reaction';

// The rules of single fields, shared by the Editor and the backup format.
// Each error message is a code that the caller maps to text.

export const severitySchema = z.literal(SEVERITIES, 'severity_required');

export const durationMinSchema = z
  .int('duration_invalid')
  .min(1, 'duration_invalid')
  .max(MAX_DURATION_MIN, 'duration_invalid')
  .nullable();

export const stressSchema = z.int().min(0).max(MAX_STRESS).nullable();

export const shortTextSchema = createTextSchema(
  MAX_SHORT_TEXT_LENGTH,
  'short_text_too_long',
).transform((text) => text || null);

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, 'notes_too_long');

export const photoFileNamesSchema = z
  .array(z.string().regex(/^[0-9a-f-]{36}\.jpg$/))
  .max(MAX_PHOTO_COUNT);
