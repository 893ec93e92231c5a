import { devices } from '@playwright/test';
import { MAX_REMINDER_COUNT } from '@dockleaf/core/reminder/reminder';
import { WEEKDAY_NAMES } from '@dockleaf/core/time/weekday';
import { clickButton, fillInput, relaunchAt } from '../support/preview-actions';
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
  await captureScreen('reminders-permission-denied');
});

test('form errors', async ({ page, captureScreen }) => {
  await openReminders(page);
  await clickButton(page, 'Add reminder');
  await toggleWeekdays(page, Object.values(WEEKDAY_NAMES));
  await fillInput(page, 'Label (optional)', `${LONGEST_LABEL}!`);
  await clickButton(page, 'Save');
  await captureScreen('reminder-errors', { fullHeight: true });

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
  await page.goto('/settings/reminders?devMenu=hidden&billingState=lapsed');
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
