import { expect } from '@playwright/test';
import { clickButton, clickRadio, openJournal } from '../support/preview-actions';
import { test } from '../support/preview-test';

/** Seven viewports of rows, plus the first rows, which the list keeps for scrolling to the top. */
const MAX_MOUNTED_ROW_COUNT = 75;

test('mounts a bounded number of rows while scrolling 10,000 reactions', async ({ page }) => {
  await openJournal(page, { reactionCount: 10_000 });
  await page.mouse.move(200, 500);

  // More than 150 reactions are newer than May 5.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/^Wed, May 5,/).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });

  const rowCount = await page.getByRole('button', { name: / [AP]M/ }).count();
  expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('filters to a custom date range from the calendar', async ({ page }) => {
  await openJournal(page, { reactionCount: 100 });
  await clickButton(page, /^Dates filter/);
  await page.getByRole('menuitem', { name: 'Custom range…' }).click();

  // The month in these IDs is zero-based.
  await page.getByTestId('react-native-paper-dates-day-2027-4-1').click();
  await page.getByTestId('react-native-paper-dates-day-2027-4-10').click();
  await clickButton(page, 'Done');

  await expect(page.getByLabel('Dates filter: May 1 – May 10, 2027')).toBeVisible();
});

test('files a reaction under the start date that was picked', async ({ page }) => {
  await openJournal(page);
  await clickButton(page, 'Add');
  await clickRadio(page, /^Severity 2/);
  await clickButton(page, 'Dust');

  await clickButton(page, /^Start date/);
  await page.getByTestId('react-native-paper-dates-day-2027-4-3').click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');

  await expect(page.getByText(/^Mon, May 3, 9:/)).toBeVisible();
});
