import { expect } from '@playwright/test';
import { clickButton } from '../support/preview-actions';
import { test } from '../support/preview-test';
import { openReminders } from '../support/reminder-preview-actions';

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
