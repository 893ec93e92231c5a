import { afterEach, describe, expect, it, vi } from 'vitest';
import { DEFAULT_EXPORT_OPTIONS } from '@dockleaf/core/export/export-options';
import { EXPORT_FORMATS } from '@dockleaf/core/settings/settings';
import { US_REGIONAL_SETTINGS } from '@dockleaf/dev/fakeDeviceInfo';
import {
  exportFile,
  exportText,
  readFileText,
  startExport,
  suspendPrintJobs,
} from '../../../../tests/support/export-test-services';
import { buildReaction, buildReactions } from '../../../../tests/support/fixtures';
import { createTestContext } from '../../../../tests/support/test-services';
import { PRINT_TIMEOUT_MS, rememberExportOptions } from './export-service';
import type { ExportProgress } from './export-task';

const reactions = [buildReaction({ notes: 'Private remark' })];

afterEach(() => vi.useRealTimers());

describe.each(EXPORT_FORMATS)('generateExport as %s', (format) => {
  it('writes one file whose name holds the date range', async () => {
    const context = await createTestContext({ reactions });

    await exportFile(context, { format });

    expect([...context.files.contentsByUri.keys()]).toEqual([
      `file:///cache/exports/Allergy-journal_2027-02-12_to_2027-05-12.${format}`,
    ]);
  });

  it('has each reaction once, beyond one page of the Journal and one batch', async () => {
    const manyReactions = buildReactions(620, (index) => ({ notes: `Entry ${index}.` }));
    const context = await createTestContext({ reactions: manyReactions });

    const text = await exportText(context, { format });

    expect(text.match(/Entry \d+\./g)).toEqual(manyReactions.map(({ notes }) => notes));
  });
});

describe('generateExport', () => {
  it.each(['free', 'lapsed'] as const)('refuses a %s user', async (billingState) => {
    const context = await createTestContext({ billingState, reactions });

    expect(await startExport(context)).toEqual({ ok: false, code: 'subscription_required' });
  });

  it('refuses an empty range', async () => {
    expect(await startExport(await createTestContext())).toMatchObject({ code: 'range_empty' });
  });

  it('refuses a name over 100 characters', async () => {
    const context = await createTestContext({ reactions });

    const result = await startExport(context, { reportName: 'x'.repeat(101) });

    expect(result).toEqual({ ok: false, code: 'options_invalid' });
  });

  it('trims the name', async () => {
    const context = await createTestContext({ reactions });

    const text = await exportText(context, { format: 'txt', reportName: '  Mia ' });

    expect(text).toContain('\nName: Mia\n');
  });

  it('never changes a file that may already have been shared', async () => {
    const context = await createTestContext({ reactions });
    const sharedFile = await exportFile(context, { includeNotes: false });

    await exportFile(context, { includeNotes: true });

    expect(readFileText(context, sharedFile.uri)).not.toContain('Private remark');
  });

  it('reports progress that never moves backwards through the three stages', async () => {
    const context = await createTestContext({ reactions: buildReactions(620) });
    const updates: ExportProgress[] = [];

    await startExport(context, {}, { onProgress: (progress) => updates.push(progress) });

    const fractions = updates.map(({ fraction }) => fraction);
    const stages = new Set(updates.map(({ stage }) => stage));
    expect([...stages]).toEqual(['reading', 'rendering', 'printing']);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  it('lets a press of Cancel run while it renders', async () => {
    const context = await createTestContext({ reactions });
    const controller = new AbortController();
    setTimeout(() => controller.abort());

    const result = await startExport(context, { format: 'csv' }, { signal: controller.signal });

    expect(result).toEqual({ ok: false, code: 'cancelled' });
  });

  it.each(['reading', 'rendering'])('writes no file when cancelled while %s', async (stage) => {
    const context = await createTestContext({ reactions: buildReactions(620) });
    const controller = new AbortController();
    const onProgress = (progress: ExportProgress) => progress.stage === stage && controller.abort();
    vi.useFakeTimers();

    await startExport(context, { format: 'csv' }, { signal: controller.signal, onProgress });
    await vi.runAllTimersAsync();

    expect(context.files.contentsByUri.size).toBe(0);
  });
});

describe('printing', () => {
  async function startHeldPrintJob() {
    const context = await createTestContext({ reactions });
    const finishPrinting = suspendPrintJobs(context);
    const controller = new AbortController();
    vi.useFakeTimers();
    const result = startExport(context, {}, { signal: controller.signal });
    await vi.advanceTimersByTimeAsync(1);
    return { context, controller, result, finishPrinting };
  }

  it.each([
    { regionCode: 'US', width: 612, height: 792 },
    { regionCode: 'CA', width: 612, height: 792 },
    { regionCode: 'DE', width: 595, height: 842 },
    { regionCode: null, width: 595, height: 842 },
  ])('uses $width by $height points in region $regionCode', async ({ regionCode, ...size }) => {
    const regionalSettings = { ...US_REGIONAL_SETTINGS, regionCode };
    const context = await createTestContext({ reactions, regionalSettings });

    await exportFile(context);

    expect(context.printer.printJobs).toMatchObject([{ layout: size }]);
  });

  it('prints the same document as the HTML format', async () => {
    const context = await createTestContext({ reactions });

    await exportFile(context, { format: 'pdf' });

    expect(context.printer.printJobs[0]!.html).toBe(await exportText(context, { format: 'html' }));
  });

  it('fails when the renderer rejects', async () => {
    const context = await createTestContext({ reactions });
    context.printer.printToFile = () => Promise.reject(new Error('ERR_PDF_NOT_RENDERED'));

    expect(await startExport(context)).toEqual({ ok: false, code: 'print_failed' });
  });

  it('fails when the renderer exceeds the timeout', async () => {
    const { result } = await startHeldPrintJob();

    await vi.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    expect(await result).toEqual({ ok: false, code: 'print_failed' });
  });

  it('is cancelled without waiting for the renderer', async () => {
    const { controller, result } = await startHeldPrintJob();

    controller.abort();

    expect(await result).toEqual({ ok: false, code: 'cancelled' });
  });

  it.each(['cancellation', 'the timeout'])('deletes a PDF that arrives after %s', async (cause) => {
    const { context, controller, finishPrinting } = await startHeldPrintJob();
    if (cause === 'cancellation') controller.abort();
    else await vi.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

    finishPrinting();
    await vi.runAllTimersAsync();

    expect(context.printer.printJobs).toHaveLength(1);
    expect(context.files.contentsByUri.size).toBe(0);
  });
});

describe('rememberExportOptions', () => {
  it('stores the format and keeps the previous name when the new one is too long', async () => {
    const context = await createTestContext({ settings: { reportName: 'Mia' } });
    const reportName = 'x'.repeat(101);

    await rememberExportOptions(context, { ...DEFAULT_EXPORT_OPTIONS, format: 'csv', reportName });

    expect(context.stores.settings.getState()).toMatchObject({
      lastExportFormat: 'csv',
      reportName: 'Mia',
    });
  });
});
