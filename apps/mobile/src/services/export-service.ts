import { renderCsvReport } from '@dockleaf/core/export/csv-report';
import { createExportFileName, type ExportFile } from '@dockleaf/core/export/export-file';
import {
  exportOptionsSchema,
  shouldEmbedPhotos,
  type ExportOptions,
} from '@dockleaf/core/export/export-options';
import { findScopeError, type ScopeErrorCode } from '@dockleaf/core/export/export-scope';
import { renderHtmlReport } from '@dockleaf/core/export/html/html-report';
import { getPageLayout } from '@dockleaf/core/export/page-layout';
import type { Report } from '@dockleaf/core/export/report';
import { renderTextReport } from '@dockleaf/core/export/text-report';
import { createProgressCounter, reportProgress } from '@dockleaf/core/progress';
import { createFailure, createSuccess, type Failure, type Result } from '@dockleaf/core/result';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';
import { loadReport, loadReportPhotos } from './export-report-service';
import { loadExportScope } from './export-scope-service';
import { createStageObserver, type ExportTask } from './export-task';
import { updateSettings } from './settings-service';

export const PRINT_TIMEOUT_MS = 120_000;

type GenerationErrorCode = ScopeErrorCode | 'options_invalid' | 'print_failed';

/** Resolves as soon as the task is cancelled. The work then stops at its next progress step. */
export async function generateExport(
  context: ServiceContext,
  task: ExportTask,
): Promise<Result<ExportFile, GenerationErrorCode | 'subscription_required' | 'cancelled'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  const { data: options } = exportOptionsSchema.safeParse(task.options);
  if (!options) return createFailure('options_invalid');
  return Promise.race([
    waitForCancellation(task.signal),
    createExportFile(context, { ...task, options }),
  ]);
}

/** Stores the format, and the name if it is valid, as the initial options of the next export. */
export async function rememberExportOptions(
  context: ServiceContext,
  { format, reportName }: ExportOptions,
): Promise<void> {
  const name = exportOptionsSchema.shape.reportName.safeParse(reportName);
  await updateSettings(context, {
    lastExportFormat: format,
    ...(name.success && { reportName: name.data }),
  });
}

async function createExportFile(
  context: ServiceContext,
  task: ExportTask,
): Promise<Result<ExportFile, GenerationErrorCode>> {
  const { files, stores } = context;
  const { dates, format } = task.options;
  const scope = await loadExportScope(context, { ...stores.locale.getState(), dates });
  const scopeError = findScopeError(scope, task.options);
  if (scopeError) return createFailure(scopeError);

  const fileName = createExportFileName(scope.range, format, await files.listFileNames('exports'));
  const uri = files.getFileUri('exports', fileName);
  const report = await loadReport(context, scope, task);
  const content = await renderContent(context, report, task);
  if (format === 'pdf') {
    const printResult = await printPdf(context, content, task);
    if (!printResult.ok) return printResult;
    await files.moveFile(printResult.value, uri);
  } else {
    await files.writeFile(uri, content);
  }

  const byteCount = await files.getFileSize(uri);
  if (!byteCount) throw new Error(`Export file at uri ${uri} has byteCount ${byteCount}`);
  return createSuccess({ uri, format, byteCount, scope, report });
}

async function renderContent(
  context: ServiceContext,
  report: Report,
  task: ExportTask,
): Promise<string> {
  const observer = createStageObserver(task, 'rendering');
  const advanceProgress = createProgressCounter(observer, report.reactions.length);
  const chunks: string[] = [];
  for (const chunk of await createChunkGenerator(context, report, task.options)) {
    chunks.push(chunk);
    await advanceProgress(1);
  }
  return chunks.join('');
}

async function createChunkGenerator(
  context: ServiceContext,
  report: Report,
  options: ExportOptions,
): Promise<Generator<string>> {
  if (options.format === 'csv') return renderCsvReport(report);
  if (options.format === 'txt') return renderTextReport(report);
  const photos = shouldEmbedPhotos(options) ? await loadReportPhotos(context, report) : null;
  return renderHtmlReport(report, photos);
}

/** Resolves to the URI of the print module's file. */
async function printPdf(
  { printer, files, stores, logError }: ServiceContext,
  html: string,
  task: ExportTask,
): Promise<Result<string, 'print_failed'>> {
  reportProgress(createStageObserver(task, 'printing'), 0);
  const printJob = printer.printToFile(html, getPageLayout(stores.locale.getState().regionCode));
  try {
    const uri = await applyTimeout(printJob, PRINT_TIMEOUT_MS);
    if (!task.signal.aborted) return createSuccess(uri);
  } catch (error) {
    logError(error);
  }
  // A print job cannot be stopped, so its file is deleted whenever it arrives.
  void Promise.allSettled([printJob.then((uri) => files.deleteFile(uri))]);
  return createFailure('print_failed');
}

function waitForCancellation(signal: AbortSignal): Promise<Failure<'cancelled'>> {
  return new Promise((resolve) => {
    const failure = createFailure('cancelled');
    if (signal.aborted) resolve(failure);
    signal.addEventListener('abort', () => resolve(failure));
  });
}
