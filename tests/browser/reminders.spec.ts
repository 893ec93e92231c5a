import { expect } from '@playwright/test';
import { clickButton, relaunchAt } from '../support/preview-actions';
import { test } from '../support/preview-test';
import {
  addDailyReminder,
  fireDailyReminder,
  openReminders,
} from '../support/reminder-preview-actions';

test('a due reminder appears as a banner that opens the Editor above the Journal', async ({
  page,
}) => {
  await openReminders(page);
  await addDailyReminder(page, 'Evening check-in');
  await fireDailyReminder(page);

  await clickButton(page, 'Notification: Evening check-in');

  await expect(page).toHaveURL('/reaction/new');
  await clickButton(page, 'Cancel');
  await expect(page.getByText('No reactions logged yet')).toBeVisible();
});

test('a reminder fires after a restart, and its banner can be dismissed', async ({ page }) => {
  await openReminders(page);
  await addDailyReminder(page, 'Evening check-in');
  await relaunchAt(page, '/');
  await fireDailyReminder(page);

  await clickButton(page, 'Dismiss notification');

  await expect(page.getByText('Evening check-in')).toBeHidden();
});

test('the dev menu leaves the app its full width', async ({ page, viewport }) => {
  await page.goto('/');

  const bounds = await page.getByRole('button', { name: 'I understand' }).boundingBox();

  expect(bounds!.x + bounds!.width / 2).toBeCloseTo(viewport!.width / 2, 0);
});

test('the dev menu grants the permission that the launch URL denied', async ({ page }) => {
  await openReminders(page, { notificationPermission: 'denied' });
  await page.goto('/settings/reminders');
  await expect(page.getByText('Notifications are turned off')).toBeVisible();

  await clickButton(page, /^Dev menu/);
  await clickButton(page, 'granted');

  await expect(page.getByText('Notifications are turned off')).toBeHidden();
});
