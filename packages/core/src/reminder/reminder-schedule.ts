import type { NotificationTrigger } from '../platform/notification-scheduler';
import { createCalendarDate, getWeekday } from '../time/calendar-date';
import { formatWallClockTime } from '../time/time-format';
import type { Timestamp } from '../time/timestamp';
import type { WallClockTime } from '../time/wall-clock-time';
import { WEEKDAYS } from '../time/weekday';
import { getZonedTime } from '../time/zoned-time';
import type { Reminder } from './reminder';

export type ReminderSchedule = Pick<Reminder, 'time' | 'weekdays'>;

const DAYS_PER_WEEK = WEEKDAYS.length;

export function parseReminderTime(time: string): WallClockTime {
  const [hourText, minuteText] = time.split(':');
  return { hour: Number(hourText), minute: Number(minuteText) };
}

export function serializeReminderTime(time: WallClockTime): string {
  return formatWallClockTime(time, true);
}

/** Seven weekdays share one daily trigger, because iOS keeps only 64 pending notifications. */
export function listNotificationTriggers(schedule: ReminderSchedule): NotificationTrigger[] {
  const time = parseReminderTime(schedule.time);
  if (schedule.weekdays.length === DAYS_PER_WEEK) return [{ ...time, weekday: null }];
  return schedule.weekdays.map((weekday) => ({ ...time, weekday }));
}

/** Returns the first instant later than `afterTime` at which `trigger` fires. */
export function getNextTriggerTime(
  { weekday, ...time }: NotificationTrigger,
  afterTime: Timestamp,
  timeZone: string,
): Timestamp {
  // Starting from midnight selects the first occurrence of a local time that repeats.
  const dayStart = getZonedTime(afterTime, timeZone).startOf('day');
  const startWeekday = getWeekday(createCalendarDate(dayStart));
  const offsetDays = ((weekday ?? startWeekday) - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDay = dayStart.plus({ days: offsetDays });
  const firstTime = firstDay.set(time).toMillis();
  if (firstTime > afterTime) return firstTime;

  const intervalDays = weekday === null ? 1 : DAYS_PER_WEEK;
  return firstDay.plus({ days: intervalDays }).set(time).toMillis();
}

/** `schedule` must have at least one weekday. */
export function getNextFireTime(
  schedule: ReminderSchedule,
  currentTime: Timestamp,
  timeZone: string,
): Timestamp {
  const triggers = listNotificationTriggers(schedule);
  return Math.min(...triggers.map((trigger) => getNextTriggerTime(trigger, currentTime, timeZone)));
}
