import { expect } from '@playwright/test';
import { openJournal } from '../support/preview-actions';
import { test } from '../support/preview-test';

/** Seven viewports of rows, plus the first rows, which the list keeps for scrolling to the top. */
const MAX_MOUNTED_ROW_COUNT = 75;

test('mounts a bounded number of rows while scrolling 10,000 reactions', async ({ page }) => {
  await openJournal(page, { reactionCount: 10_000 });
  await page.mouse.move(200, 500);

  // More than 150 reactions are newer than May 5. A slow render can skip that day's rows.
  const olderRows = page.getByText(/^\w{3}, (May [1-5]|Apr \d+),/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await olderRows.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [300] });

  const rowCount = await page.getByRole('button', { name: / [AP]M/ }).count();
  expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
