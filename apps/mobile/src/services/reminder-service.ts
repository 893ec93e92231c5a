import {
  deleteReminderRow,
  selectReminders,
  updateReminderEnabled,
  writeReminders,
} from '@/db/repositories/reminder-repository';
import type { NotificationPermission } from '@dockleaf/core/platform/notification-scheduler';
import { MAX_REMINDER_COUNT, type Reminder } from '@dockleaf/core/reminder/reminder';
import { reminderSchema, type ReminderFormValues } from '@dockleaf/core/reminder/reminder-schema';
import { createFailure, createSuccess, type Result, type Success } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';
import {
  loadNotificationPermission,
  obtainNotificationPermission,
} from './notification-permission-service';
import { needsSynchronization, synchronizeReminders } from './reminder-sync-service';
import { updateSettings } from './settings-service';

interface SaveReminderInput {
  reminderId: string;
  formValues: ReminderFormValues;
}

interface SetReminderEnabledInput {
  reminderId: string;
  enabled: boolean;
}

export function loadReminders({ database }: ServiceContext): Promise<Reminder[]> {
  return database.runExclusive(selectReminders);
}

/** Resolves to null when no reminder has `reminderId`. */
export async function loadReminder(
  context: ServiceContext,
  reminderId: string,
): Promise<Reminder | null> {
  return (await loadReminders(context)).find(({ id }) => id === reminderId) ?? null;
}

/** Creates or replaces a reminder. It is stored disabled if it was disabled or permission is denied. */
export async function saveReminder(
  context: ServiceContext,
  { reminderId, formValues }: SaveReminderInput,
): Promise<Result<void, 'subscription_required' | 'input_invalid' | 'limit_reached'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  const parseResult = reminderSchema.safeParse(formValues);
  if (!parseResult.success) return createFailure('input_invalid');

  const previous = await loadReminder(context, reminderId);
  const enabled = previous?.enabled !== false && (await obtainNotificationPermission(context));
  const reminder = { ...parseResult.data, id: reminderId, enabled, notificationIds: [] };

  const isStored = await context.database.runTransaction(async (connection) => {
    const otherReminders = (await selectReminders(connection)).filter(
      ({ id }) => id !== reminderId,
    );
    if (otherReminders.length >= MAX_REMINDER_COUNT) return false;
    await writeReminders(connection, [reminder]);
    return true;
  });
  return isStored ? synchronizeAfterChange(context) : createFailure('limit_reached');
}

export async function setReminderEnabled(
  context: ServiceContext,
  { reminderId, enabled }: SetReminderEnabledInput,
): Promise<Result<void, 'subscription_required' | 'permission_denied'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  if (enabled && !(await obtainNotificationPermission(context))) {
    return createFailure('permission_denied');
  }
  await context.database.runTransaction((connection) =>
    updateReminderEnabled(connection, reminderId, enabled),
  );
  return synchronizeAfterChange(context);
}

export async function deleteReminder(
  context: ServiceContext,
  reminderId: string,
): Promise<Result<void, 'subscription_required'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  await context.database.runTransaction((connection) => deleteReminderRow(connection, reminderId));
  return synchronizeAfterChange(context);
}

/** Schedules every notification again, because Android fixes an alarm's precision when it is set. */
export async function rescheduleReminders(context: ServiceContext): Promise<Success<void>> {
  await updateSettings(context, { reminderTimeZone: null });
  return synchronizeAfterChange(context);
}

/** Repeats an incomplete synchronization and resolves to the permission. Rejects if either fails. */
export async function verifyReminderDelivery(
  context: ServiceContext,
): Promise<NotificationPermission> {
  if (needsSynchronization(context)) await synchronizeReminders(context);
  return loadNotificationPermission(context);
}

/** The change is already stored, so `verifyReminderDelivery` reports a scheduling failure. */
async function synchronizeAfterChange(context: ServiceContext): Promise<Success<void>> {
  await synchronizeReminders(context).catch(context.logError);
  return createSuccess();
}
