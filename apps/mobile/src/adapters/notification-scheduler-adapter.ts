import type { NotificationScheduler } from '@dockleaf/core/platform/notification-scheduler';

export const notificationSchedulerAdapter: NotificationScheduler = {};
