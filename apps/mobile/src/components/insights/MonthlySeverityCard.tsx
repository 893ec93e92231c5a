import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { formatAverageSeverity } from '@dockleaf/core/insights/insight-format';
import type { MonthlySeverity } from '@dockleaf/core/insights/time-counts';
import { MAX_SEVERITY } from '@dockleaf/core/reaction/reaction';
import type { DecimalSeparator } from '@dockleaf/core/text/decimal';
import { parseCalendarDate, type CalendarDate } from '@dockleaf/core/time/calendar-date';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';
import { InsightCard } from './InsightCard';
import { SeverityBar } from './SeverityBar';

/** More months are drawn as rows, because their labels do not fit side by side at 320 points. */
const MAX_COLUMN_COUNT = 6;
const COLUMN_CHART_HEIGHT = 184;
const ROW_CHART_HEIGHT = 364;
const MAX_COLUMN_WIDTH = 56;
/** The largest fraction of a month's band that its bar fills. */
const MAX_BAR_RATIO = 0.72;
/** From the screen edge. The chart has its own padding, so it overlaps that of the card. */
const CHART_INSET = SPACING.xl;

const text = messages.insights.chart;

interface MonthlySeverityCardProps {
  months: MonthlySeverity[];
}

export function MonthlySeverityCard({ months }: MonthlySeverityCardProps): ReactNode {
  const palette = usePalette();
  const { decimalSeparator } = useDeviceLocale();
  const { width, fontScale } = useWindowDimensions();
  const chartWidth = Math.min(width, SIZE.maxContentWidth) - 2 * CHART_INSET;
  const isHorizontal = months.length > MAX_COLUMN_COUNT;
  const hasGap = months.some(({ averageSeverity }) => averageSeverity === null);
  const data = months.map(({ startDate, averageSeverity }) => ({
    label: isHorizontal ? formatMonthWithYear(startDate) : formatCalendarDate(startDate, 'month'),
    averageSeverity,
  }));
  const theme = {
    background: palette.surface,
    plotBackground: palette.surface,
    grid: palette.outlineVariant,
    mutedText: palette.onSurfaceVariant,
    typography: {
      fontFamily: TEXT_STYLES.caption.fontFamily,
      axisLabelSize: TEXT_STYLES.caption.fontSize * Math.min(fontScale, SINGLE_LINE_MAX_FONT_SCALE),
    },
  };

  return (
    <InsightCard title={text.title} footnote={hasGap ? text.gapFootnote : text.footnote}>
      <View style={styles.chart}>
        <BarChart
          data={data}
          xKey="label"
          yKey="averageSeverity"
          yDomain={[0, MAX_SEVERITY]}
          yTickCount={MAX_SEVERITY + 1}
          labelStrategy="show"
          orientation={isHorizontal ? 'horizontal' : 'vertical'}
          barWidthRatio={Math.min(MAX_BAR_RATIO, (MAX_COLUMN_WIDTH * months.length) / chartWidth)}
          width={chartWidth}
          height={isHorizontal ? ROW_CHART_HEIGHT : COLUMN_CHART_HEIGHT}
          theme={theme}
          accessibilityLabel={months
            .map((month) => describeMonth(month, decimalSeparator))
            .join('. ')}
          renderBar={({ bar }) => (
            <SeverityBar
              bar={bar}
              isHorizontal={isHorizontal}
              fontSize={theme.typography.axisLabelSize}
            />
          )}
        />
      </View>
    </InsightCard>
  );
}

function formatMonthWithYear(date: CalendarDate): string {
  return `${formatCalendarDate(date, 'month')} ${parseCalendarDate(date).year}`;
}

function describeMonth(month: MonthlySeverity, decimalSeparator: DecimalSeparator): string {
  const monthName = formatCalendarDate(month.startDate, 'longMonthYear');
  if (month.averageSeverity === null) return text.formatSpokenGap(monthName);
  const average = formatAverageSeverity(month.averageSeverity, decimalSeparator);
  return text.formatSpokenMonth(monthName, average, month.reactionCount);
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
