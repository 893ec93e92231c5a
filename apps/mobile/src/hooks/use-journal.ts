import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { loadLatestDraft } from '@/services/draft-service';
import { loadDailySeverities, loadJournalPage } from '@/services/journal-service';
import type { DailySeverity } from '@dockleaf/core/journal/daily-severity';
import type { JournalFilters } from '@dockleaf/core/journal/journal-filters';
import {
  groupPagesByMonth,
  type JournalCursor,
  type JournalMonth,
  type JournalPage,
} from '@dockleaf/core/journal/journal-page';
import type { ReactionDraft } from '@dockleaf/core/reaction/reaction-form';
import type { DateRange } from '@dockleaf/core/time/date-range';
import { useDeviceLocale } from './use-device-locale';
import { useServices } from './use-services';

export function useJournalMonths(filters: JournalFilters): UseInfiniteQueryResult<JournalMonth[]> {
  const context = useServices();
  const { today, timeZone } = useDeviceLocale();
  const journalQuery = { filters, today, timeZone };
  return useInfiniteQuery({
    queryKey: ['journal', journalQuery],
    queryFn: ({ pageParam }) => loadJournalPage(context, journalQuery, pageParam),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: useCallback(
      ({ pages }: InfiniteData<JournalPage, JournalCursor | null>) =>
        groupPagesByMonth(pages, timeZone),
      [timeZone],
    ),
  });
}

export function useDailySeverities(range: DateRange): UseQueryResult<DailySeverity[]> {
  const context = useServices();
  const { timeZone } = useDeviceLocale();
  return useQuery({
    queryKey: ['dailySeverities', range, timeZone],
    queryFn: () => loadDailySeverities(context, range, timeZone),
  });
}

export function useLatestDraft(): UseQueryResult<ReactionDraft | null> {
  const context = useServices();
  // The Editor stores drafts without reloading queries, so this one reloads on focus.
  const enabled = useIsFocused();
  return useQuery({ queryKey: ['latestDraft'], queryFn: () => loadLatestDraft(context), enabled });
}
