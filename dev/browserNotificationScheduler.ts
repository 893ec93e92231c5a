import type { Clock } from '@dockleaf/core/platform/clock';
import type { NotificationPermission } from '@dockleaf/core/platform/notification-scheduler';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotificationScheduler';
import { persistStore } from './persistStore';

const POLL_INTERVAL_MS = 1_000;

/** The state survives a reload. Without `permission`, a fresh install grants the first request. */
export function createBrowserNotificationScheduler(
  clock: Clock,
  permission: NotificationPermission | undefined,
): FakeNotificationScheduler {
  const scheduler = createFakeNotificationScheduler(clock);
  scheduler.store.setState({ permission: 'requestable' });
  persistStore(scheduler.store, 'fakeNotifications');
  scheduler.store.setState({ hasExactAlarmSetting: navigator.userAgent.includes('Android') });
  if (permission) scheduler.store.setState({ permission });
  setInterval(() => scheduler.fireDueNotifications(), POLL_INTERVAL_MS);
  return scheduler;
}
