import { expect, type Page } from '@playwright/test';
import { HOUR_MS } from '@dockleaf/core/time/timestamp';
import { TEST_TIME } from '../support/fixtures';
import { clickButton, clickControl, openJournal, relaunchAt } from '../support/preview-actions';
import { test } from '../support/preview-test';

async function cancelNextPrompt(page: Page) {
  const dialog = await page.waitForEvent('dialog');
  await dialog.dismiss();
}

function acceptNextPrompt(page: Page) {
  page.once('dialog', (dialog) => void dialog.accept());
}

async function enableAppLock(page: Page) {
  await openJournal(page, { reactionCount: 12 });
  await clickButton(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  acceptNextPrompt(page);
  await clickControl(lockSwitch);
  await expect(lockSwitch).toBeChecked();
}

async function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('lock screen', async ({ page, captureScreen }) => {
  await enableAppLock(page);
  await captureScreen('app-lock-setting', { fullHeight: true });

  await setVisibilityState(page, 'hidden');
  await captureScreen('app-lock-cover');

  await Promise.all([cancelNextPrompt(page), relaunchAt(page, '/')]);
  // The click removes the focus ring that only a browser draws on the button.
  await page.getByText('Journal locked').click();
  await captureScreen('app-lock');

  await page.evaluate(() => {
    window.confirm = () => {
      throw new Error('Injected authenticator failure');
    };
  });
  await clickButton(page, 'Unlock');
  await page
    .getByText(/couldn’t confirm/)
    .first()
    .waitFor();
  await captureScreen('app-lock-error');
});

test('the lock screen is above an open date picker', async ({ page }) => {
  await enableAppLock(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Add');
  await clickButton(page, /^Start date/);

  await setVisibilityState(page, 'hidden');
  await page.clock.setSystemTime(TEST_TIME + HOUR_MS);
  await Promise.all([cancelNextPrompt(page), setVisibilityState(page, 'visible')]);

  acceptNextPrompt(page);
  await clickButton(page, 'Unlock');
  await expect(page.getByText('Journal locked')).toBeHidden();
  await expect(page.getByTestId('react-native-paper-dates-close')).toBeVisible();
});
