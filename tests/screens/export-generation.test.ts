import { describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import { PRINT_TIMEOUT_MS } from '@/services/export-service';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { suspendPrintJobs } from '../support/export-test-services';
import { queryShareButton, renderExport } from '../support/export-user-actions';
import { buildReaction, TEST_TIME } from '../support/fixtures';
import {
  advanceTimers,
  changeBillingState,
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  resumeAppAfter,
  runExternalEvent,
  settleApp,
} from '../support/user-actions';

async function startSlowGeneration() {
  const services = await renderExport();
  const finishPrinting = suspendPrintJobs(services);
  await pressButtonTwice('Generate');
  return { services, finishPrinting };
}

describe('generating', () => {
  it('shows progress', async () => {
    await startSlowGeneration();

    expect(screen.getByRole('progressbar', { name: 'Making the PDF' })).toBeOnTheScreen();
  });

  it('shows the range, the format and the size of the finished file', async () => {
    await renderExport();

    await pressButton('Generate');

    expect(screen.getByText('Allergy journal, Feb 12 – May 12, 2027')).toBeOnTheScreen();
    expect(screen.getByText(/^PDF · \d+ KB$/)).toBeOnTheScreen();
  });

  it('makes one file on a double press', async () => {
    const { printer } = await renderExport();

    await pressButtonTwice('Generate');

    expect(printer.printJobs).toHaveLength(1);
  });

  it('ignores a second press that lands on Share as it appears', async () => {
    const { shareSheet } = await renderExport();
    await userEvent.press(screen.getByRole('button', { name: 'Generate' }));
    await advanceTimers(1);

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));
    await settleApp();

    expect(shareSheet.sharedFiles).toEqual([]);
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['leaving the screen', () => pressButton('Back')],
    ['changing an option', () => pressControl('switch', 'Include notes')],
  ])('leaves no file after %s', async (_name, interruptGeneration) => {
    const { services, finishPrinting } = await startSlowGeneration();

    await interruptGeneration();
    await runExternalEvent(finishPrinting);

    expect(queryShareButton()).toBeNull();
    expect(services.files.contentsByUri.size).toBe(0);
  });

  it('can start again after Cancel', async () => {
    const { finishPrinting } = await startSlowGeneration();
    await pressButton('Cancel');

    await pressButton('Generate');
    await runExternalEvent(finishPrinting);

    expect(queryShareButton()).toBeOnTheScreen();
  });

  it('says what happened when the PDF renderer hangs', async () => {
    await startSlowGeneration();

    await advanceTimers(PRINT_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/The PDF couldn’t be made/);
  });

  it('says what happened and keeps the options when the file cannot be written', async () => {
    const { files } = await renderExport();
    files.writeFile = () => Promise.reject(new Error('ENOSPC'));
    await pressControl('radio', /^CSV/);

    await pressButton('Generate');

    expect(screen.getByRole('alert')).toHaveTextContent(/free storage/);
    expect(screen.getByRole('radio', { name: /^CSV/ })).toBeChecked();
  });

  it('continues after a purchase when the subscription lapsed on the screen', async () => {
    const services = await renderExport();
    await changeBillingState(services, 'lapsed');
    await pressButton('Generate');

    await pressButton('Subscribe');

    expect(queryShareButton()).toBeOnTheScreen();
  });
});

describe('a generated file', () => {
  it.each([
    ['the range', () => pressControl('radio', '30 days')],
    ['the format', () => pressControl('radio', /^TXT/)],
    ['Include notes', () => pressControl('switch', 'Include notes')],
    ['Include photos', () => pressControl('switch', 'Include photos')],
    ['the name', () => enterText(/^Name on report/, 'Mia')],
  ])('is discarded when %s changes', async (_name, changeOption) => {
    await renderExport();
    await pressButton('Generate');

    await changeOption();

    expect(queryShareButton()).toBeNull();
  });

  it('is discarded when one of its reactions is edited', async () => {
    const reaction = buildReaction();
    const services = await renderExport({ reactions: [reaction] });
    await pressButton('Generate');

    await writeReactions(services.connection, [{ ...reaction, severity: 5, updatedAt: TEST_TIME }]);
    await resumeAppAfter(services, 0);

    expect(queryShareButton()).toBeNull();
  });

  it('is kept after a visit to another app', async () => {
    const services = await renderExport();
    await pressButton('Generate');

    await resumeAppAfter(services, MINUTE_MS);

    expect(queryShareButton()).toBeOnTheScreen();
  });
});
