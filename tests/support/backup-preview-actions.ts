import type { Page } from '@playwright/test';
import { clickButton } from './preview-actions';

/** Starts on the Journal. */
export async function openBackupScreen(page: Page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Backup, /);
}

/** Starts on the Journal. */
export async function openRestoreScreen(page: Page) {
  await openBackupScreen(page);
  await clickButton(page, /^Restore from a backup/);
}

export async function chooseBackupFile(page: Page, content: Uint8Array) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, /^Choose (another )?file$/),
  ]);
  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(content),
  });
}

export async function confirmRestore(page: Page) {
  await clickButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
}
