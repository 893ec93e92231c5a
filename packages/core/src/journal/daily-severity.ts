import type { Severity } from '../reaction/reaction';
import type { CalendarDate } from '../time/calendar-date';

export interface DailySeverity {
  date: CalendarDate;
  /** Null for a date without reactions. */
  worstSeverity: Severity | null;
}
