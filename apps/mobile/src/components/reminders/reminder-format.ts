import { messages } from '@/i18n/messages';
import type { LocaleState } from '@/store/locale-state';
import { addCalendarDays, getCalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatRelativeDate, formatWallClockTime } from '@dockleaf/core/time/time-format';
import type { Timestamp } from '@dockleaf/core/time/timestamp';
import { getWallClockTime } from '@dockleaf/core/time/wall-clock-time';
import {
  listWeekdaysFrom,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Weekday,
} from '@dockleaf/core/time/weekday';

/** Returns `Every day`, or the names in the device's week order. */
export function formatWeekdays(weekdays: Weekday[], firstWeekday: Weekday): string {
  if (weekdays.length === 0) return messages.reminders.noWeekdays;
  if (weekdays.length === WEEKDAYS.length) return messages.reminders.everyDay;
  return listWeekdaysFrom(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAY_NAMES[weekday])
    .join(', ');
}

/** Returns `Next: Tomorrow, 8:00 AM` or `Next: Mon, May 17, 20:00`. */
export function formatNextFireTime(
  fireTime: Timestamp,
  { today, timeZone, uses24HourClock }: LocaleState,
): string {
  const date = getCalendarDate(fireTime, timeZone);
  const isTomorrow = date === addCalendarDays(today, 1);
  return messages.reminders.formatNextStatus(
    isTomorrow ? messages.reminders.tomorrow : formatRelativeDate(date, today),
    formatWallClockTime(getWallClockTime(fireTime, timeZone), uses24HourClock),
  );
}
