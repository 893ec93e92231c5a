import {
  addCalendarDays,
  createCalendarDate,
  getDayStart,
  parseCalendarDate,
  type CalendarDate,
} from './calendar-date';
import type { TimeInterval } from './timestamp';

export const PERIOD_DAY_COUNTS = [30, 90, 365] as const;

/** Includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns `today` and the `dayCount - 1` dates before it. */
export function getRecentRange(dayCount: number, today: CalendarDate): DateRange {
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
}

export function getMonthRange(date: CalendarDate): DateRange {
  const dateTime = parseCalendarDate(date);
  return {
    startDate: createCalendarDate(dateTime.startOf('month')),
    endDate: createCalendarDate(dateTime.endOf('month')),
  };
}

export function getRangeInterval(range: DateRange, timeZone: string): TimeInterval {
  return {
    startAt: getDayStart(range.startDate, timeZone),
    endAt: getDayStart(addCalendarDays(range.endDate, 1), timeZone),
  };
}

export function listRangeDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}
