import { FixedOffsetZone, Info } from 'luxon';
import { createCalendarDate } from '../time/calendar-date';
import type { TimeFormatOptions } from '../time/time-format';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';
import { FORMAT_LOCALE, getZone } from '../time/zoned-time';

// These formatters create no Luxon `DateTime`, which would cost as much as the rest of a reaction.

export const MONTH_NAMES = Info.monthsFormat('short', { locale: FORMAT_LOCALE });

/** Monday first. */
const WEEKDAY_NAMES = Info.weekdaysFormat('short', { locale: FORMAT_LOCALE });

export interface LocalTimeCells {
  /** `2027-05-08` */
  date: string;
  /** `13:05` */
  time: string;
  /** `UTC-05:00` */
  offset: string;
  timeZone: string;
}

/** Returns `Sat, May 8, 2027, 1:05 PM`, as `formatTimestamp` does. */
export function formatReportTime(timestamp: Timestamp, options: TimeFormatOptions): string {
  const local = createLocalDate(timestamp, options.timeZone);
  const weekday = WEEKDAY_NAMES.at(local.getUTCDay() - 1);
  const date = `${MONTH_NAMES[local.getUTCMonth()]} ${local.getUTCDate()}, ${local.getUTCFullYear()}`;
  return `${weekday}, ${date}, ${formatTimeOfDay(local, options.uses24HourClock)}`;
}

export function formatLocalTimeCells(timestamp: Timestamp, timeZone: string): LocalTimeCells {
  const local = createLocalDate(timestamp, timeZone);
  const offsetZone = FixedOffsetZone.instance((local.getTime() - timestamp) / MINUTE_MS);
  return {
    date: createCalendarDate({
      year: local.getUTCFullYear(),
      month: local.getUTCMonth() + 1,
      day: local.getUTCDate(),
    }),
    time: formatTimeOfDay(local, true),
    offset: `UTC${offsetZone.formatOffset(timestamp, 'short')}`,
    timeZone,
  };
}

/** The UTC fields of the result are the local time in `timeZone`. */
function createLocalDate(timestamp: Timestamp, timeZone: string): Date {
  return new Date(timestamp + getZone(timeZone).offset(timestamp) * MINUTE_MS);
}

function formatTimeOfDay(local: Date, uses24HourClock: boolean): string {
  const hour = local.getUTCHours();
  const minuteText = String(local.getUTCMinutes()).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}
