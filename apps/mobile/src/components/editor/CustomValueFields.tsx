import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormSection } from '@/components/form/FormSection';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { createCustomValueSchema } from '@dockleaf/core/custom-field/custom-value-schema';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { CustomChoiceField } from './CustomChoiceField';
import { CustomTextField } from './CustomTextField';

interface CustomValueFieldsProps {
  customFields: CustomField[];
}

export function CustomValueFields({ customFields }: CustomValueFieldsProps): ReactNode {
  const { decimalSeparator } = useDeviceLocale();
  const { defaultValues } = useFormContext<ReactionFormValues>().formState;

  /** A draft can hold invalid text for a field that was archived later, and that blocks Save. */
  function needsCorrection(field: CustomField): boolean {
    const initialText = defaultValues?.customValues?.[field.id] ?? '';
    return !createCustomValueSchema(field, decimalSeparator).safeParse(initialText).success;
  }

  const visibleFields = customFields.filter((field) => !field.archived || needsCorrection(field));
  if (visibleFields.length === 0) return null;
  return (
    <FormSection title={messages.editor.customFields}>{visibleFields.map(renderInput)}</FormSection>
  );
}

function renderInput(customField: CustomField): ReactNode {
  const { id, type } = customField;
  const Input = type === 'text' || type === 'number' ? CustomTextField : CustomChoiceField;
  return <Input key={id} customField={customField} />;
}
