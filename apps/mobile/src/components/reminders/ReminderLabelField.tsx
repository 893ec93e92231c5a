import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSection } from '@/components/form/FormSection';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { messages } from '@/i18n/messages';
import type { ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { NotificationPreview } from './NotificationPreview';

export function ReminderLabelField(): ReactNode {
  const label = useWatch<ReminderFormValues, 'label'>({ name: 'label' });
  return (
    <>
      <FormSection title={messages.reminders.notification}>
        <FormTextField<ReminderFormValues>
          name="label"
          label={messages.reminders.labelInput}
          errorMessages={messages.reminders.fieldErrors}
        />
      </FormSection>
      <Section label={messages.reminders.preview}>
        <NotificationPreview
          title={messages.reminders.formatLabel(label.trim())}
          body={messages.reminders.notificationBody}
        />
        <AppText variant="secondary" muted>
          {messages.reminders.previewHint}
        </AppText>
      </Section>
    </>
  );
}
