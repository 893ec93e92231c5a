import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { messages } from '@/i18n/messages';
import { openSupportComposer } from '@/services/support-service';
import { EMPTY_SUPPORT_FORM, type SupportFormValues } from '@dockleaf/core/support/support-form';
import { supportFormSchema } from '@dockleaf/core/support/support-form-schema';
import type { SupportTopic } from '@dockleaf/core/support/support-mail';
import { useServiceAction } from './use-service-action';

interface SupportFormState {
  form: UseFormReturn<SupportFormValues>;
  submitForm: () => void;
  isPending: boolean;
  errorMessage: string | null;
  /** True while the form holds exactly the values that the mail composer received. */
  isInComposer: boolean;
}

export function useSupportForm(topic: SupportTopic, recipient: string): SupportFormState {
  const [hasOpenedComposer, setHasOpenedComposer] = useState(false);
  const form = useForm({
    defaultValues: EMPTY_SUPPORT_FORM,
    resolver: zodResolver(supportFormSchema),
  });
  const { execute, isPending, errorMessage } = useServiceAction(openSupportComposer, {
    errorMessages: {
      input_invalid: messages.support.inputInvalid,
      unexpected: messages.support.formatComposerError(recipient),
    },
    errorDisplay: 'inline',
    onSuccess(_value, { formValues }) {
      // The text stays, because the user may close the composer without sending it.
      form.reset(formValues);
      setHasOpenedComposer(true);
    },
    onFailure: () => setHasOpenedComposer(false),
  });

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((formValues) => execute({ topic, recipient, formValues }))();
  }

  const isInComposer = !form.formState.isDirty && hasOpenedComposer;
  return { form, submitForm, isPending, errorMessage, isInComposer };
}
