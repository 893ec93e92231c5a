import type { ReactNode } from 'react';
import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import { messages } from '@/i18n/messages';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';

type EditorTextFieldProps = Omit<FormTextFieldProps<ReactionFormValues>, 'errorMessages'>;

export function EditorTextField(props: EditorTextFieldProps): ReactNode {
  return (
    <FormTextField<ReactionFormValues> {...props} errorMessages={messages.editor.fieldErrors} />
  );
}
