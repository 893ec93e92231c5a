import { expect } from '@playwright/test';
import { HOUR_MS } from '@dockleaf/core/time/timestamp';
import {
  acceptNextPrompt,
  cancelNextPrompt,
  enableAppLock,
  setVisibilityState,
} from '../support/app-lock-preview-actions';
import { TEST_TIME } from '../support/fixtures';
import { clickButton } from '../support/preview-actions';
import { test } from '../support/preview-test';

test('the lock screen is above an open date picker', async ({ page }) => {
  await enableAppLock(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Add');
  await clickButton(page, /^Start date/);
  const pickerCloseButton = page.getByTestId('react-native-paper-dates-close');
  await pickerCloseButton.waitFor();

  await setVisibilityState(page, 'hidden');
  await page.clock.setSystemTime(TEST_TIME + HOUR_MS);
  await Promise.all([cancelNextPrompt(page), setVisibilityState(page, 'visible')]);

  acceptNextPrompt(page);
  await clickButton(page, 'Unlock');
  await expect(page.getByText('Journal locked')).toBeHidden();
  await expect(pickerCloseButton).toBeVisible();
});
