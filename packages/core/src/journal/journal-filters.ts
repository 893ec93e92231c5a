import type { SymptomKind, TriggerKind } from '../reaction/reaction';
import type { TriggerName } from '../reaction/trigger-names';
import type { CalendarDate } from '../time/calendar-date';
import { getRecentRange, type DateRange } from '../time/date-range';

/** A `recent` selection moves with the current date. A `custom` one is fixed. */
export type DateSelection =
  { type: 'all' } | { type: 'recent'; dayCount: number } | { type: 'custom'; range: DateRange };

/** A reaction must pass every filter. Within one list of kinds, any kind matches. */
export interface JournalFilters {
  dates: DateSelection;
  triggerKinds: TriggerKind[];
  symptomKinds: SymptomKind[];
  triggerName: TriggerName | null;
  searchText: string;
}

export const EMPTY_FILTERS: JournalFilters = {
  dates: { type: 'all' },
  triggerKinds: [],
  symptomKinds: [],
  triggerName: null,
  searchText: '',
};

export function hasActiveFilter(filters: JournalFilters): boolean {
  return (
    filters.dates.type !== 'all' ||
    filters.triggerKinds.length > 0 ||
    filters.symptomKinds.length > 0 ||
    filters.triggerName !== null ||
    filters.searchText.trim() !== ''
  );
}

/** Returns null when `selection` covers all dates. */
export function resolveDateSelection(
  selection: DateSelection,
  today: CalendarDate,
): DateRange | null {
  switch (selection.type) {
    case 'all':
      return null;
    case 'recent':
      return getRecentRange(selection.dayCount, today);
    case 'custom':
      return selection.range;
  }
}
