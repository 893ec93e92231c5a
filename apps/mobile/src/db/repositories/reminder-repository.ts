import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import type { Weekday } from '@dockleaf/core/time/weekday';
import { upsertRows } from './batch-insert';

interface ReminderRow {
  id: string;
  label: string;
  time: string;
  weekdays: string;
  enabled: number;
  notification_ids: string;
}

/** Returns every reminder, by time of day. */
export async function selectReminders(connection: SqlConnection): Promise<Reminder[]> {
  const rows = await connection.queryRows<ReminderRow>('SELECT * FROM reminders ORDER BY time, id');
  return rows.map((row) => ({
    id: row.id,
    label: row.label,
    time: row.time,
    weekdays: JSON.parse(row.weekdays) as Weekday[],
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notification_ids) as string[],
  }));
}

export function writeReminders(connection: SqlConnection, reminders: Reminder[]): Promise<void> {
  const rows = reminders.map((reminder) => ({
    id: reminder.id,
    label: reminder.label,
    time: reminder.time,
    weekdays: JSON.stringify(reminder.weekdays),
    enabled: Number(reminder.enabled),
    notification_ids: JSON.stringify(reminder.notificationIds),
  }));
  return upsertRows(connection, 'reminders', rows);
}

export async function updateReminderEnabled(
  connection: SqlConnection,
  reminderId: string,
  enabled: boolean,
): Promise<void> {
  await connection.executeStatement('UPDATE reminders SET enabled = ? WHERE id = ?', [
    Number(enabled),
    reminderId,
  ]);
}

/** Unlike `writeReminders`, this cannot undo an edit or a deletion that overlaps scheduling. */
export async function updateNotificationIds(
  connection: SqlConnection,
  reminderId: string,
  notificationIds: string[],
): Promise<void> {
  await connection.executeStatement('UPDATE reminders SET notification_ids = ? WHERE id = ?', [
    JSON.stringify(notificationIds),
    reminderId,
  ]);
}

export async function deleteReminderRow(
  connection: SqlConnection,
  reminderId: string,
): Promise<void> {
  await connection.executeStatement('DELETE FROM reminders WHERE id = ?', [reminderId]);
}
