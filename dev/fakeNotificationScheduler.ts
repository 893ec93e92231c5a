import type { Clock } from '@dockleaf/core/platform/clock';
import type { NotificationScheduler } from '@dockleaf/core/platform/notification-scheduler';

export function createFakeNotificationScheduler(clock: Clock): NotificationScheduler {
  return {};
}
