import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FloatingButton } from '@/components/page/FloatingButton';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusView } from '@/components/ui/StatusView';
import { useReminderDelivery, useReminders } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { MAX_REMINDER_COUNT } from '@dockleaf/core/reminder/reminder';
import { DeliveryNotice } from './DeliveryNotice';
import { ExactAlarmLink } from './ExactAlarmLink';
import { ReminderCard } from './ReminderCard';

const PLACEHOLDER_HEIGHTS = [144, 144];

export function RemindersScreen(): ReactNode {
  const { notifications } = useServices();
  const requireSubscription = useSubscriptionGate();
  const remindersQuery = useReminders();
  const deliveryQuery = useReminderDelivery();
  const header = <PageHeader title={messages.reminders.title} />;

  if (!remindersQuery.isSuccess) {
    return (
      <ScrollPage header={header}>
        <QueryFallback query={remindersQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />
      </ScrollPage>
    );
  }

  const reminders = remindersQuery.data;
  const isEmpty = reminders.length === 0;
  const isAtLimit = reminders.length >= MAX_REMINDER_COUNT;
  const isBlocked = deliveryQuery.isSuccess && deliveryQuery.data !== 'granted';
  const offersExactAlarms =
    notifications.hasExactAlarmSetting() && reminders.some(({ enabled }) => enabled);

  function addReminder(): void {
    requireSubscription(() => router.navigate('/settings/reminders/new'));
  }

  return (
    <ScrollPage
      header={header}
      floatingButton={
        !isEmpty &&
        !isAtLimit && <FloatingButton label={messages.reminders.add} onPress={addReminder} />
      }>
      <DeliveryNotice deliveryQuery={deliveryQuery} reminders={reminders} />
      {isAtLimit && <Notice tone="info" message={messages.reminders.limit} />}
      {isEmpty && (
        <StatusView
          icon="notifications-outline"
          badges={['pollen', 'rash']}
          {...messages.reminders.empty}>
          <ActionButton icon="add" label={messages.reminders.add} onPress={addReminder} />
        </StatusView>
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} isBlocked={isBlocked} />
      ))}
      {offersExactAlarms && <ExactAlarmLink />}
    </ScrollPage>
  );
}
