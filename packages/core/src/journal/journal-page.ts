import type { Reaction } from '../reaction/reaction';
import { createCalendarDate, type CalendarDate } from '../time/calendar-date';
import { getZonedTime } from '../time/zoned-time';

/** The sort key of the last reaction on a page. */
export type JournalCursor = Pick<Reaction, 'startedAt' | 'id'>;

export interface JournalPage {
  reactions: Reaction[];
  nextCursor: JournalCursor | null;
  /** The number of matches on later pages that share the month of this page's last reaction. */
  remainingMonthCount: number;
}

export interface JournalMonth {
  startDate: CalendarDate;
  reactions: Reaction[];
  /** Includes the reactions of this month that are not loaded yet. */
  totalCount: number;
}

export function groupPagesByMonth(pages: JournalPage[], timeZone: string): JournalMonth[] {
  const months: JournalMonth[] = [];
  let currentMonth: JournalMonth | undefined;
  for (const reaction of pages.flatMap((page) => page.reactions)) {
    const { year, month } = getZonedTime(reaction.startedAt, timeZone);
    const startDate = createCalendarDate({ year, month, day: 1 });
    if (currentMonth?.startDate !== startDate) {
      currentMonth = { startDate, reactions: [], totalCount: 0 };
      months.push(currentMonth);
    }
    currentMonth.reactions.push(reaction);
    currentMonth.totalCount += 1;
  }
  if (currentMonth) currentMonth.totalCount += pages.at(-1)?.remainingMonthCount ?? 0;
  return months;
}
