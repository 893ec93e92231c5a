import { expect, type Page } from '@playwright/test';
import { parseLocalTime, TEST_DATE } from './fixtures';
import {
  clickButton,
  clickControl,
  fillInput,
  openJournal,
  relaunchAt,
  type PreviewParameters,
} from './preview-actions';

export async function openReminders(page: Page, parameters?: PreviewParameters) {
  await openJournal(page, parameters);
  await relaunchAt(page, '/settings/reminders');
}

export async function toggleWeekdays(page: Page, weekdayNames: string[]) {
  for (const name of weekdayNames) await clickControl(page.getByRole('checkbox', { name }));
}

export async function saveReminderForm(page: Page, label: string) {
  await fillInput(page, 'Label (optional)', label);
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Reminders', exact: true })).toBeVisible();
}

/** Adds a reminder with the form's defaults: every day at 20:00. */
export async function addDailyReminder(page: Page, label: string) {
  await clickButton(page, 'Add reminder');
  await saveReminderForm(page, label);
}

export async function fireDailyReminder(page: Page) {
  await page.clock.setSystemTime(parseLocalTime(`${TEST_DATE}T20:00`));
  await expect(page.getByRole('button', { name: /^Notification: / })).toBeVisible();
}
