import { MAX_REMINDER_COUNT, MAX_REMINDER_LABEL_LENGTH } from '@dockleaf/core/reminder/reminder';

const DEFAULT_LABEL = 'Anything to log today?';
const LIMIT_MESSAGE = `You can have up to ${MAX_REMINDER_COUNT} reminders. Delete one to add another.`;

export const remindersMessages = {
  title: 'Reminders',
  formatEnabledCount: (count: number) => (count === 0 ? 'Off' : `${count} on`),
  formatLabel: (label: string) => label || DEFAULT_LABEL,
  notificationBody: 'Tap to add an entry.',
  add: 'Add reminder',
  limit: LIMIT_MESSAGE,
  empty: {
    title: 'No reminders yet',
    message: 'Get a nudge to log reactions while the details are still fresh.',
  },
  everyDay: 'Every day',
  noWeekdays: 'No days chosen',
  tomorrow: 'Tomorrow',
  formatNextStatus: (date: string, time: string) => `Next: ${date}, ${time}`,
  disabledStatus: 'Turned off',
  blockedStatus: 'Paused until notifications are allowed',
  toggleErrors: {
    permission_denied: 'Allow notifications in your phone’s settings to turn this on.',
    unexpected: 'This reminder wasn’t changed. Please try again.',
  },
  permissionNotice: {
    title: 'Notifications are turned off',
    message: 'Reminders can’t reach you until you allow them.',
  },
  lapsedNotice:
    'Your reminders keep running. Changing them needs a subscription, but you can silence them in your phone’s settings.',
  settingErrors: {
    unexpected: 'That didn’t open. Look for Dockleaf in your phone’s Settings app.',
  },
  scheduleNotice: {
    title: 'Notifications weren’t updated',
    message: 'Your changes are saved, but reminders may not arrive as shown here.',
  },
  exactAlarm: {
    title: 'Get reminders on time',
    subtitle:
      'Android can delay them by up to an hour unless Dockleaf is allowed under “Alarms & reminders”.',
  },
  rescheduleErrors: { unexpected: 'Your reminders weren’t rescheduled. Please try again.' },
  newTitle: 'New reminder',
  editTitle: 'Edit reminder',
  locked: {
    title: 'Subscribe to set reminders',
    message: 'Adding and changing reminders needs a subscription. Any that are on keep running.',
  },
  missing: {
    title: 'This reminder no longer exists',
    message: 'It may have been deleted. Your other reminders are unchanged.',
  },
  formatTimeLabel: (time: string) => `Time: ${time}`,
  changeTime: 'Change time',
  weekdays: 'Repeat on',
  notification: 'Notification',
  labelInput: 'Label (optional)',
  preview: 'Preview',
  previewHint: 'The label can appear on your lock screen. Nothing from your journal does.',
  fieldErrors: {
    label_too_long: `Use ${MAX_REMINDER_LABEL_LENGTH} characters or fewer.`,
    weekdays_required: 'Choose at least one day.',
  },
  saveErrors: {
    input_invalid: 'Something in this reminder isn’t valid. Check it and save again.',
    limit_reached: LIMIT_MESSAGE,
    unexpected: 'This reminder wasn’t saved. It’s still here, so you can try again.',
  },
  deleteDialog: {
    title: 'Delete this reminder?',
    message: 'Its notifications will stop. Your journal isn’t affected.',
    confirmLabel: 'Delete reminder',
  },
  deleteErrors: { unexpected: 'This reminder wasn’t deleted. Please try again.' },
};
