import type { Page } from '@playwright/test';
import { PHOTO_CACHE_NAME } from '@dockleaf/dev/browserFileStore';
import { generateSampleReactions } from '@dockleaf/dev/sampleReactions';
import { readBackupV1 } from '../fixtures/backup-v1';
import { buildBackupFile, readBackupJson } from '../support/backup-fixtures';
import {
  chooseBackupFile,
  confirmRestore,
  openBackupScreen,
  openRestoreScreen,
} from '../support/backup-preview-actions';
import { buildCustomField, buildReminder, TEST_TIME, TEST_TIME_ZONE } from '../support/fixtures';
import { clickButton, openJournal, relaunchAt } from '../support/preview-actions';
import { dropZeroDelayTimers } from '../support/preview-faults';
import { test } from '../support/preview-test';

const reactions = generateSampleReactions({
  reactionCount: 148,
  currentTime: TEST_TIME,
  timeZone: TEST_TIME_ZONE,
});

async function suspendOperation(page: Page, startOperation: () => Promise<void>) {
  const restoreTimers = await dropZeroDelayTimers(page);
  await startOperation();
  await page.getByText(/^[1-9]\d*%$/).waitFor();
  await restoreTimers();
}

async function previewBackupV1(page: Page) {
  await openJournal(page);
  await openRestoreScreen(page);
  await chooseBackupFile(page, readBackupV1());
  await page.getByText('What will change').waitFor();
}

test('Backup', async ({ page, captureScreen }) => {
  await openJournal(page, { reactionCount: 160 });
  await page.getByText('Time for a backup').waitFor();
  await captureScreen('backup-prompt');

  await clickButton(page, 'Back up now');
  await captureScreen('backup', { fullHeight: true });

  await clickButton(page, 'Create backup');
  await page.getByText('Did you save the file?').waitFor();
  await captureScreen('backup-confirmation', { fullHeight: true });

  await clickButton(page, 'Yes, I saved it');
  await page.getByText('Every reaction is in a backup.').waitFor();
  await captureScreen('backup-confirmed');
});

test('Backup progress', async ({ page, captureScreen }) => {
  await openJournal(page, { reactionCount: 800 });
  await openBackupScreen(page);
  await suspendOperation(page, () => clickButton(page, 'Create backup'));
  await captureScreen('backup-progress', { fullHeight: true });
});

test('Backup error', async ({ page, captureScreen }) => {
  await openJournal(page);
  await openBackupScreen(page);
  await captureScreen('backup-empty');

  await page.evaluate(() => Reflect.deleteProperty(TextEncoder.prototype, 'encode'));
  await clickButton(page, 'Create backup');
  await page.getByText(/wasn’t created/).waitFor();
  await captureScreen('backup-error');
});

test('Backup with missing photos', async ({ page, captureScreen }) => {
  await previewBackupV1(page);
  await confirmRestore(page);
  await page.evaluate((cacheName) => caches.delete(cacheName), PHOTO_CACHE_NAME);
  await relaunchAt(page, '/settings/backup');
  await clickButton(page, 'Create backup');
  await page.getByText(/no longer on this phone/).waitFor();
  await captureScreen('backup-missing-photos', { fullHeight: true });
});

test('Restore error', async ({ page, captureScreen }) => {
  await previewBackupV1(page);
  await page.evaluate(() => Reflect.deleteProperty(Cache.prototype, 'put'));
  await clickButton(page, 'Restore');
  await page.getByText(/Nothing was restored/).waitFor();
  await captureScreen('restore-error');
});

test('Restore', async ({ page, captureScreen }) => {
  await openJournal(page);
  await openRestoreScreen(page);
  await captureScreen('restore', { fullHeight: true });

  await chooseBackupFile(page, buildBackupFile({ reactions: [...reactions, { id: 0 }] }));
  await page.getByText(/invalid record/).waitFor();
  await captureScreen('restore-rejected', { fullHeight: true });

  await chooseBackupFile(page, readBackupV1());
  await page.getByText('What will change').waitFor();
  await captureScreen('restore-preview');

  await confirmRestore(page);
  await captureScreen('restore-done');

  await clickButton(page, 'Back');
  await clickButton(page, /^Restore from a backup/);
  await chooseBackupFile(page, readBackupV1());
  await page.getByText('Nothing to restore').waitFor();
  await captureScreen('restore-nothing');
});

test('Restore with conflicts', async ({ page, captureScreen }) => {
  const [firstReaction, ...otherReactions] = reactions;
  const reminders = Array.from({ length: 10 }, (_, index) =>
    buildReminder({ label: 'Check-in', time: `${10 + index}:00` }),
  );
  await openJournal(page, { notificationPermission: 'denied' });
  await openRestoreScreen(page);
  await chooseBackupFile(
    page,
    buildBackupFile({ ...readBackupJson(readBackupV1()), reactions: reactions.slice(0, 20) }),
  );
  await confirmRestore(page);
  await clickButton(page, 'Back');
  await clickButton(page, /^Restore from a backup/);

  await chooseBackupFile(
    page,
    buildBackupFile({
      reminders,
      reactions: [{ ...firstReaction, updatedAt: TEST_TIME }, ...otherReactions],
      customFields: [
        buildCustomField({ name: 'Temperature' }),
        buildCustomField({ name: 'Sleep', type: 'choice', choices: ['Good', 'Fair'] }),
      ],
    }),
  );
  await page.getByText('What will change').waitFor();
  await captureScreen('restore-preview-conflicts', { fullHeight: true });

  await confirmRestore(page);
  await captureScreen('restore-done-conflicts', { fullHeight: true });
});

test('Restore progress while checking', async ({ page, captureScreen }) => {
  await openJournal(page);
  await openRestoreScreen(page);
  await suspendOperation(page, () => chooseBackupFile(page, readBackupV1()));
  await captureScreen('restore-checking');
});

test('Restore progress while writing', async ({ page, captureScreen }) => {
  await previewBackupV1(page);
  await suspendOperation(page, () => clickButton(page, 'Restore'));
  await captureScreen('restore-progress');
});

test('Restore locked', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'free' });
  await relaunchAt(page, '/settings/backup/restore');
  await clickButton(page, 'Close');
  await captureScreen('restore-locked');
});
