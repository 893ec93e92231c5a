import type { Page } from '@playwright/test';
import {
  clickButton,
  clickRadio,
  clickTab,
  fillInput,
  openJournal,
  saveEntry,
} from '../support/preview-actions';
import { test } from '../support/preview-test';

const LONG_NAME = 'Methylisothiazolinone'.repeat(4);

async function selectPeriod(page: Page, name: string, firstMonth: string) {
  await clickRadio(page, name);
  await page.getByRole('img', { name: new RegExp(`^${firstMonth}`) }).waitFor();
}

async function logSevereReaction(page: Page) {
  await clickButton(page, 'Log a reaction');
  await clickRadio(page, /^Severity 5/);
  await clickButton(page, 'Medication');
  await fillInput(page, 'Which medication? (optional)', LONG_NAME);
  await clickButton(page, 'Breathing trouble');
  await fillInput(page, 'Minutes', '10079');
  await clickButton(page, 'Medication taken');
  await fillInput(page, /^Medication name/, LONG_NAME);
  await saveEntry(page);
  await clickButton(page, 'Back');
}

test('Insights for a typical year', async ({ page, captureScreen }) => {
  await openJournal(page, { reactionCount: 110 });
  await clickTab(page, 'Insights');
  await selectPeriod(page, '90 days', 'February 2027');
  await captureScreen('insights');

  await selectPeriod(page, '365 days', 'May 2026');
  await clickButton(page, 'Previous month');
  await captureScreen('insights-year', { fullHeight: true });
});

test('Insights for 3 reactions', async ({ page, captureScreen }) => {
  await openJournal(page, { reactionCount: 3 });
  await clickTab(page, 'Insights');
  await page.getByText('Not enough entries yet').waitFor();
  await captureScreen('insights-not-enough-entries', { fullHeight: true });

  await selectPeriod(page, '365 days', 'May 2026');
  await captureScreen('insights-three-reactions', { fullHeight: true });
});

test('Insights with long names and the highest values', async ({ page, captureScreen }) => {
  await openJournal(page);
  await clickTab(page, 'Insights');
  for (let index = 0; index < 3; index += 1) await logSevereReaction(page);
  await selectPeriod(page, '30 days', 'April 2027');
  await captureScreen('insights-severe');

  await selectPeriod(page, '365 days', 'May 2026');
  await captureScreen('insights-long-text', { fullHeight: true });
});

test('locked Insights', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'free' });
  await clickTab(page, 'Insights');
  await page.getByText('See your patterns').waitFor();
  await captureScreen('insights-locked', { fullHeight: true });
});
