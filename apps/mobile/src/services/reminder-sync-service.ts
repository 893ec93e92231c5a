import { Mutex } from 'async-mutex';
import { selectReminders, updateNotificationIds } from '@/db/repositories/reminder-repository';
import { selectSettings } from '@/db/repositories/settings-repository';
import { messages } from '@/i18n/messages';
import type {
  NotificationRequest,
  NotificationScheduler,
  NotificationSummary,
} from '@dockleaf/core/platform/notification-scheduler';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import {
  getNextTriggerTime,
  listNotificationTriggers,
} from '@dockleaf/core/reminder/reminder-schedule';
import { HOUR_MS } from '@dockleaf/core/time/timestamp';
import type { ServiceContext } from './app-services';
import {
  applyNotificationTimeout,
  loadNotificationPermission,
} from './notification-permission-service';
import { updateSettings } from './settings-service';

/** How late Android can deliver a notification without the exact alarm permission. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

const mutexesByScheduler = new WeakMap<NotificationScheduler, Mutex>();

/**
 * Makes the scheduled notifications match the stored reminders, whatever the entitlement. It is
 * idempotent, overlapping calls run in sequence, and the next call repairs one that rejected.
 * The `reminderTimeZone` setting is null afterwards unless a complete schedule exists.
 */
export function synchronizeReminders(context: ServiceContext): Promise<void> {
  const mutex = mutexesByScheduler.get(context.notifications) ?? new Mutex();
  mutexesByScheduler.set(context.notifications, mutex);

  return mutex.runExclusive(async () => {
    const { reminderTimeZone } = await context.database.runExclusive(selectSettings);
    const timeZone = context.clock.getTimeZone();
    let scheduledTimeZone: string | null = null;
    try {
      const isScheduled = await applyStoredReminders(context, reminderTimeZone === timeZone);
      if (isScheduled) scheduledTimeZone = timeZone;
    } finally {
      if (scheduledTimeZone !== reminderTimeZone) {
        await updateSettings(context, { reminderTimeZone: scheduledTimeZone });
      }
    }
  });
}

/** True after a time zone change, and after a synchronization that scheduled nothing or failed. */
export function needsSynchronization({ stores, clock }: ServiceContext): boolean {
  return stores.settings.getState().reminderTimeZone !== clock.getTimeZone();
}

/** Resolves to false when there is nothing to schedule, or no permission to schedule it. */
async function applyStoredReminders(
  context: ServiceContext,
  isSameTimeZone: boolean,
): Promise<boolean> {
  const { database, notifications } = context;
  const reminders = await database.runExclusive(selectReminders);
  const requests = reminders.flatMap(listNotificationRequests);

  const scheduled = await applyNotificationTimeout(notifications.listScheduledNotifications());
  const orphans = scheduled.filter(({ id }) => !requests.some((request) => request.id === id));
  for (const { id } of orphans) {
    await applyNotificationTimeout(notifications.cancelNotification(id));
  }
  if (reminders.length === 0) {
    await applyNotificationTimeout(notifications.dismissDisplayedNotifications());
    return false;
  }

  // iOS can reject a request while permission is missing.
  const canSchedule =
    requests.length > 0 && (await loadNotificationPermission(context)) === 'granted';
  if (canSchedule) await scheduleRequests(context, requests, isSameTimeZone ? scheduled : []);
  await storeNotificationIds(context, reminders, canSchedule ? requests : scheduled);
  return canSchedule;
}

/**
 * Schedules a request again even if `scheduled` has it, because its Android alarm may be gone. The
 * exception is one that may be awaiting a late delivery, which scheduling again would drop.
 */
async function scheduleRequests(
  { notifications, clock }: ServiceContext,
  requests: NotificationRequest[],
  scheduled: NotificationSummary[],
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  for (const request of requests) {
    const isUnchanged = scheduled.some(
      ({ id, title }) => id === request.id && title === request.title,
    );
    const dueTime = getNextTriggerTime(
      request.trigger,
      currentTime - MAX_DELIVERY_DELAY_MS,
      timeZone,
    );
    if (isUnchanged && dueTime <= currentTime) continue;
    await applyNotificationTimeout(notifications.scheduleNotification(request));
  }
}

function storeNotificationIds(
  { database }: ServiceContext,
  reminders: Reminder[],
  scheduled: NotificationSummary[],
): Promise<void> {
  const scheduledIds = new Set(scheduled.map(({ id }) => id));
  return database.runTransaction(async (connection) => {
    for (const reminder of reminders) {
      const notificationIds = listNotificationRequests(reminder)
        .map(({ id }) => id)
        .filter((id) => scheduledIds.has(id));
      await updateNotificationIds(connection, reminder.id, notificationIds);
    }
  });
}

/** Each ID is derived from the reminder and the trigger, so a repeated run adds no duplicate. */
function listNotificationRequests(reminder: Reminder): NotificationRequest[] {
  if (!reminder.enabled) return [];
  return listNotificationTriggers(reminder).map((trigger) => ({
    id: [reminder.id, trigger.weekday ?? 'daily', trigger.hour, trigger.minute].join('_'),
    title: messages.reminders.formatLabel(reminder.label),
    body: messages.reminders.notificationBody,
    trigger,
  }));
}
