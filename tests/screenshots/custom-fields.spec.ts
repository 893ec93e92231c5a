import type { Page } from '@playwright/test';
import {
  clickButton,
  clickRadio,
  fillInput,
  openJournal,
  relaunchAt,
  reloadScreen,
  saveEntry,
} from '../support/preview-actions';
import { test } from '../support/preview-test';

const LONG_NAME = 'Where on the body did the rash show up?';
const LONG_CHOICE = 'Inside both elbows and behind the knees';

async function openCustomFields(page: Page, billingState: 'active' | 'free' = 'active') {
  await openJournal(page, { billingState });
  await clickButton(page, 'Settings');
  await clickButton(page, 'Custom Fields');
}

/** The reload clears the snackbar and the press throttle, which both run on timers. */
async function addSuggestion(page: Page, name: string) {
  await clickButton(page, new RegExp(`^Add ${name}`));
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).waitFor();
  await reloadScreen(page);
}

test('the list of a free user', async ({ page, captureScreen }) => {
  await openCustomFields(page, 'free');
  await captureScreen('custom-fields-locked');

  await relaunchAt(page, '/settings/custom-fields/new');
  await clickButton(page, 'Close');
  await captureScreen('custom-field-locked');

  await relaunchAt(page, '/settings/custom-fields/unknown');
  await page.getByText('Field not found').waitFor();
  await captureScreen('custom-field-not-found');
});

test('adding, editing and archiving a field', async ({ page, captureScreen }) => {
  await openCustomFields(page);
  await captureScreen('custom-fields-empty');

  await clickButton(page, 'Add field');
  await captureScreen('custom-field-new');

  await clickRadio(page, 'Choice');
  await fillInput(page, 'Choice 1', 'Face');
  await fillInput(page, 'Choice 2', LONG_CHOICE);
  await clickButton(page, 'Add a choice');
  await fillInput(page, 'Choice 3', 'face');
  await clickButton(page, 'Save');
  await captureScreen('custom-field-errors', { fullHeight: true });

  await fillInput(page, 'Field name', LONG_NAME);
  await fillInput(page, 'Choice 3', 'Hands');
  await clickButton(page, 'Save');
  await clickButton(page, /^Where on the body/);
  await captureScreen('custom-field-edit', { fullHeight: true });

  await clickButton(page, 'Archive field');
  await captureScreen('custom-field-archive-dialog');

  await clickButton(page, 'Archive');
  await page.getByRole('button', { name: /^Restore Where/ }).waitFor();
  await captureScreen('custom-fields-archived');

  await clickButton(page, /^Restore Where/);
  await page.getByRole('button', { name: /^Where on the body/ }).waitFor();
  await relaunchAt(page, '/reaction/new');
  await clickButton(page, `${LONG_NAME}: ${LONG_CHOICE}`);
  await captureScreen('custom-values-long-text');
});

test('one field of each type', async ({ page, captureScreen }) => {
  await openCustomFields(page);
  await addSuggestion(page, 'Minutes');
  await addSuggestion(page, 'Amount');
  await addSuggestion(page, 'Dizzy');
  await clickButton(page, 'Add field');
  await fillInput(page, 'Field name', 'Meal');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Meal, Text' }).waitFor();
  await captureScreen('custom-fields', { fullHeight: true });

  await clickButton(page, 'Reorder');
  await clickButton(page, 'Move Meal up');
  await captureScreen('custom-fields-reorder');

  await relaunchAt(page, '/reaction/new');
  await clickRadio(page, /^Severity 3/);
  await clickButton(page, 'Food');
  await fillInput(page, /^Minutes from/, '15');
  await clickButton(page, 'Amount: A bite');
  await fillInput(page, 'Meal', 'Chicken satay');
  await clickButton(page, 'Dizzy or faint: No');
  await captureScreen('custom-values-editor');

  await saveEntry(page);
  await captureScreen('custom-values-detail', { fullHeight: true });
});
