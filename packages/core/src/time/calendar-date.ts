import { DateTime } from 'luxon';
import type { Timestamp } from './timestamp';
import type { Weekday } from './weekday';
import { FORMAT_LOCALE, getZone, getZonedTime } from './zoned-time';

/** A date without a time zone, as `yyyy-MM-dd`. String order is chronological order. */
export type CalendarDate = string;

export interface CalendarFields {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

export function createCalendarDate({ year, month, day }: CalendarFields): CalendarDate {
  return `${padDigits(year, 4)}-${padDigits(month, 2)}-${padDigits(day, 2)}`;
}

/** Returns midnight UTC on `date`, for calendar arithmetic and formatting. */
export function parseCalendarDate(date: CalendarDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc', locale: FORMAT_LOCALE });
}

export function getCalendarDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return createCalendarDate(getZonedTime(timestamp, timeZone));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return createCalendarDate(parseCalendarDate(date).plus({ days: dayCount }));
}

export function getWeekday(date: CalendarDate): Weekday {
  // Luxon numbers Monday 1 and Sunday 7.
  return ((parseCalendarDate(date).weekday % 7) + 1) as Weekday;
}

/** Returns the first instant of `date`, also where an offset change skips or repeats midnight. */
export function getDayStart(date: CalendarDate, timeZone: string): Timestamp {
  const midnights = DateTime.fromISO(date, { zone: getZone(timeZone) }).getPossibleOffsets();
  return Math.min(...midnights.map((midnight) => midnight.toMillis()));
}

/** Moves `timestamp` to `date` and keeps its wall-clock time. */
export function setCalendarDate(
  timestamp: Timestamp,
  date: CalendarDate,
  timeZone: string,
): Timestamp {
  const { year, month, day } = parseCalendarDate(date);
  return getZonedTime(timestamp, timeZone).set({ year, month, day }).toMillis();
}

function padDigits(value: number, length: number): string {
  return String(value).padStart(length, '0');
}
