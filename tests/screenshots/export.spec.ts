import { openExport, selectCustomRange } from '../support/export-preview-actions';
import {
  clickButton,
  clickRadio,
  fillInput,
  openJournal,
  relaunchAt,
} from '../support/preview-actions';
import { test } from '../support/preview-test';

test('options, a finished PDF and a message that is too long', async ({ page, captureScreen }) => {
  await openExport(page, 90);
  await captureScreen('export', { fullHeight: true });

  await clickButton(page, 'Generate');
  await page.getByText('Ready to share').waitFor();
  await captureScreen('export-ready');

  await clickButton(page, 'SMS');
  await captureScreen('export-message-dialog');
});

test('a custom range and a long name', async ({ page, captureScreen }) => {
  await openExport(page, 90);
  await selectCustomRange(page);
  await clickRadio(page, /^CSV/);
  await fillInput(page, /^Name on report/, 'Wolfeschlegelsteinhausen'.repeat(5));
  await captureScreen('export-name-error', { fullHeight: true });

  await fillInput(page, /^Name on report/, 'Mia Chen');
  await clickButton(page, 'Generate');
  await page.getByText('Ready to share').waitFor();
  await captureScreen('export-ready-csv', { fullHeight: true });
});

test('progress', async ({ page, captureScreen }) => {
  await openExport(page, 90);
  const originalSetTimeout = await page.evaluateHandle(() => window.setTimeout);
  // Rendering waits for a timer of 0 ms after a time slice. Dropping it pauses the export.
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _receiver, values) =>
        values[1] !== 0 ? Reflect.apply(target, window, values) : 0,
    });
  });

  await clickButton(page, 'Generate');
  await page.getByRole('progressbar', { name: 'Writing the report' }).waitFor();
  await originalSetTimeout.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
  await captureScreen('export-progress');
});

test('a failure', async ({ page, captureScreen }) => {
  await openExport(page, 18);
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

test('an empty range', async ({ page, captureScreen }) => {
  await openExport(page, 0);
  await captureScreen('export-empty');
});

test('locked', async ({ page, captureScreen }) => {
  await openJournal(page, { billingState: 'free' });
  await relaunchAt(page, '/export');
  await clickButton(page, 'Close');
  await page.getByText('Subscribe to export').waitFor();
  await captureScreen('export-locked', { fullHeight: true });
});
