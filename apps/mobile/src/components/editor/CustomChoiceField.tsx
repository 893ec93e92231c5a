import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/form/FieldAnchor';
import { FieldError } from '@/components/form/FieldError';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useReactionField } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { formatCustomValue, listAllowedValues } from '@dockleaf/core/custom-field/custom-value';
import { OptionalChoice } from './OptionalChoice';

interface CustomChoiceFieldProps {
  /** A field of type `yes_no` or `choice`. */
  customField: CustomField;
}

export function CustomChoiceField({ customField }: CustomChoiceFieldProps): ReactNode {
  const { decimalSeparator } = useDeviceLocale();
  const { field, fieldState } = useReactionField(`customValues.${customField.id}`);
  const options = (listAllowedValues(customField) ?? []).map((value) => ({
    value,
    label: formatCustomValue(customField, value, decimalSeparator),
  }));
  return (
    <FieldAnchor field={field}>
      <OptionalChoice
        label={customField.name}
        options={options}
        value={field.value || null}
        onChange={(value) => field.onChange(value ?? '')}
      />
      {fieldState.invalid && <FieldError message={messages.editor.fieldErrors.choice_invalid} />}
    </FieldAnchor>
  );
}
