import type { Page } from '@playwright/test';
import { clickButton, clickControl, clickRadio, openJournal } from './preview-actions';

export async function openExport(page: Page, reactionCount: number) {
  await openJournal(page, { reactionCount });
  await clickButton(page, 'Journal menu');
  await clickControl(page.getByRole('menuitem', { name: 'Export' }));
  await page.getByRole('button', { name: 'Generate' }).waitFor();
}

/** Selects May 1 to May 11, 2027. The picker's test IDs number the months from 0. */
export async function selectCustomRange(page: Page) {
  await clickRadio(page, 'Custom');
  await page.getByTestId('react-native-paper-dates-day-2027-4-1').click();
  await page.getByTestId('react-native-paper-dates-day-2027-4-11').click();
  await clickButton(page, 'Done');
}
