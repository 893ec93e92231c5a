import type { WallClockTime } from '../time/wall-clock-time';
import type { Weekday } from '../time/weekday';

/** The system prompt can grant `requestable`. Only the system settings can grant `denied`. */
export const NOTIFICATION_PERMISSIONS = ['requestable', 'granted', 'denied'] as const;

export type NotificationPermission = (typeof NOTIFICATION_PERMISSIONS)[number];

/** Repeats at a local time on `weekday`, or on every day when `weekday` is null. */
export interface NotificationTrigger extends WallClockTime {
  weekday: Weekday | null;
}

export interface NotificationSummary {
  id: string;
  title: string;
}

export interface NotificationRequest extends NotificationSummary {
  body: string;
  trigger: NotificationTrigger;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /** On Android, the list also has notifications whose alarms a force stop has removed. */
  listScheduledNotifications(): Promise<NotificationSummary[]>;
  /** Replaces the scheduled notification that has the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  dismissDisplayedNotifications(): Promise<void>;
  /**
   * Calls `listener` once for each tap, including a tap that preceded the call, such as the one
   * that launched the app. Returns a function that removes `listener`.
   */
  addTapListener(listener: () => void): () => void;
  /** True on Android 12 and later, where notifications are late unless this setting is on. */
  hasExactAlarmSetting(): boolean;
  openExactAlarmSetting(): Promise<void>;
}
