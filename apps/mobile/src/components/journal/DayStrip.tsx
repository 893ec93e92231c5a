import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useDailySeverities } from '@/hooks/use-journal';
import { useJournalFilters } from '@/hooks/use-journal-filters';
import { useServices } from '@/hooks/use-services';
import { resolveDateSelection } from '@dockleaf/core/journal/journal-filters';
import type { CalendarDate } from '@dockleaf/core/time/calendar-date';
import { getRecentRange, listRangeDates } from '@dockleaf/core/time/date-range';
import { DayButton } from './DayButton';

const DAY_COUNT = 7;

export function DayStrip(): ReactNode {
  const { haptics } = useServices();
  const { today } = useDeviceLocale();
  const { filters, updateFilters } = useJournalFilters();
  const range = getRecentRange(DAY_COUNT, today);
  const dailySeverities = useDailySeverities(range).data;
  const filterRange = resolveDateSelection(filters.dates, today);

  function isDateSelected(date: CalendarDate): boolean {
    return filterRange?.startDate === date && filterRange.endDate === date;
  }

  function toggleDate(date: CalendarDate): void {
    haptics.signalSelection();
    updateFilters({
      dates: isDateSelected(date)
        ? { type: 'all' }
        : { type: 'custom', range: { startDate: date, endDate: date } },
    });
  }

  return (
    <View style={styles.strip}>
      {listRangeDates(range).map((date, index) => (
        <DayButton
          key={date}
          date={date}
          isToday={date === today}
          worstSeverity={dailySeverities?.[index]?.worstSeverity ?? null}
          selected={isDateSelected(date)}
          onPress={() => toggleDate(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACING.xs },
});
