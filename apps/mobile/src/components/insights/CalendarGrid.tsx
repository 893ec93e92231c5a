import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useDailySeverities } from '@/hooks/use-journal';
import { messages } from '@/i18n/messages';
import { buildMonthGrid } from '@dockleaf/core/insights/month-grid';
import type { CalendarDate } from '@dockleaf/core/time/calendar-date';
import type { DateRange } from '@dockleaf/core/time/date-range';
import { listWeekdaysFrom } from '@dockleaf/core/time/weekday';
import { CalendarDay } from './CalendarDay';

interface CalendarGridProps {
  monthRange: DateRange;
  onSelect: (date: CalendarDate) => void;
}

export function CalendarGrid({ monthRange, onSelect }: CalendarGridProps): ReactNode {
  const { today, firstWeekday } = useDeviceLocale();
  const { data: days, isError, refetch } = useDailySeverities(monthRange);

  if (isError) {
    const retryAction = { label: messages.common.retry, onPress: () => void refetch() };
    return (
      <Notice tone="error" message={messages.insights.calendar.loadError} actions={[retryAction]} />
    );
  }

  const severitiesByDate = new Map(days?.map(({ date, worstSeverity }) => [date, worstSeverity]));
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {listWeekdaysFrom(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            muted
            centered
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
            style={styles.cell}>
            {messages.common.formatWeekdayInitial(weekday)}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(monthRange.startDate, firstWeekday).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((date, columnIndex) =>
            date ? (
              <CalendarDay
                key={date}
                date={date}
                isToday={date === today}
                isFuture={date > today}
                worstSeverity={severitiesByDate.get(date) ?? null}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.sm },
  // The padding leaves room for the `hitSlop` of a day, which cannot extend past its parent.
  row: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xxs },
  cell: { flex: 1 },
});
