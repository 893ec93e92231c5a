import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSection } from '@/components/form/FormSection';
import { FormTextField } from '@/components/form/FormTextField';
import { InlineNotice } from '@/components/form/InlineNotice';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { useSupportForm } from '@/hooks/use-support-form';
import { messages } from '@/i18n/messages';
import type { SupportFormValues } from '@dockleaf/core/support/support-form';
import type { SupportTopic } from '@dockleaf/core/support/support-mail';
import { DiagnosticsField } from './DiagnosticsField';

interface SupportFormProps {
  topic: SupportTopic;
  recipient: string;
  header: ReactNode;
  /** Shown above the inputs. */
  notice: ReactNode;
}

export function SupportForm({ topic, recipient, header, notice }: SupportFormProps): ReactNode {
  const text = messages.support;
  const throttlePress = usePressThrottle();
  const { form, submitForm, isPending, errorMessage, isInComposer } = useSupportForm(
    topic,
    recipient,
  );

  const footer = (
    <ActionButton
      label={text.send}
      icon="paper-plane-outline"
      loading={isPending}
      onPress={() => throttlePress(submitForm)}
    />
  );
  return (
    <FormProvider {...form}>
      <ScrollPage header={header} footer={footer}>
        {notice}
        <FormSection title={text.topics[topic].heading}>
          <AppText muted>{text.topics[topic].hint}</AppText>
          <FormTextField<SupportFormValues>
            name="message"
            label={text.message}
            errorMessages={text.fieldErrors}
            multiline
          />
          <FormTextField<SupportFormValues>
            name="contact"
            label={text.contact}
            placeholder={text.contactPlaceholder}
            errorMessages={text.fieldErrors}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FormSection>
        <DiagnosticsField />
        <AppText variant="secondary" muted selectable>
          {text.formatDeliveryNote(recipient)}
        </AppText>
        {errorMessage !== null && <InlineNotice tone="error" message={errorMessage} />}
        {isInComposer && (
          <InlineNotice tone="info" icon="mail-open-outline" {...text.composerOpened} />
        )}
        <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
      </ScrollPage>
    </FormProvider>
  );
}
