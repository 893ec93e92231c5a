import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { messages } from '@/i18n/messages';
import type {
  NotificationPermission,
  NotificationScheduler,
  NotificationTrigger,
} from '@dockleaf/core/platform/notification-scheduler';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

// Shows a notification that fires in the foreground. Without sound, Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notificationSchedulerAdapter: NotificationScheduler = {
  async getPermission() {
    return resolvePermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    const ios = { allowAlert: true, allowSound: true, allowBadge: false };
    return resolvePermission(await Notifications.requestPermissionsAsync({ ios }));
  },

  async listScheduledNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
    }));
  },

  async scheduleNotification({ id, title, body, trigger }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: createTriggerInput(trigger),
    });
  },

  cancelNotification: (notificationId) =>
    Notifications.cancelScheduledNotificationAsync(notificationId),

  dismissDisplayedNotifications: () => Notifications.dismissAllNotificationsAsync(),

  addTapListener(listener) {
    let lastTapKey: string | undefined;

    // One tap can arrive as both the last response and an event. A repeating notification keeps
    // its identifier, so the delivery date distinguishes its taps.
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const tapKey = `${notification.request.identifier} ${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },

  hasExactAlarmSetting: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  openExactAlarmSetting: () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};

/** Does not override the user's settings for an existing channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: messages.reminders.title,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  const isGranted =
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  // Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
  if (!isGranted) return canAskAgain ? 'requestable' : 'denied';
  return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
}

function createTriggerInput({
  weekday,
  hour,
  minute,
}: NotificationTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  return weekday === null
    ? { type: DAILY, hour, minute, channelId: CHANNEL_ID }
    : { type: WEEKLY, weekday, hour, minute, channelId: CHANNEL_ID };
}
