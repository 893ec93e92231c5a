import { Info } from 'luxon';
import {
  addCalendarDays,
  createCalendarDate,
  parseCalendarDate,
  type CalendarDate,
} from './calendar-date';
import type { DateRange } from './date-range';
import type { Timestamp } from './timestamp';
import type { WallClockTime } from './wall-clock-time';
import { FORMAT_LOCALE, getZonedTime, shiftToLocalTime } from './zoned-time';

export interface TimeFormatOptions {
  timeZone: string;
  uses24HourClock: boolean;
}

export const MONTH_NAMES = Info.monthsFormat('short', { locale: FORMAT_LOCALE });

/** Luxon lists Monday first, so Sunday, which is 0 for `getUTCDay`, is at index -1. */
const SHORT_WEEKDAY_NAMES = Info.weekdaysFormat('short', { locale: FORMAT_LOCALE });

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

export function formatWallClockTime(
  { hour, minute }: WallClockTime,
  uses24HourClock: boolean,
): string {
  const minuteText = String(minute).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns `Sat, May 8, 2027, 1:05 PM`. Exports call it for each reaction, so it avoids `toFormat`. */
export function formatTimestamp(timestamp: Timestamp, options: TimeFormatOptions): string {
  const local = shiftToLocalTime(timestamp, options.timeZone);
  const weekday = SHORT_WEEKDAY_NAMES.at(local.getUTCDay() - 1);
  const date = `${MONTH_NAMES[local.getUTCMonth()]} ${local.getUTCDate()}, ${local.getUTCFullYear()}`;
  const time = { hour: local.getUTCHours(), minute: local.getUTCMinutes() };
  return `${weekday}, ${date}, ${formatWallClockTime(time, options.uses24HourClock)}`;
}

/** Returns `Today, 8:40 AM` or `Mon, May 10, 19:15`. */
export function formatRelativeTimestamp(
  timestamp: Timestamp,
  options: TimeFormatOptions & { today: CalendarDate },
): string {
  const zonedTime = getZonedTime(timestamp, options.timeZone);
  const dateText = formatRelativeDate(createCalendarDate(zonedTime), options.today);
  return `${dateText}, ${formatWallClockTime(zonedTime, options.uses24HourClock)}`;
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

function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
