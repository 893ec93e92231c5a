import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import type { JournalMonth } from '@dockleaf/core/journal/journal-page';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';

interface MonthHeaderProps {
  month: JournalMonth;
}

export function MonthHeader({ month }: MonthHeaderProps): ReactNode {
  return (
    <WrapRow style={styles.row}>
      <AppText role="heading" variant="sectionLabel" muted>
        {formatCalendarDate(month.startDate, 'longMonthYear')}
      </AppText>
      <AppText variant="secondary" muted>
        {messages.common.formatReactionCount(month.totalCount)}
      </AppText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
