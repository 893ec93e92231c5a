import { MAX_REPORT_PHOTO_COUNT } from '@dockleaf/core/export/export-scope';
import { buildBackupFile } from '../support/backup-fixtures';
import {
  chooseBackupFile,
  confirmRestore,
  openRestoreScreen,
} from '../support/backup-preview-actions';
import { openSampleExport } from '../support/export-preview-actions';
import { buildReactions, generatePhotoName } from '../support/fixtures';
import { drawRashJpeg } from '../support/photo-preview-actions';
import {
  clickButton,
  clickControl,
  clickRadio,
  fillInput,
  openJournal,
  relaunchAt,
  selectPickerDates,
} from '../support/preview-actions';
import { dropZeroDelayTimers } from '../support/preview-faults';
import { test } from '../support/preview-test';

test('options, a finished PDF and a message that is too long', async ({ page, captureScreen }) => {
  await openSampleExport(page, 90);
  await captureScreen('export', { fullHeight: true });

  await clickButton(page, 'Generate');
  await page.getByText('Ready to share').waitFor();
  await captureScreen('export-ready');

  await clickButton(page, 'SMS');
  await captureScreen('export-message-dialog');
});

test('a custom range and a long name', async ({ page, captureScreen }) => {
  await openSampleExport(page, 90);
  await clickRadio(page, 'Custom');
  await selectPickerDates(page, ['2027-05-01', '2027-05-11']);
  await clickRadio(page, /^CSV/);
  await fillInput(page, /^Name on report/, 'Wolfeschlegelsteinhausen'.repeat(5));
  await captureScreen('export-name-error', { fullHeight: true });

  await fillInput(page, /^Name on report/, 'Mia Chen');
  await clickButton(page, 'Generate');
  await page.getByText('Ready to share').waitFor();
  await captureScreen('export-ready-csv', { fullHeight: true });
});

test('progress', async ({ page, captureScreen }) => {
  await openSampleExport(page, 90);
  const restoreTimers = await dropZeroDelayTimers(page);

  await clickButton(page, 'Generate');
  await page.getByRole('progressbar', { name: 'Writing the report' }).waitFor();
  await restoreTimers();
  await captureScreen('export-progress');
});

test('a failure', async ({ page, captureScreen }) => {
  await openSampleExport(page, 18);
  // The preview's file store encodes text before it writes a file.
  await page.evaluate(() => {
    const { encode } = TextEncoder.prototype;
    TextEncoder.prototype.encode = function encodeText(text) {
      if (text?.startsWith('<!DOCTYPE')) throw new Error('ENOSPC');
      return encode.call(this, text);
    };
  });

  await clickButton(page, 'Generate');
  await page.getByText(/The PDF couldn’t be made/).waitFor();
  await captureScreen('export-error');
});

test('too many photos', async ({ page, captureScreen }) => {
  const reactions = buildReactions(MAX_REPORT_PHOTO_COUNT + 1, () => ({
    photoFileNames: [generatePhotoName()],
  }));
  await openJournal(page);
  const jpeg = await drawRashJpeg(page, 40, 30);
  const photoEntries = reactions.map(({ photoFileNames }) => [`photos/${photoFileNames[0]}`, jpeg]);
  await openRestoreScreen(page);
  await chooseBackupFile(page, buildBackupFile({ reactions }, Object.fromEntries(photoEntries)));
  await confirmRestore(page);

  await relaunchAt(page, '/export');
  await clickControl(page.getByRole('switch', { name: 'Include photos' }));
  await page.getByText(/^Too many photos/).waitFor();
  await captureScreen('export-photo-limit', { fullHeight: true });
});

test('an empty range', async ({ page, captureScreen }) => {
  await openSampleExport(page, 0);
  await captureScreen('export-empty');
});

test('locked', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'free' });
  await relaunchAt(page, '/export');
  await clickButton(page, 'Close');
  await page.getByText('Subscribe to export').waitFor();
  await captureScreen('export-locked', { fullHeight: true });
});
