import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FormSection } from '@/components/form/FormSection';
import { messages } from '@/i18n/messages';
import { listActiveFields, type CustomField } from '@dockleaf/core/custom-field/custom-field';
import { CustomChoiceField } from './CustomChoiceField';
import { EditorTextField } from './EditorTextField';

// The numeric keypads of iOS have no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CustomValueFieldsProps {
  customFields: CustomField[];
}

export function CustomValueFields({ customFields }: CustomValueFieldsProps): ReactNode {
  const activeFields = listActiveFields(customFields);
  if (activeFields.length === 0) return null;
  return (
    <FormSection title={messages.editor.customFields}>{activeFields.map(renderInput)}</FormSection>
  );
}

function renderInput(customField: CustomField): ReactNode {
  const { id, name, type } = customField;
  if (type === 'yes_no' || type === 'choice') {
    return <CustomChoiceField key={id} customField={customField} />;
  }
  return (
    <EditorTextField
      key={id}
      name={`customValues.${id}`}
      label={name}
      keyboardType={type === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
    />
  );
}
