import { expect } from '@playwright/test';
import { TEST_TIME } from '../support/fixtures';
import { clickButton, clickRadio, fillInput, saveEntry } from '../support/preview-actions';
import { test } from '../support/preview-test';

test('a new user subscribes, logs a reaction, restarts, then edits and deletes it', async ({
  page,
}) => {
  await page.clock.setSystemTime(TEST_TIME);
  await page.goto('/');
  await clickButton(page, 'I understand');
  await clickButton(page, 'Add');
  await clickButton(page, 'Subscribe');

  await clickRadio(page, 'Severity 3, Moderate');
  await clickButton(page, 'Pollen');
  await clickButton(page, 'Itching');
  await saveEntry(page);
  await clickButton(page, 'Back');
  await expect(page).toHaveURL('/');

  await page.reload();
  await clickButton(page, /^Pollen, Today/);
  await clickButton(page, 'Edit');
  await fillInput(page, 'Which pollen? (optional)', 'Birch');
  await clickButton(page, 'Save');
  await expect(page.getByText('Birch').filter({ visible: true })).toBeVisible();

  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete reaction');
  await expect(page.getByText('No reactions logged yet')).toBeVisible();
});
