import { z } from 'zod';
import { sanitizeText } from '../text/text-normalization';
import {
  CUSTOM_FIELD_TYPES,
  isNameTaken,
  MIN_CHOICE_COUNT,
  type CustomField,
  type CustomFieldDefinition,
  type CustomFieldType,
} from './custom-field';
import { choicesSchema, fieldNameSchema, type CustomFieldErrorCode } from './custom-field-schema';

export type CustomFieldFormErrorCode = CustomFieldErrorCode | 'name_taken';

export interface CustomFieldFormValues {
  name: string;
  type: CustomFieldType;
  /** Appended to the stored choices, which cannot change because reactions store their text. */
  newChoices: { text: string }[];
}

/** `storedField` is null for a new field. */
export function createCustomFieldForm(storedField: CustomField | null): CustomFieldFormValues {
  if (storedField) return { name: storedField.name, type: storedField.type, newChoices: [] };
  const newChoices = Array.from({ length: MIN_CHOICE_COUNT }, () => ({ text: '' }));
  return { name: '', type: 'text', newChoices };
}

export function createCustomFieldFormSchema(
  storedField: CustomField | null,
  allFields: CustomField[],
): z.ZodType<CustomFieldDefinition, CustomFieldFormValues> {
  const otherFields = allFields.filter(({ id }) => id !== storedField?.id);
  const storedChoices = storedField?.choices ?? [];

  /** Unchanged choices are not validated, because a restore can exceed `MAX_CHOICE_COUNT`. */
  function changesChoices({ type, newChoices }: CustomFieldFormValues): boolean {
    return type === 'choice' && (!storedField || newChoices.some(({ text }) => text !== ''));
  }

  return z
    .object({
      name: fieldNameSchema.refine((name) => !isNameTaken(name, otherFields), 'name_taken'),
      type: z.literal(storedField ? [storedField.type] : CUSTOM_FIELD_TYPES),
      newChoices: z.array(z.object({ text: z.string().overwrite(sanitizeText) })),
    })
    .superRefine((values, context) => {
      if (changesChoices(values)) reportChoiceIssues(storedChoices, values.newChoices, context);
    })
    .transform((values) => ({
      name: values.name,
      type: values.type,
      choices: changesChoices(values)
        ? choicesSchema.parse(joinChoices(storedChoices, values.newChoices))
        : (storedField?.choices ?? null),
    }));
}

/** A blank input is ignored. */
function joinChoices(storedChoices: string[], inputs: { text: string }[]): string[] {
  return [...storedChoices, ...inputs.map(({ text }) => text).filter((text) => text !== '')];
}

/** Reports an issue of one choice at its input, and an issue of the list at the first blank input. */
function reportChoiceIssues(
  storedChoices: string[],
  inputs: { text: string }[],
  context: z.RefinementCtx,
): void {
  const filledIndexes = inputs.flatMap(({ text }, index) => (text === '' ? [] : index));
  const blankIndex = inputs.findIndex(({ text }) => text === '');
  const { error } = choicesSchema.safeParse(joinChoices(storedChoices, inputs));

  for (const { message, path } of error?.issues ?? []) {
    const [choiceIndex] = path;
    const inputIndex =
      typeof choiceIndex === 'number'
        ? (filledIndexes[choiceIndex - storedChoices.length] ?? 0)
        : Math.max(blankIndex, 0);
    context.addIssue({ code: 'custom', message, path: ['newChoices', inputIndex, 'text'] });
  }
}
