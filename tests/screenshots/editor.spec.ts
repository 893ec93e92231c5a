import { DAY_MS } from '@dockleaf/core/time/timestamp';
import { TEST_TIME } from '../support/fixtures';
import {
  clickButton,
  clickControl,
  clickRadio,
  fillInput,
  openJournal,
  relaunchAt,
  reloadScreen,
  saveEntry,
} from '../support/preview-actions';
import { injectDatabaseFault } from '../support/preview-faults';
import { test } from '../support/preview-test';

const LONG_WORD = 'Supercalifragilistic'.repeat(5);

test.beforeEach(async ({ page }) => {
  await openJournal(page, { reactionCount: 18 });
  await clickButton(page, 'Add');
});

test('a full entry', async ({ page, captureScreen }) => {
  await clickRadio(page, /^Severity 3/);
  await clickButton(page, 'Food');
  await fillInput(page, 'Which food? (optional)', 'Peanut');
  await clickButton(page, 'Rash');
  await clickButton(page, 'Swelling');
  await captureScreen('editor');

  await clickButton(page, 'Breathing trouble');
  await captureScreen('editor-urgent-notice');

  await clickButton(page, '1 h');
  await clickButton(page, 'Medication taken');
  await clickButton(page, 'Cetirizine, 10 mg');
  await clickButton(page, 'Add another medication');
  await fillInput(page, 'Medication name 2', 'Epinephrine');
  await fillInput(page, 'Location', 'Thai restaurant');
  await fillInput(page, 'Notes (optional)', 'Lips tingled ten minutes after the satay.');
  await clickRadio(page, 'Indoor');
  await clickButton(page, 'Stress: 4');
  await captureScreen('editor-filled', { fullHeight: true });

  await saveEntry(page);
  await captureScreen('detail', { fullHeight: true });

  await clickButton(page, 'Delete');
  await captureScreen('detail-delete-dialog');
});

test('long text and an ongoing reaction', async ({ page, captureScreen }) => {
  await clickRadio(page, /^Severity 4/);
  await clickButton(page, 'Food');
  await fillInput(page, 'Which food? (optional)', LONG_WORD);
  await fillInput(page, 'Location', LONG_WORD);
  await fillInput(page, 'Notes (optional)', `${LONG_WORD} and a sentence. `.repeat(3));
  await page.getByRole('switch', { name: 'Ongoing' }).click();
  await saveEntry(page);
  await captureScreen('detail-ongoing-long-text', { fullHeight: true });

  await clickButton(page, 'Back');
  await captureScreen('journal-ongoing-long-text');
});

test('validation errors, discarding and a draft', async ({ page, captureScreen }) => {
  await fillInput(page, 'Minutes', '0');
  await clickButton(page, 'Save');
  await captureScreen('editor-errors');

  await clickButton(page, 'Cancel');
  await captureScreen('editor-discard-dialog');

  await relaunchAt(page, '/');
  await page.getByText('You have an unsaved entry').waitFor();
  await captureScreen('journal-draft');
});

test('a failed save', async ({ page, captureScreen }) => {
  await clickRadio(page, /^Severity 2/);
  await clickButton(page, 'Rash');
  await injectDatabaseFault(page, 'reject');
  await clickButton(page, 'Save');
  await page.getByText(/wasn’t saved/).waitFor();
  await captureScreen('editor-save-error');
});

test('ending a reaction after more than 7 days', async ({ page, captureScreen }) => {
  await clickRadio(page, /^Severity 2/);
  await clickButton(page, 'Rash');
  await clickControl(page.getByRole('switch', { name: 'Ongoing' }));
  await saveEntry(page);
  await page.clock.setSystemTime(TEST_TIME + 8 * DAY_MS);
  await reloadScreen(page);
  await clickButton(page, 'Mark as ended');
  await page.getByText('How long did it last?').waitFor();
  await captureScreen('detail-duration-dialog');
});

test('pickers', async ({ page, captureScreen }) => {
  await clickButton(page, /^Start time/);
  await captureScreen('editor-time-picker');

  await clickButton(page, 'Done');
  await clickButton(page, /^Start date/);
  await captureScreen('editor-date-picker');
});
