import { generateExport } from '@/services/export-service';
import type { ExportTask } from '@/services/export-task';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '@dockleaf/core/export/export-options';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { createDeferred } from './deferred';
import { getSuccessValue, type TestContext } from './test-services';

export function startExport(
  context: TestContext,
  options: Partial<ExportOptions> = {},
  taskOverrides: Partial<ExportTask> = {},
) {
  return generateExport(context, {
    options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
    signal: new AbortController().signal,
    onProgress() {},
    ...taskOverrides,
  });
}

export async function exportFile(context: TestContext, options: Partial<ExportOptions> = {}) {
  return getSuccessValue(await startExport(context, options));
}

export async function exportText(context: TestContext, options: Partial<ExportOptions> = {}) {
  return readFileText(context, (await exportFile(context, options)).uri);
}

export function readFileText({ files }: FakeServices, uri: string) {
  return Buffer.from(files.contentsByUri.get(uri)!).toString();
}

export function readSharedText(services: FakeServices) {
  return readFileText(services, services.shareSheet.sharedFiles.at(-1)!.uri);
}

/** Makes every print job wait, and returns a function that lets them continue. */
export function suspendPrintJobs({ printer }: FakeServices) {
  const { printToFile } = printer;
  const { promise, resolve } = createDeferred<void>();
  printer.printToFile = (html, layout) => promise.then(() => printToFile(html, layout));
  return resolve;
}
