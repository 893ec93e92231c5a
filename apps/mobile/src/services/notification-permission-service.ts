import type { NotificationPermission } from '@dockleaf/core/platform/notification-scheduler';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';

export const NOTIFICATION_TIMEOUT_MS = 5_000;

export function applyNotificationTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  return applyTimeout(promise, NOTIFICATION_TIMEOUT_MS);
}

export function loadNotificationPermission({
  notifications,
}: ServiceContext): Promise<NotificationPermission> {
  return applyNotificationTimeout(notifications.getPermission());
}

/** Resolves to whether notifications are allowed, after showing the system prompt if possible. */
export async function obtainNotificationPermission(context: ServiceContext): Promise<boolean> {
  const permission = await loadNotificationPermission(context);
  if (permission !== 'requestable') return permission === 'granted';
  // The prompt has no timeout, because it waits for the user.
  return (await context.notifications.requestPermission()) === 'granted';
}
