import { formatCount } from '@dockleaf/core/text/count-format';
import { WEEKDAY_NAMES, type Weekday } from '@dockleaf/core/time/weekday';

export const commonMessages = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  settings: 'Settings',
  journalTab: 'Journal',
  insightsTab: 'Insights',
  openJournal: 'Go to Journal',
  openSettings: 'Open settings',
  shareError: 'The share sheet didn’t open. Please try again.',
  formatLengthError: (maxLength: number) => `Shorten this to ${maxLength} characters or fewer.`,
  formatDayCount: (count: number) => formatCount(count, 'day'),
  formatReactionCount: (count: number) => formatCount(count, 'reaction'),
  formatWeekdayInitial: (weekday: Weekday) => WEEKDAY_NAMES[weekday].charAt(0),
  timePicker: {
    title: 'Select time',
    steps: [
      { minutes: -60, text: '−1 h', spokenLabel: '1 hour earlier' },
      { minutes: -5, text: '−5 min', spokenLabel: '5 minutes earlier' },
      { minutes: 5, text: '+5 min', spokenLabel: '5 minutes later' },
      { minutes: 60, text: '+1 h', spokenLabel: '1 hour later' },
    ],
  },
  discardDialog: {
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  loadError: {
    title: 'This didn’t load',
    message: 'Your records haven’t been changed. Please try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone. Please try again.',
  },
  notFound: {
    title: 'Page not found',
    message: 'That link doesn’t lead anywhere in Dockleaf.',
  },
  startupErrors: {
    database_unavailable: {
      title: 'Your journal didn’t open',
      message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
    },
    database_too_new: {
      title: 'Update Dockleaf to continue',
      message: 'Your journal was saved by a newer version of the app. Nothing has been deleted.',
    },
  },
};
