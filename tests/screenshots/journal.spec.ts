import { clickButton, clickMenuItem, openJournal } from '../support/preview-actions';
import { test } from '../support/preview-test';

test.beforeEach(async ({ page }) => {
  await openJournal(page, { reactionCount: 160 });
  await clickButton(page, 'Dismiss');
});

test('Journal filters', async ({ page, captureScreen }) => {
  await captureScreen('journal');

  await clickButton(page, /^Triggers filter/);
  await clickButton(page, 'Food');
  await captureScreen('journal-trigger-dialog');

  await clickButton(page, 'Done');
  await clickButton(page, /^Dates filter/);
  await captureScreen('journal-date-menu');

  await clickMenuItem(page, 'Custom range…');
  await captureScreen('journal-range-picker');
});

test('Journal search', async ({ page, captureScreen }) => {
  await clickButton(page, 'Search');
  await page.getByPlaceholder('Search your journal').fill('creme');
  await captureScreen('journal-search');

  await page.getByPlaceholder('Search your journal').fill('latex');
  await page.getByText('No matches').waitFor();
  await captureScreen('journal-no-matches');
});

test('Journal menu', async ({ page, captureScreen }) => {
  await clickButton(page, 'Journal menu');
  await captureScreen('journal-menu');
});
