import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadReminder, loadReminders, verifyReminderDelivery } from '@/services/reminder-service';
import type { NotificationPermission } from '@dockleaf/core/platform/notification-scheduler';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import { useServices } from './use-services';

export function useReminders(): UseQueryResult<Reminder[]> {
  const context = useServices();
  return useQuery({ queryKey: ['reminders'], queryFn: () => loadReminders(context) });
}

/** Loads once for a mounted form, so that a reload cannot unmount it. */
export function useReminder(reminderId: string): UseQueryResult<Reminder | null> {
  const context = useServices();
  return useQuery({
    queryKey: ['reminder', reminderId],
    queryFn: () => loadReminder(context, reminderId),
    staleTime: 'static',
  });
}

/** Like every query it reloads on foreground, so it reflects a change in the system settings. */
export function useReminderDelivery(): UseQueryResult<NotificationPermission> {
  const context = useServices();
  return useQuery({
    queryKey: ['reminderDelivery'],
    queryFn: () => verifyReminderDelivery(context),
  });
}
