import { expect } from '@playwright/test';
import {
  clickButton,
  clickMenuItem,
  clickRadio,
  openJournal,
  saveEntry,
  selectPickerDates,
} from '../support/preview-actions';
import { test } from '../support/preview-test';

test('filters to a custom date range from the calendar', async ({ page }) => {
  await openJournal(page, { reactionCount: 100 });
  await clickButton(page, /^Dates filter/);
  await clickMenuItem(page, 'Custom range…');

  await selectPickerDates(page, ['2027-05-01', '2027-05-10']);

  await expect(page.getByLabel('Dates filter: May 1 – May 10, 2027')).toBeVisible();
});

test('lists a reaction under the start date that was picked', async ({ page }) => {
  await openJournal(page);
  await clickButton(page, 'Add');
  await clickRadio(page, /^Severity 2/);
  await clickButton(page, 'Dust');

  await clickButton(page, /^Start date/);
  await selectPickerDates(page, ['2027-05-03']);
  await saveEntry(page);
  await clickButton(page, 'Back');

  await expect(page.getByText(/^Mon, May 3, 9:/)).toBeVisible();
});
