import { expect, type Page } from '@playwright/test';
import { clickButton, clickControl, openJournal } from './preview-actions';

export async function cancelNextPrompt(page: Page) {
  const dialog = await page.waitForEvent('dialog');
  await dialog.dismiss();
}

export function acceptNextPrompt(page: Page) {
  page.once('dialog', (dialog) => void dialog.accept());
}

export async function enableAppLock(page: Page) {
  await openJournal(page, { reactionCount: 12 });
  await clickButton(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  acceptNextPrompt(page);
  await clickControl(lockSwitch);
  await expect(lockSwitch).toBeChecked();
}

export async function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
