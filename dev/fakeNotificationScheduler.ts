import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@dockleaf/core/platform/clock';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '@dockleaf/core/platform/notification-scheduler';
import { getNextTriggerTime } from '@dockleaf/core/reminder/reminder-schedule';
import type { Timestamp } from '@dockleaf/core/time/timestamp';

export interface FakeNotification extends NotificationRequest {
  /** As on Android, an absolute instant that a time zone change does not move. */
  fireAt: Timestamp;
}

export interface FakeNotificationState {
  permission: NotificationPermission;
  /** The permission after the system prompt. A first refusal on Android leaves `requestable`. */
  promptResult: NotificationPermission;
  hasExactAlarmSetting: boolean;
  scheduled: FakeNotification[];
  displayed: FakeNotification[];
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  store: StoreApi<FakeNotificationState>;
  /** Displays each notification that is due by the clock, and schedules its next repetition. */
  fireDueNotifications(): void;
  dismissNotification(notificationId: string): void;
  /** Taps the displayed notification with `notificationId`, or by default the first one. */
  tapNotification(notificationId?: string): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    hasExactAlarmSetting: false,
    scheduled: [],
    displayed: [],
  }));
  const tapListeners = new Set<() => void>();
  let hasUndeliveredTap = false;

  function storeRequest(request: NotificationRequest): void {
    const fireAt = getNextTriggerTime(request.trigger, clock.getCurrentTime(), clock.getTimeZone());
    store.setState(({ scheduled }) => ({
      scheduled: [...omitNotification(scheduled, request.id), { ...request, fireAt }],
    }));
  }

  function displayNotification(notification: FakeNotification): void {
    store.setState(({ displayed }) => ({
      displayed: [...omitNotification(displayed, notification.id), notification],
    }));
  }

  function dismissNotification(notificationId: string): void {
    store.setState(({ displayed }) => ({ displayed: omitNotification(displayed, notificationId) }));
  }

  return {
    store,
    dismissNotification,
    fireDueNotifications() {
      const { scheduled, permission } = store.getState();
      for (const notification of scheduled) {
        if (notification.fireAt > clock.getCurrentTime()) continue;
        if (permission === 'granted') displayNotification(notification);
        storeRequest(notification);
      }
    },
    tapNotification(notificationId = store.getState().displayed[0]?.id) {
      if (notificationId === undefined) throw new Error('No notification is displayed');
      dismissNotification(notificationId);
      hasUndeliveredTap = tapListeners.size === 0;
      for (const listener of [...tapListeners]) listener();
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      if (permission === 'requestable') store.setState({ permission: promptResult });
      return store.getState().permission;
    },
    listScheduledNotifications: async () =>
      store.getState().scheduled.map(({ id, title }) => ({ id, title })),
    async scheduleNotification(request) {
      const { permission } = store.getState();
      if (permission !== 'granted') throw new Error(`Notification permission is "${permission}"`);
      storeRequest(request);
    },
    async cancelNotification(notificationId) {
      store.setState(({ scheduled }) => ({
        scheduled: omitNotification(scheduled, notificationId),
      }));
    },
    dismissDisplayedNotifications: async () => store.setState({ displayed: [] }),
    addTapListener(listener) {
      tapListeners.add(listener);
      if (hasUndeliveredTap) listener();
      hasUndeliveredTap = false;
      return () => tapListeners.delete(listener);
    },
    hasExactAlarmSetting: () => store.getState().hasExactAlarmSetting,
    async openExactAlarmSetting() {},
  };
}

function omitNotification(notifications: FakeNotification[], id: string): FakeNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}
