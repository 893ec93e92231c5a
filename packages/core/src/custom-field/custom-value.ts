import type { CustomValue } from '../reaction/reaction';
import { localizeDecimal, type DecimalSeparator } from '../text/decimal';
import { YES_NO_VALUES, type CustomField } from './custom-field';

export interface FormattedCustomValue {
  field: CustomField;
  text: string;
}

/** Returns the values that `field` can store, or null when the value is typed. */
export function listAllowedValues(field: CustomField): readonly string[] | null {
  return field.type === 'yes_no' ? YES_NO_VALUES : field.choices;
}

export function formatCustomValue(
  field: CustomField,
  value: string,
  decimalSeparator: DecimalSeparator,
): string {
  if (field.type === 'yes_no') return value === 'yes' ? 'Yes' : 'No';
  return field.type === 'number' ? localizeDecimal(value, decimalSeparator) : value;
}

/** Returns the recorded values in the order of `fields`. */
export function formatCustomValues(
  customValues: CustomValue[],
  fields: CustomField[],
  decimalSeparator: DecimalSeparator,
): FormattedCustomValue[] {
  return fields.flatMap((field) => {
    const value = customValues.find(({ fieldId }) => fieldId === field.id)?.value;
    return value === undefined
      ? []
      : { field, text: formatCustomValue(field, value, decimalSeparator) };
  });
}
