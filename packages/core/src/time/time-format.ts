import { DateTime } from 'luxon';
import {
  addCalendarDays,
  createCalendarDate,
  parseCalendarDate,
  type CalendarDate,
} from './calendar-date';
import type { DateRange } from './date-range';
import type { Timestamp } from './timestamp';
import type { WallClockTime } from './wall-clock-time';
import { FORMAT_LOCALE, getZonedTime } from './zoned-time';

export interface TimeFormatOptions {
  timeZone: string;
  uses24HourClock: boolean;
}

const DATE_PATTERNS = {
  day: 'd',
  weekday: 'ccc',
  month: 'LLL',
  monthDay: 'LLL d',
  monthDayYear: 'LLL d, yyyy',
  weekdayMonthDay: 'ccc, LLL d',
  weekdayMonthDayYear: 'ccc, LLL d, yyyy',
  longWeekdayMonthDay: 'cccc, LLL d',
  longMonthYear: 'LLLL yyyy',
};

export function formatCalendarDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return parseCalendarDate(date).toFormat(DATE_PATTERNS[style]);
}

/** Returns `Feb 12 – May 12, 2027`. A year is repeated only when the two years differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatCalendarDate(endDate, 'monthDayYear');
  if (startDate === endDate) return endText;
  const startStyle = isSameYear(startDate, endDate) ? 'monthDay' : 'monthDayYear';
  return `${formatCalendarDate(startDate, startStyle)} – ${endText}`;
}

/** Returns `Today`, `Yesterday`, `Mon, May 10`, or that form with the year. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return formatCalendarDate(
    date,
    isSameYear(date, today) ? 'weekdayMonthDay' : 'weekdayMonthDayYear',
  );
}

export function formatWallClockTime(time: WallClockTime, uses24HourClock: boolean): string {
  return DateTime.fromObject(time, { zone: 'utc', locale: FORMAT_LOCALE }).toFormat(
    getTimePattern(uses24HourClock),
  );
}

/** Returns `Sat, May 8, 2027, 1:05 PM`. */
export function formatTimestamp(timestamp: Timestamp, options: TimeFormatOptions): string {
  const pattern = `${DATE_PATTERNS.weekdayMonthDayYear}, ${getTimePattern(options.uses24HourClock)}`;
  return getZonedTime(timestamp, options.timeZone).toFormat(pattern);
}

/** Returns `Today, 8:40 AM` or `Mon, May 10, 19:15`. */
export function formatRelativeTimestamp(
  timestamp: Timestamp,
  options: TimeFormatOptions & { today: CalendarDate },
): string {
  const zonedTime = getZonedTime(timestamp, options.timeZone);
  const dateText = formatRelativeDate(createCalendarDate(zonedTime), options.today);
  return `${dateText}, ${zonedTime.toFormat(getTimePattern(options.uses24HourClock))}`;
}

/** Returns `45 min`, `1 h 5 min` or `2 d 3 h`. */
export function formatMinutes(totalMinutes: number): string {
  const totalHours = Math.floor(totalMinutes / 60);
  const parts = [
    { amount: Math.floor(totalHours / 24), unit: 'd' },
    { amount: totalHours % 24, unit: 'h' },
    { amount: totalMinutes % 60, unit: 'min' },
  ];
  return parts
    .filter(({ amount }) => amount > 0)
    .map(({ amount, unit }) => `${amount} ${unit}`)
    .join(' ');
}

function getTimePattern(uses24HourClock: boolean): string {
  return uses24HourClock ? 'HH:mm' : 'h:mm a';
}

function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
