import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Page } from '@/components/page/Page';
import { pageStyles } from '@/components/page/page-styles';
import { TabHeader } from '@/components/page/TabHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useInsights } from '@/hooks/use-insights';
import { messages } from '@/i18n/messages';
import { hasEnoughReactions } from '@dockleaf/core/insights/insights';
import { getRecentRange, PERIOD_DAY_COUNTS } from '@dockleaf/core/time/date-range';
import { formatDateRange } from '@dockleaf/core/time/time-format';
import { InsightCardList } from './InsightCardList';
import { LockedInsightsView } from './LockedInsightsView';
import { NotEnoughEntriesView } from './NotEnoughEntriesView';

const PLACEHOLDER_HEIGHTS = [68, 50, 260, 240];
const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({
  value,
  label: messages.common.formatDayCount(value),
}));

export function InsightsScreen(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isEntitled = useIsEntitled();
  const { today } = useDeviceLocale();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const insightsQuery = useInsights(dayCount);
  const rangeText = formatDateRange(getRecentRange(dayCount, today));

  useScrollToTop(scrollViewRef);

  function renderInsights(): ReactNode {
    const { data: insights, isError } = insightsQuery;
    // After a failed reload, `insights` may omit the latest change.
    if (!insights || isError) {
      return <QueryFallback query={insightsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS} />;
    }
    if (hasEnoughReactions(insights)) return <InsightCardList insights={insights} />;
    return <NotEnoughEntriesView insights={insights} onChangePeriod={setDayCount} />;
  }

  return (
    <Page>
      <TabHeader
        overline={isEntitled ? rangeText : messages.insights.locked.overline}
        title={messages.common.insightsTab}
      />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[pageStyles.column, styles.content]}>
        {isEntitled ? (
          <>
            <SegmentedPicker
              label={messages.insights.period}
              options={PERIOD_OPTIONS}
              value={dayCount}
              onChange={setDayCount}
            />
            {renderInsights()}
          </>
        ) : (
          <LockedInsightsView />
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
