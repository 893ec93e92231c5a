import { messages } from '@/i18n/messages';
import type { DailySeverity } from '@dockleaf/core/journal/daily-severity';
import { SEVERITY_LEVEL_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { formatCalendarDate } from '@dockleaf/core/time/time-format';

/** The spoken label of a day in the day strip and in the calendar. */
export function formatDayLabel({ date, worstSeverity }: DailySeverity): string {
  return messages.journal.formatDayLabel(
    formatCalendarDate(date, 'longWeekdayMonthDay'),
    worstSeverity && SEVERITY_LEVEL_LABELS[worstSeverity],
  );
}
