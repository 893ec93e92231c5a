import type { ReactionCriteria } from '@/db/repositories/reaction-criteria';
import {
  countReactions,
  selectReactions,
  selectWorstSeverities,
} from '@/db/repositories/reaction-read-repository';
import type { DailySeverity } from '@dockleaf/core/journal/daily-severity';
import { resolveDateSelection, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import type { JournalCursor, JournalPage } from '@dockleaf/core/journal/journal-page';
import { parseSearchTerms } from '@dockleaf/core/journal/search-text';
import { getCalendarDate, getDayStart, type CalendarDate } from '@dockleaf/core/time/calendar-date';
import {
  getMonthRange,
  getRangeInterval,
  listRangeDates,
  type DateRange,
} from '@dockleaf/core/time/date-range';
import type { ServiceContext } from './app-services';

export const JOURNAL_PAGE_SIZE = 30;

export interface JournalQuery {
  filters: JournalFilters;
  today: CalendarDate;
  timeZone: string;
}

/** Loads the page after `cursor` with at most two statements. */
export function loadJournalPage(
  { database }: ServiceContext,
  query: JournalQuery,
  cursor: JournalCursor | null,
): Promise<JournalPage> {
  const criteria = buildCriteria(query);
  return database.runExclusive(async (connection) => {
    const reactions = await selectReactions(connection, { ...criteria, cursor }, JOURNAL_PAGE_SIZE);
    const lastReaction = reactions[JOURNAL_PAGE_SIZE - 1];
    if (!lastReaction) return { reactions, nextCursor: null, remainingMonthCount: 0 };

    const nextCursor = { startedAt: lastReaction.startedAt, id: lastReaction.id };
    const remainderCriteria = buildMonthRemainderCriteria(criteria, nextCursor, query.timeZone);
    const remainingMonthCount = await countReactions(connection, remainderCriteria);
    return { reactions, nextCursor, remainingMonthCount };
  });
}

export async function loadDailySeverities(
  { database }: ServiceContext,
  range: DateRange,
  timeZone: string,
): Promise<DailySeverity[]> {
  const dates = listRangeDates(range);
  const intervals = dates.map((date) =>
    getRangeInterval({ startDate: date, endDate: date }, timeZone),
  );
  const severities = await database.runExclusive((connection) =>
    selectWorstSeverities(connection, intervals),
  );
  return dates.map((date, index) => ({ date, worstSeverity: severities[index] ?? null }));
}

function buildCriteria({ filters, today, timeZone }: JournalQuery): ReactionCriteria {
  const range = resolveDateSelection(filters.dates, today);
  return {
    interval: range && getRangeInterval(range, timeZone),
    triggerKinds: filters.triggerKinds,
    symptomKinds: filters.symptomKinds,
    triggerName: filters.triggerName,
    searchTerms: parseSearchTerms(filters.searchText),
  };
}

/** Narrows `criteria` to the reactions that follow `cursor` within its local month. */
function buildMonthRemainderCriteria(
  criteria: ReactionCriteria,
  cursor: JournalCursor,
  timeZone: string,
): ReactionCriteria {
  const monthRange = getMonthRange(getCalendarDate(cursor.startedAt, timeZone));
  const monthStart = getDayStart(monthRange.startDate, timeZone);
  const startAt = Math.max(monthStart, criteria.interval?.startAt ?? monthStart);
  return { ...criteria, cursor, interval: { startAt, endAt: cursor.startedAt + 1 } };
}
