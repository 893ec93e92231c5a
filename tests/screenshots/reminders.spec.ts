import { devices } from '@playwright/test';
import { MAX_REMINDER_COUNT } from '@dockleaf/core/reminder/reminder';
import { WEEKDAY_NAMES } from '@dockleaf/core/time/weekday';
import { clickButton, fillInput, openJournal, relaunchAt } from '../support/preview-actions';
import { injectDatabaseFault } from '../support/preview-faults';
import { test } from '../support/preview-test';
import {
  addDailyReminder,
  fireDailyReminder,
  openReminders,
  saveReminderForm,
  toggleWeekdays,
} from '../support/reminder-preview-actions';

const LONGEST_LABEL = 'Supercalifragilistic'.repeat(3);

test('adding, editing and receiving reminders', async ({ page, captureScreen }) => {
  await openReminders(page);
  await page.getByText('No reminders yet').waitFor();
  await captureScreen('reminders-empty');

  await clickButton(page, 'Add reminder');
  await captureScreen('reminder-new');

  await clickButton(page, /^Time: /);
  await clickButton(page, 'AM');
  await captureScreen('reminder-time-picker');

  await clickButton(page, 'Done');
  await toggleWeekdays(page, ['Saturday', 'Sunday']);
  await saveReminderForm(page, 'Morning check');
  await addDailyReminder(page, '');
  await captureScreen('reminders');

  await clickButton(page, /^Morning check/);
  await captureScreen('reminder-edit', { fullHeight: true });

  await clickButton(page, 'Delete');
  await captureScreen('reminder-delete-dialog');

  await relaunchAt(page, '/');
  await fireDailyReminder(page);
  await page.getByText('No reactions logged yet').waitFor();
  await captureScreen('reminder-banner');
});

test('permission denied', async ({ page, captureScreen }) => {
  await openReminders(page, { notificationPermission: 'denied' });
  await addDailyReminder(page, 'Evening check-in');
  await page.getByText('Notifications are turned off').waitFor();
  await captureScreen('reminders-permission-denied');
});

test('form errors', async ({ page, captureScreen }) => {
  await openReminders(page);
  await clickButton(page, 'Add reminder');
  await toggleWeekdays(page, Object.values(WEEKDAY_NAMES));
  await fillInput(page, 'Label (optional)', `${LONGEST_LABEL}!`);
  await clickButton(page, 'Save');
  await captureScreen('reminder-errors', { fullHeight: true });
});

test('a failed save', async ({ page, captureScreen }) => {
  await openReminders(page);
  await clickButton(page, 'Add reminder');
  await fillInput(page, 'Label (optional)', 'Evening check-in');
  await injectDatabaseFault(page, 'reject');
  await clickButton(page, 'Save');
  await page.getByText(/^This reminder wasn’t saved/).waitFor();
  await captureScreen('reminder-save-error');
});

test('failed scheduling', async ({ page, captureScreen }) => {
  await openReminders(page, { notificationPermission: 'granted' });
  await clickButton(page, 'Add reminder');
  // The preview's scheduler writes each notification to local storage.
  await page.evaluate(() => Reflect.deleteProperty(Storage.prototype, 'setItem'));
  await saveReminderForm(page, 'Evening check-in');
  await page.getByText('Notifications weren’t updated').waitFor();
  await captureScreen('reminders-schedule-error');
});

test('an unknown ID', async ({ page, captureScreen }) => {
  await openJournal(page);
  await relaunchAt(page, '/settings/reminders/unknown');
  await page.getByText('This reminder no longer exists').waitFor();
  await captureScreen('reminder-not-found');
});

test('the limit and long text', async ({ page, captureScreen }) => {
  await openReminders(page);
  for (let index = 0; index < MAX_REMINDER_COUNT; index += 1) {
    await addDailyReminder(page, LONGEST_LABEL);
  }
  await captureScreen('reminders-limit');
});

test('a lapsed subscriber', async ({ page, captureScreen }) => {
  await openReminders(page);
  await addDailyReminder(page, 'Evening check-in');
  await relaunchAt(page, '/settings/reminders', { billingState: 'lapsed' });
  await page.getByText(/^Your reminders keep running/).waitFor();
  await captureScreen('reminders-lapsed');

  await relaunchAt(page, '/settings/reminders/new');
  await clickButton(page, 'Close');
  await captureScreen('reminder-locked');
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('the exact alarm link', async ({ page, captureScreen }) => {
    await openReminders(page);
    await addDailyReminder(page, 'Evening check-in');
    await captureScreen('reminders-exact-alarm', { fullHeight: true });
  });
});
