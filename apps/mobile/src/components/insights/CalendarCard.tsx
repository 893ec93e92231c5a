import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeverityMarker } from '@/components/reaction/SeverityMarker';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconAction } from '@/components/ui/IconAction';
import { WrapRow } from '@/components/ui/WrapRow';
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { MonthlySeverity } from '@dockleaf/core/insights/time-counts';
import { MAX_SEVERITY, SEVERITIES } from '@dockleaf/core/reaction/reaction';
import { SEVERITY_LEVEL_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { addCalendarDays, type CalendarDate } from '@dockleaf/core/time/calendar-date';
import { getMonthRange, type DateRange } from '@dockleaf/core/time/date-range';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';
import { CalendarGrid } from './CalendarGrid';

const text = messages.insights.calendar;

interface CalendarCardProps {
  /** Each month that overlaps this range can be shown, and is shown whole. */
  range: DateRange;
  months: MonthlySeverity[];
  onSelect: (date: CalendarDate) => void;
}

/** Shows the latest month that has reactions, until the user selects another. */
export function CalendarCard({ range, months, onSelect }: CalendarCardProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const latestMonth = months.findLast(({ reactionCount }) => reactionCount > 0);
  const visibleDate = selectedDate ?? latestMonth?.startDate ?? range.endDate;
  const monthRange = getMonthRange(visibleDate);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          style={styles.title}>
          {formatCalendarDate(visibleDate, 'longMonthYear')}
        </AppText>
        <IconAction
          plain
          icon="chevron-back"
          label={text.previousMonth}
          disabled={monthRange.startDate <= range.startDate}
          onPress={() => setSelectedDate(addCalendarDays(monthRange.startDate, -1))}
        />
        <IconAction
          plain
          icon="chevron-forward"
          label={text.nextMonth}
          disabled={monthRange.endDate >= range.endDate}
          onPress={() => setSelectedDate(addCalendarDays(monthRange.endDate, 1))}
        />
      </View>
      <CalendarGrid monthRange={monthRange} onSelect={onSelect} />
      <CalendarLegend />
    </Card>
  );
}

function CalendarLegend(): ReactNode {
  return (
    <WrapRow accessible style={styles.legend}>
      <AppText variant="caption" muted>
        {text.legend}
      </AppText>
      <WrapRow style={styles.scale}>
        <AppText variant="caption" muted>
          {SEVERITY_LEVEL_LABELS[1]}
        </AppText>
        {SEVERITIES.map((severity) => (
          <SeverityMarker key={severity} severity={severity} />
        ))}
        <AppText variant="caption" muted>
          {SEVERITY_LEVEL_LABELS[MAX_SEVERITY]}
        </AppText>
      </WrapRow>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
  legend: { justifyContent: 'space-between', rowGap: SPACING.xs },
  scale: { gap: SPACING.xs },
});
