import type { Page } from '@playwright/test';
import { openBackupScreen } from '../support/backup-preview-actions';
import { openExportScreen } from '../support/export-preview-actions';
import { clickButton, clickTab, openFirstRun, openJournal } from '../support/preview-actions';
import { injectDatabaseFault } from '../support/preview-faults';
import { test } from '../support/preview-test';

async function openSettingsScreen(page: Page, rowName: RegExp) {
  await clickButton(page, 'Settings');
  await clickButton(page, rowName);
}

/** Each action starts on the Journal, and makes its screen query the database. */
const ACTIONS_BY_SCREEN: Record<string, (page: Page) => Promise<void>> = {
  detail: (page) => clickButton(page, / [AP]M/),
  editor: (page) => clickButton(page, 'Add'),
  insights: (page) => clickTab(page, 'Insights'),
  export: openExportScreen,
  reminders: (page) => openSettingsScreen(page, /^Reminders/),
  'custom-fields': (page) => openSettingsScreen(page, /^Custom Fields/),
  backup: openBackupScreen,
};

test.describe('the first screen', () => {
  test.beforeEach(({ page }) => openFirstRun(page, { reactionCount: 12 }));

  test('journal while it loads', async ({ page, captureScreen }) => {
    await injectDatabaseFault(page, 'hang', 'FROM reactions');
    await clickButton(page, 'I understand');
    await captureScreen('journal-loading', { isLoading: true });
  });

  test('journal after a failed load', async ({ page, captureScreen }) => {
    await injectDatabaseFault(page, 'reject', 'FROM reactions');
    await clickButton(page, 'I understand');
    await page.getByText('This didn’t load').waitFor();
    await captureScreen('journal-load-error');
  });
});

test.describe('a later screen', () => {
  test.beforeEach(async ({ page }) => {
    await openJournal(page, { reactionCount: 12 });
    await page
      .getByRole('button', { name: / [AP]M/ })
      .first()
      .waitFor();
  });

  for (const [screenName, startQuery] of Object.entries(ACTIONS_BY_SCREEN)) {
    test(`${screenName} while it loads`, async ({ page, captureScreen }) => {
      await injectDatabaseFault(page, 'hang');
      await startQuery(page);
      await captureScreen(`${screenName}-loading`, { isLoading: true });
    });

    test(`${screenName} after a failed load`, async ({ page, captureScreen }) => {
      await injectDatabaseFault(page, 'reject');
      await startQuery(page);
      await page.getByText('This didn’t load').filter({ visible: true }).waitFor();
      await captureScreen(`${screenName}-load-error`);
    });
  }
});
