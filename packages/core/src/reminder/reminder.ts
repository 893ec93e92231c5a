import type { Weekday } from '../time/weekday';

export const MAX_REMINDER_COUNT = 10;
export const MAX_REMINDER_LABEL_LENGTH = 60;

export interface Reminder {
  id: string;
  label: string;
  /** Local wall-clock time as `HH:mm`. */
  time: string;
  weekdays: Weekday[];
  enabled: boolean;
  notificationIds: string[];
}
