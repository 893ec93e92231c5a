import type { ReactNode } from 'react';
import { NotFoundView } from '@/components/page/NotFoundView';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useReminder } from '@/hooks/use-reminders';
import { messages } from '@/i18n/messages';
import { ReminderForm } from './ReminderForm';

const PLACEHOLDER_HEIGHTS = [112, 80, 160];

interface EditReminderScreenProps {
  reminderId: string;
}

export function EditReminderScreen({ reminderId }: EditReminderScreenProps): ReactNode {
  const reminderQuery = useReminder(reminderId);
  if (reminderQuery.data) return <ReminderForm reminder={reminderQuery.data} />;
  return (
    <ScrollPage header={<PageHeader title={messages.reminders.editTitle} exitAction="cancel" />}>
      {reminderQuery.isSuccess ? (
        <NotFoundView {...messages.reminders.missing} />
      ) : (
        <QueryFallback query={reminderQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
      )}
    </ScrollPage>
  );
}
