import {
  cancelNextPrompt,
  enableAppLock,
  setVisibilityState,
} from '../support/app-lock-preview-actions';
import { clickButton, relaunchAt } from '../support/preview-actions';
import { test } from '../support/preview-test';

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
