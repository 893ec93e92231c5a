import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { readBackupJson } from '../support/backup-fixtures';
import {
  chooseBackupFile,
  confirmRestore,
  openBackupScreen,
  openRestoreScreen,
} from '../support/backup-preview-actions';
import { clickButton, openJournal } from '../support/preview-actions';
import { test } from '../support/preview-test';

async function downloadBackupFile(page: Page) {
  await openBackupScreen(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Create backup'),
  ]);
  return readFile(await download.path());
}

test('a downloaded backup restores the same reactions into an empty journal', async ({
  page,
  browser,
}) => {
  const sourcePage = await browser.newPage();
  await openJournal(sourcePage, { reactionCount: 600 });
  const file = await downloadBackupFile(sourcePage);
  await sourcePage.close();

  await openJournal(page);
  await expect(page.getByText('No reactions logged yet')).toBeVisible();
  await openRestoreScreen(page);
  await chooseBackupFile(page, file);
  await expect(page.getByLabel('New reactions: 600')).toBeVisible();
  await confirmRestore(page);
  await clickButton(page, 'Go to Journal');
  await expect(page).toHaveURL('/');

  await page.reload();
  const secondFile = await downloadBackupFile(page);
  expect(readBackupJson(secondFile).reactions).toEqual(readBackupJson(file).reactions);
});
