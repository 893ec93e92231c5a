import { getWeekday, type CalendarDate } from '../time/calendar-date';
import { getMonthRange, listRangeDates } from '../time/date-range';
import { listWeekdaysFrom, type Weekday } from '../time/weekday';

/** Returns the month of `date` as rows of seven cells. A cell outside the month is null. */
export function buildMonthGrid(
  date: CalendarDate,
  firstWeekday: Weekday,
): (CalendarDate | null)[][] {
  const monthRange = getMonthRange(date);
  const dates = listRangeDates(monthRange);
  const weekdays = listWeekdaysFrom(firstWeekday);
  const leadingCellCount = weekdays.indexOf(getWeekday(monthRange.startDate));

  const rows: (CalendarDate | null)[][] = [];
  for (let offset = -leadingCellCount; offset < dates.length; offset += weekdays.length) {
    rows.push(weekdays.map((_, columnIndex) => dates[offset + columnIndex] ?? null));
  }
  return rows;
}
