import type { NotificationTrigger } from '../platform/notification-scheduler';
import { addCalendarDays, getCalendarDate, getDayStart, getWeekday } from '../time/calendar-date';
import { formatWallClockTime } from '../time/time-format';
import type { Timestamp } from '../time/timestamp';
import { setWallClockTime, type WallClockTime } from '../time/wall-clock-time';
import { WEEKDAYS } from '../time/weekday';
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
  const startDate = getCalendarDate(afterTime, timeZone);
  const intervalDays = weekday === null ? 1 : DAYS_PER_WEEK;
  const offsetDays =
    weekday === null ? 0 : (weekday - getWeekday(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  function getTimeAfterDays(dayCount: number): Timestamp {
    const dayStart = getDayStart(addCalendarDays(startDate, dayCount), timeZone);
    return setWallClockTime(dayStart, time, timeZone);
  }

  const firstTime = getTimeAfterDays(offsetDays);
  return firstTime > afterTime ? firstTime : getTimeAfterDays(offsetDays + intervalDays);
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
