import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FloatingButton } from '@/components/page/FloatingButton';
import { Page } from '@/components/page/Page';
import { pageStyles } from '@/components/page/page-styles';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusView } from '@/components/ui/StatusView';
import { useJournalMonths } from '@/hooks/use-journal';
import { useJournalFilters } from '@/hooks/use-journal-filters';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { hasActiveFilter } from '@dockleaf/core/journal/journal-filters';
import { DraftPrompt } from './DraftPrompt';
import { JournalHeader } from './JournalHeader';
import { JournalList } from './JournalList';

export function JournalScreen(): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const { filters } = useJournalFilters();
  const monthsQuery = useJournalMonths(filters);
  const isJournalEmpty =
    monthsQuery.data?.length === 0 && !monthsQuery.isPlaceholderData && !hasActiveFilter(filters);

  function openEditor(): void {
    requireSubscription(() => router.navigate('/reaction/new'));
  }

  return (
    <Page>
      <JournalHeader isSearchable={!isJournalEmpty} />
      {isJournalEmpty ? (
        <ScrollView contentContainerStyle={[pageStyles.column, styles.emptyContent]}>
          <DraftPrompt />
          <StatusView icon="book-outline" badges={['pollen', 'rash']} {...messages.journal.empty}>
            <ActionButton icon="add" label={messages.journal.add} onPress={openEditor} />
          </StatusView>
        </ScrollView>
      ) : (
        <>
          <JournalList monthsQuery={monthsQuery} />
          <FloatingButton aboveTabBar label={messages.journal.add} onPress={openEditor} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
