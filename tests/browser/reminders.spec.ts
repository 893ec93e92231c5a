import { expect } from '@playwright/test';
import { clickButton, relaunchAt } from '../support/preview-actions';
import { test } from '../support/preview-test';
import {
  addDailyReminder,
  fireDailyReminder,
  openReminders,
} from '../support/reminder-preview-actions';

test.beforeEach(async ({ page }) => {
  await openReminders(page);
  await addDailyReminder(page, 'Evening check-in');
});

test('a due reminder appears as a banner that opens the Editor above the Journal', async ({
  page,
}) => {
  await fireDailyReminder(page);

  await clickButton(page, 'Notification: Evening check-in');

  await expect(page).toHaveURL('/reaction/new');
  await clickButton(page, 'Cancel');
  await expect(page.getByText('No reactions logged yet')).toBeVisible();
});

test('a reminder fires after a restart', async ({ page }) => {
  await relaunchAt(page, '/');

  await fireDailyReminder(page);

  await expect(page.getByRole('button', { name: 'Notification: Evening check-in' })).toBeVisible();
});

test('the banner of a reminder can be dismissed', async ({ page }) => {
  await fireDailyReminder(page);

  await clickButton(page, 'Dismiss notification');

  await expect(page.getByRole('button', { name: /^Notification: / })).toBeHidden();
});
