const DEFAULT_LABEL = 'Anything to log today?';

export const remindersMessages = {
  title: 'Reminders',
  formatLabel: (label: string) => label || DEFAULT_LABEL,
  notificationBody: 'Tap to add an entry.',
};
