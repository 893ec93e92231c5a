import type { Page } from '@playwright/test';
import {
  clickButton,
  clickControl,
  fillInput,
  openJournal,
  relaunchAt,
} from '../support/preview-actions';
import { injectDatabaseFault } from '../support/preview-faults';
import { test } from '../support/preview-test';

/** Keeps a `mailto:` URL in the page. In a browser, expo-linking parses it and navigates to it. */
function stubMailComposer(page: Page, isInstalled: boolean) {
  return page.evaluate((opensComposer) => {
    window.URL = class extends URL {
      constructor(url: string, base?: string) {
        const isMailUrl = String(url).startsWith('mailto:');
        if (isMailUrl && !opensComposer) throw new Error('No app handles the mailto scheme');
        super(isMailUrl ? 'javascript:void 0' : url, base);
      }
    };
  }, isInstalled);
}

async function openSettingsRow(page: Page, rowTitle: string) {
  await openJournal(page, { reactionCount: 18 });
  await clickButton(page, 'Settings');
  await clickButton(page, rowTitle);
}

for (const billingState of ['active', 'free', 'lapsed', 'unreachable'] as const) {
  test(`Settings in billing state ${billingState}`, async ({ page, captureScreen }) => {
    await openJournal(page, { billingState });
    await clickButton(page, 'Settings');
    await captureScreen(`settings-${billingState}`, { fullHeight: billingState === 'active' });
  });
}

test('an offline subscriber', async ({ page, captureScreen }) => {
  await openJournal(page);
  await relaunchAt(page, '/settings', { billingState: 'unreachable' });
  await clickButton(page, 'Manage');
  await captureScreen('settings-active-offline');
});

test('Disclaimer', async ({ page, captureScreen }) => {
  await openSettingsRow(page, 'Disclaimer');
  await captureScreen('settings-disclaimer');
});

test('Support Report', async ({ page, captureScreen }) => {
  await openSettingsRow(page, 'Support Report');
  await captureScreen('support');

  await clickButton(page, 'Send');
  await captureScreen('support-errors');

  await fillInput(page, 'Message', 'My evening reminder came an hour late on Tuesday.');
  await fillInput(page, 'Contact (optional)', 'sam@example.com');
  await clickControl(page.getByRole('switch', { name: 'Attach diagnostics' }));
  await stubMailComposer(page, false);
  await clickButton(page, 'Send');
  await page.getByText(/^No mail app opened/).waitFor();
  await captureScreen('support-no-mail-app');

  await stubMailComposer(page, true);
  await clickButton(page, 'Send');
  await page.getByText('Finish in your mail app').waitFor();
  await captureScreen('support-composer-opened');
});

test('Deletion Request', async ({ page, captureScreen }) => {
  await openSettingsRow(page, 'Deletion Request');
  await captureScreen('support-deletion-request');
});

test('Delete all local data', async ({ page, captureScreen }) => {
  await openSettingsRow(page, 'Delete all local data');
  await captureScreen('delete-data');

  await fillInput(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen('delete-data-confirmed', { fullHeight: true });

  await clickButton(page, 'Delete everything');
  await clickButton(page, 'I understand');
  await page.getByText('No reactions logged yet').waitFor();
});

test('a failed deletion', async ({ page, captureScreen }) => {
  await openSettingsRow(page, 'Delete all local data');
  await fillInput(page, 'Type DELETE to confirm', 'DELETE');
  await injectDatabaseFault(page, 'reject');
  await clickButton(page, 'Delete everything');
  await page.getByText(/^Nothing was deleted/).waitFor();
  await captureScreen('delete-data-error');
});
