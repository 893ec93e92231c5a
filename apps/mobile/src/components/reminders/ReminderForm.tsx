import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { SaveFooter } from '@/components/form/SaveFooter';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { SubscriptionBoundary } from '@/components/paywall/SubscriptionBoundary';
import { DeleteAction } from '@/components/ui/DeleteAction';
import { useServiceAction } from '@/hooks/use-service-action';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import { deleteReminder, saveReminder } from '@/services/reminder-service';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import { reminderSchema, type ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { WEEKDAYS } from '@dockleaf/core/time/weekday';
import { ReminderLabelField } from './ReminderLabelField';
import { ReminderTimeField } from './ReminderTimeField';
import { WeekdayField } from './WeekdayField';

const NEW_REMINDER_VALUES: ReminderFormValues = {
  label: '',
  time: '20:00',
  weekdays: [...WEEKDAYS],
};

interface ReminderFormProps {
  /** Null for a new reminder. */
  reminder: Reminder | null;
}

export function ReminderForm({ reminder }: ReminderFormProps): ReactNode {
  const { haptics, generateId } = useServices();
  const [reminderId] = useState(() => reminder?.id ?? generateId());
  const [isFinished, setIsFinished] = useState(false);
  const { label, time, weekdays } = reminder ?? NEW_REMINDER_VALUES;
  const form = useForm({
    defaultValues: { label, time, weekdays },
    resolver: zodResolver(reminderSchema),
  });
  const title = reminder ? messages.reminders.editTitle : messages.reminders.newTitle;

  const saveAction = useServiceAction(saveReminder, {
    errorMessages: messages.reminders.saveErrors,
    errorDisplay: 'inline',
    onSuccess() {
      haptics.signalSuccess();
      setIsFinished(true);
    },
  });

  const deleteAction = useServiceAction(deleteReminder, {
    errorMessages: messages.reminders.deleteErrors,
    onSuccess: () => setIsFinished(true),
  });

  useEffect(() => {
    if (isFinished) router.dismissTo('/settings/reminders');
  }, [isFinished]);

  function submitForm(): void {
    void form.handleSubmit((formValues) => saveAction.execute({ reminderId, formValues }))();
  }

  const header = (
    <PageHeader title={title} exitAction="cancel">
      {reminder && (
        <DeleteAction
          dialogText={messages.reminders.deleteDialog}
          onConfirm={() => deleteAction.execute(reminderId)}
        />
      )}
    </PageHeader>
  );
  const footer = (
    <SaveFooter
      errorMessage={saveAction.errorMessage}
      loading={saveAction.isPending}
      onSave={submitForm}
    />
  );
  return (
    <SubscriptionBoundary
      pageTitle={title}
      lockedView={{ icon: 'notifications-outline', ...messages.reminders.locked }}>
      <FormProvider {...form}>
        <ScrollPage header={header} footer={footer}>
          <ReminderTimeField />
          <WeekdayField />
          <ReminderLabelField />
          <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isFinished} />
        </ScrollPage>
      </FormProvider>
    </SubscriptionBoundary>
  );
}
