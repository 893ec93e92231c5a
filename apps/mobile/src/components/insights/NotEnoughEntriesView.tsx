import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { PeriodInsights } from '@/services/insights-service';
import { MIN_CHART_REACTION_COUNT } from '@dockleaf/core/insights/insights';
import { PERIOD_DAY_COUNTS } from '@dockleaf/core/time/date-range';

interface NotEnoughEntriesViewProps {
  insights: PeriodInsights;
  onChangePeriod: (dayCount: number) => void;
}

export function NotEnoughEntriesView({
  insights: { summary, dayCount },
  onChangePeriod,
}: NotEnoughEntriesViewProps): ReactNode {
  const text = messages.insights.notEnoughEntries;
  const missingCount = MIN_CHART_REACTION_COUNT - summary.reactionCount;
  const longerDayCount = PERIOD_DAY_COUNTS.find((candidate) => candidate > dayCount);
  return (
    <StatusView
      icon="stats-chart-outline"
      badges={['pollen', 'rash']}
      title={text.title}
      message={text.formatMessage(summary.reactionCount, missingCount, dayCount)}>
      <View style={styles.actions}>
        <ActionButton
          icon="add"
          label={text.add}
          onPress={() => router.navigate('/reaction/new')}
        />
        {longerDayCount && (
          <ActionButton
            variant="text"
            label={text.formatShowPeriod(longerDayCount)}
            onPress={() => onChangePeriod(longerDayCount)}
          />
        )}
      </View>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
