import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { COMPOSER_TIMEOUT_MS } from '@/services/composer-service';
import { createDeferred } from '../support/deferred';
import { queryShareButton, renderExport } from '../support/export-user-actions';
import { buildReactions } from '../support/fixtures';
import type { TestOptions } from '../support/test-services';
import { advanceTimers, pressButton, pressButtonTwice } from '../support/user-actions';

async function renderGeneratedFile(options: TestOptions = {}) {
  const services = await renderExport(options);
  await pressButton('Generate');
  return services;
}

function rejectCall() {
  return Promise.reject(new Error('No activity found'));
}

describe('the actions of a generated file', () => {
  it('offer Preview only for a PDF', async () => {
    await renderGeneratedFile({ settings: { lastExportFormat: 'csv' } });

    expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
  });

  it('open the mail composer with the text report', async () => {
    const { urlOpener } = await renderGeneratedFile();

    await pressButton('Email');

    expect(urlOpener.openedUrls).toEqual([expect.stringMatching(/^mailto:.*Private%20remark$/)]);
  });

  it('open the SMS composer with the URL form of the platform', async () => {
    const { urlOpener } = await renderGeneratedFile();

    await pressButton('SMS');

    expect(urlOpener.openedUrls[0]).toContain(Platform.OS === 'ios' ? 'sms:&body=' : 'sms:?body=');
  });

  it.each(['Share', 'Preview', 'Email', 'SMS'])('run %s once on a double press', async (name) => {
    const { shareSheet, printer, urlOpener } = await renderGeneratedFile();

    await pressButtonTwice(name);

    const calls = [...shareSheet.sharedFiles, ...printer.previewedUris, ...urlOpener.openedUrls];
    expect(calls).toHaveLength(1);
  });

  it('say what happened when the composer never opens', async () => {
    const { urlOpener } = await renderGeneratedFile();
    urlOpener.openUrl = () => createDeferred<never>().promise;
    await pressButton('Email');

    await advanceTimers(COMPOSER_TIMEOUT_MS);

    expect(screen.getByText(/No email app/)).toBeOnTheScreen();
  });

  it.each([
    ['Share', /The share sheet didn’t open/],
    ['Preview', /The preview didn’t open/],
    ['Email', /No email app/],
    ['SMS', /No messaging app/],
  ])('say what happened and keep the file when %s fails', async (name, expectedMessage) => {
    const { shareSheet, printer, urlOpener } = await renderGeneratedFile();
    shareSheet.shareFile = rejectCall;
    printer.openPreview = rejectCall;
    urlOpener.openUrl = rejectCall;

    await pressButton(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryShareButton()).toBeOnTheScreen();
  });

  it('offer Generate again when the system has removed the file', async () => {
    const { files } = await renderGeneratedFile();
    await files.deleteTemporaryFiles();

    await pressButton('Share');

    expect(screen.getByText(/Generate it again/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });
});

describe.each(['Email', 'SMS'])('a report that is too long for %s', (channelName) => {
  async function openChoiceDialog() {
    const reactions = buildReactions(6, () => ({ notes: 'x'.repeat(2000) }));
    const services = await renderGeneratedFile({ reactions });
    await pressButton(channelName);
    return services;
  }

  it('sends nothing when the choice is cancelled', async () => {
    const { urlOpener } = await openChoiceDialog();

    await pressButton('Cancel');

    expect(urlOpener.openedUrls).toEqual([]);
  });

  it('can be sent as a summary', async () => {
    const { urlOpener } = await openChoiceDialog();

    await pressButton('Send a summary');

    expect(decodeURIComponent(urlOpener.openedUrls[0]!)).toContain('This is a summary.');
  });

  it('can be shared as a file', async () => {
    const { shareSheet } = await openChoiceDialog();

    await pressButton('Share the file');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});
