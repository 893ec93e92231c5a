import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationSchedulerAdapter as adapter } from './notification-scheduler-adapter';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notificationsMock = jest.mocked(Notifications);
const [foregroundHandler] = notificationsMock.setNotificationHandler.mock.calls[0]!;
const nativeError = new Error('Native failure');
const request = {
  id: 'reminder',
  title: 'Morning check',
  body: 'Tap to add an entry.',
  trigger: { weekday: null, hour: 8, minute: 5 },
};

function setPlatform(name: 'ios' | 'android', version = 34) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setPermissionResponse(response: object) {
  const permissions = response as Notifications.NotificationPermissionsStatus;
  notificationsMock.getPermissionsAsync.mockResolvedValue(permissions);
  notificationsMock.requestPermissionsAsync.mockResolvedValue(permissions);
}

function buildResponse(date: number) {
  return {
    notification: { date, request: { identifier: 'reminder' } },
  } as Notifications.NotificationResponse;
}

function emitResponse(date: number) {
  const [listener] = notificationsMock.addNotificationResponseReceivedListener.mock.lastCall!;
  listener(buildResponse(date));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
    [{ status: 'denied', canAskAgain: true }, 'requestable'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
    [
      { status: 'undetermined', ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } },
      'granted',
    ],
  ])('maps %j to %s', async (response, expected) => {
    setPermissionResponse(response);

    expect(await adapter.getPermission()).toBe(expected);
  });

  it('is denied when the user has blocked the Android channel', async () => {
    setPlatform('android');
    setPermissionResponse({ status: 'granted' });
    notificationsMock.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await adapter.getPermission()).toBe('denied');
  });

  it('requests alerts and sound, without a badge', async () => {
    setPermissionResponse({ status: 'granted' });

    expect(await adapter.requestPermission()).toBe('granted');
    expect(notificationsMock.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  });

  it('is not requested on Android until the channel exists', async () => {
    setPlatform('android');
    notificationsMock.setNotificationChannelAsync.mockRejectedValue(nativeError);

    await expect(adapter.requestPermission()).rejects.toBe(nativeError);
    expect(notificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  it.each([
    [null, { type: 'daily' }],
    [2, { type: 'weekly', weekday: 2 }],
  ] as const)('passes weekday %s as the trigger %j', async (weekday, expectedTrigger) => {
    await adapter.scheduleNotification({ ...request, trigger: { ...request.trigger, weekday } });

    expect(notificationsMock.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: 'Morning check', body: 'Tap to add an entry.', sound: true },
      trigger: { ...expectedTrigger, hour: 8, minute: 5, channelId: 'reminders' },
    });
  });

  it.each([
    [
      'android',
      [['reminders', { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH }]],
    ],
    ['ios', []],
  ] as const)('on %s, creates the channels %j', async (platformName, expectedCalls) => {
    setPlatform(platformName);

    await adapter.scheduleNotification(request);

    expect(notificationsMock.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  it('rejects when the system refuses a request', async () => {
    notificationsMock.scheduleNotificationAsync.mockRejectedValue(nativeError);

    await expect(adapter.scheduleNotification(request)).rejects.toBe(nativeError);
  });

  it('lists the ID and title of each scheduled notification', async () => {
    notificationsMock.getAllScheduledNotificationsAsync.mockResolvedValue([
      {
        identifier: 'reminder',
        content: { title: 'Morning check' },
      } as Notifications.NotificationRequest,
    ]);

    expect(await adapter.listScheduledNotifications()).toEqual([
      { id: 'reminder', title: 'Morning check' },
    ]);
  });

  it('cancels by ID', async () => {
    await adapter.cancelNotification('reminder');

    expect(notificationsMock.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
  });
});

describe('display', () => {
  it('shows a banner with sound in the foreground', async () => {
    expect(await foregroundHandler!.handleNotification(buildResponse(1).notification)).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it('dismisses every displayed notification', async () => {
    await adapter.dismissDisplayedNotifications();

    expect(notificationsMock.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  const listener = jest.fn();

  it('reports the tap that launched the app, and clears it', () => {
    notificationsMock.getLastNotificationResponse.mockReturnValue(buildResponse(1));

    adapter.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(notificationsMock.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap once when it is both the last response and an event', () => {
    notificationsMock.getLastNotificationResponse.mockReturnValue(buildResponse(1));
    adapter.addTapListener(listener);

    emitResponse(1);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap on each delivery of a repeating notification', () => {
    adapter.addTapListener(listener);

    emitResponse(1);
    emitResponse(2);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('removes its subscription', () => {
    const subscription = { remove: jest.fn() };
    notificationsMock.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    const removeListener = adapter.addTapListener(listener);

    removeListener();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('the exact alarm setting', () => {
  it.each([
    ['android', 31, true],
    ['android', 30, false],
    ['ios', 31, false],
  ] as const)('on %s %i, exists: %s', (platformName, version, expected) => {
    setPlatform(platformName, version);

    expect(adapter.hasExactAlarmSetting()).toBe(expected);
  });

  it('opens through an Android intent', async () => {
    await adapter.openExactAlarmSetting();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });
});
