import { z } from 'zod';
import { parseDecimal, type DecimalErrorCode, type DecimalSeparator } from '../text/decimal';
import { createTextSchema } from '../text/text-schema';
import { MAX_CUSTOM_VALUE_LENGTH, type CustomField } from './custom-field';
import { listAllowedValues } from './custom-value';

export type CustomValueErrorCode = 'custom_value_too_long' | 'choice_invalid' | DecimalErrorCode;

const valueTextSchema = createTextSchema(MAX_CUSTOM_VALUE_LENGTH, 'custom_value_too_long');

/** Converts input to the text that `field` stores. An empty string means not recorded. */
export function createCustomValueSchema(
  field: CustomField,
  decimalSeparator: DecimalSeparator,
): z.ZodType<string, string> {
  if (field.type === 'number') return createNumberValueSchema(decimalSeparator);
  const allowedValues = listAllowedValues(field);
  if (allowedValues === null) return valueTextSchema;
  return valueTextSchema.refine(
    (value) => value === '' || allowedValues.includes(value),
    'choice_invalid',
  );
}

function createNumberValueSchema(decimalSeparator: DecimalSeparator): z.ZodType<string, string> {
  const canonicalTextSchema = valueTextSchema.transform((text, context) => {
    if (text === '') return text;
    const result = parseDecimal(text, decimalSeparator);
    if (result.ok) return result.value;
    context.addIssue(result.code);
    return z.NEVER;
  });
  // The length is checked again, because `.5` is stored as `0.5`.
  return canonicalTextSchema.pipe(valueTextSchema);
}
