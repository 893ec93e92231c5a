import { z } from 'zod';
import { sanitizeText } from '../text/text-normalization';
import {
  getNameKey,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_FIELD_NAME_LENGTH,
  MIN_CHOICE_COUNT,
} from './custom-field';

export type CustomFieldErrorCode =
  | 'name_required'
  | 'name_too_long'
  | 'choice_required'
  | 'choice_too_long'
  | 'choice_duplicate'
  | 'choices_too_few'
  | 'choices_too_many';

const singleLineSchema = z.string().overwrite((text) => sanitizeText(text).replace(/\s+/g, ' '));

export const fieldNameSchema = singleLineSchema
  .min(1, 'name_required')
  .max(MAX_FIELD_NAME_LENGTH, 'name_too_long');

const choiceSchema = singleLineSchema
  .min(1, 'choice_required')
  .max(MAX_CHOICE_LENGTH, 'choice_too_long');

/** The choices of a field of type `choice`. A repeated choice is reported at its own index. */
export const choicesSchema = z
  .array(choiceSchema)
  .min(MIN_CHOICE_COUNT, 'choices_too_few')
  .max(MAX_CHOICE_COUNT, { error: 'choices_too_many', abort: true })
  .superRefine((choices, context) => {
    const keys = choices.map(getNameKey);
    for (const [index, key] of keys.entries()) {
      if (keys.indexOf(key) < index) {
        context.addIssue({ code: 'custom', message: 'choice_duplicate', path: [index] });
      }
    }
  });
