import { expect, type Page } from '@playwright/test';
import { openExportScreen } from '../support/export-preview-actions';
import { attachPhotos, drawRashJpeg } from '../support/photo-preview-actions';
import {
  clickButton,
  clickRadio,
  clickTab,
  openJournal,
  saveEntry,
} from '../support/preview-actions';
import { test } from '../support/preview-test';
import { addDailyReminder } from '../support/reminder-preview-actions';

async function logReactionWithPhoto(page: Page) {
  await clickButton(page, 'Add');
  await clickRadio(page, /^Severity 2/);
  await clickButton(page, 'Rash');
  await attachPhotos(page, [await drawRashJpeg(page, 400, 300)]);
  await saveEntry(page);
  await clickButton(page, 'Back');
}

async function viewInsights(page: Page) {
  await clickTab(page, 'Insights');
  await clickRadio(page, '365 days');
  await clickTab(page, 'Journal');
}

async function shareReport(page: Page) {
  await openExportScreen(page);
  await clickButton(page, 'Generate');
  await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);
  await clickButton(page, 'Back');
}

async function addReminderAndBackUp(page: Page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Reminders/);
  await addDailyReminder(page, 'Evening');
  await clickButton(page, 'Back');
  await clickButton(page, /^Backup, /);
  await clickButton(page, 'Create backup');
  await clickButton(page, 'Yes, I saved it');
}

test('a full run requests nothing outside the origin', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openJournal(page, { reactionCount: 15, notificationPermission: 'granted' });
  await logReactionWithPhoto(page);
  await viewInsights(page);
  await shareReport(page);
  await addReminderAndBackUp(page);

  expect([...origins]).toEqual([baseURL]);
});
