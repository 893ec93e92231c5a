import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkRow } from '@/components/ui/LinkRow';
import { useReminders } from '@/hooks/use-reminders';
import { messages } from '@/i18n/messages';

export function RemindersRow(): ReactNode {
  const enabledReminders = useReminders().data?.filter(({ enabled }) => enabled);
  return (
    <LinkRow
      icon="notifications-outline"
      title={messages.reminders.title}
      valueText={enabledReminders && messages.reminders.formatEnabledCount(enabledReminders.length)}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}
