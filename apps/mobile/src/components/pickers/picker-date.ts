import {
  createCalendarDate,
  parseCalendarDate,
  type CalendarDate,
} from '@dockleaf/core/time/calendar-date';

// The pickers exchange `Date` objects in the engine's local zone, which Hermes does not update
// after a time zone change. Only their calendar fields are reliable.

export function createPickerDate(date: CalendarDate): Date {
  const { year, month, day } = parseCalendarDate(date);
  return new Date(year, month - 1, day, 12);
}

export function readPickerDate(date: Date): CalendarDate {
  return createCalendarDate({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}
