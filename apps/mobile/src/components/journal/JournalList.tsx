import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/page/FloatingButton';
import { pageStyles } from '@/components/page/page-styles';
import { ActionButton } from '@/components/ui/ActionButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/constants/layout';
import { useJournalFilters } from '@/hooks/use-journal-filters';
import { messages } from '@/i18n/messages';
import { hasActiveFilter } from '@dockleaf/core/journal/journal-filters';
import type { JournalMonth } from '@dockleaf/core/journal/journal-page';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { DayStrip } from './DayStrip';
import { DraftPrompt } from './DraftPrompt';
import { FilterBar } from './FilterBar';
import { MonthHeader } from './MonthHeader';
import { ReactionCard } from './ReactionCard';

const PLACEHOLDER_HEIGHTS = [104, 104, 104];
/** In viewport heights: the visible one, and three above and below it. */
const LIST_WINDOW_SIZE = 7;

type JournalItem = JournalMonth | Reaction;

interface JournalListProps {
  monthsQuery: UseInfiniteQueryResult<JournalMonth[]>;
}

export function JournalList({ monthsQuery }: JournalListProps): ReactNode {
  const listRef = useRef<FlatList<JournalItem>>(null);
  const { filters, clearFilters } = useJournalFilters();
  const { data: months, isSuccess, hasNextPage } = monthsQuery;
  const items = useMemo(() => months?.flatMap((month) => [month, ...month.reactions]), [months]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  async function loadNextPage(): Promise<void> {
    // `fetchNextPage` would cancel a running reload and keep its outdated pages.
    if (monthsQuery.isRefetching) await monthsQuery.refetch({ cancelRefetch: false });
    if (hasNextPage && isSuccess) await monthsQuery.fetchNextPage({ cancelRefetch: false });
  }

  const header = (
    <View style={styles.header}>
      <DraftPrompt />
      <DayStrip />
      <FilterBar />
      {!hasActiveFilter(filters) && <BackupPrompt />}
    </View>
  );
  const noMatchesView = (
    <StatusView icon="search-outline" {...messages.journal.noMatches}>
      <ActionButton variant="tonal" label={messages.journal.clearFilters} onPress={clearFilters} />
    </StatusView>
  );
  const fallback = <QueryFallback query={monthsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />;

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      ListEmptyComponent={isSuccess ? noMatchesView : null}
      ListFooterComponent={!isSuccess || hasNextPage ? fallback : null}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[pageStyles.column, styles.content]}
    />
  );
}

function renderItem({ item }: { item: JournalItem }): ReactElement {
  return 'id' in item ? <ReactionCard reaction={item} /> : <MonthHeader month={item} />;
}

function getItemKey(item: JournalItem): string {
  return 'id' in item ? item.id : item.startDate;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
