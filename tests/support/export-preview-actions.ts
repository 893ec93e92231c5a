import type { Page } from '@playwright/test';
import { clickButton, clickMenuItem, openJournal } from './preview-actions';

/** Starts on the Journal. */
export async function openExportScreen(page: Page) {
  await clickButton(page, 'Journal menu');
  await clickMenuItem(page, 'Export');
}

export async function openSampleExport(page: Page, reactionCount: number) {
  await openJournal(page, { reactionCount });
  await openExportScreen(page);
  await page.getByRole('button', { name: 'Generate' }).waitFor();
}
