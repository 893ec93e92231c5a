import Papa from 'papaparse';
import { generateExport } from '@/services/export-service';
import type { ExportTask } from '@/services/export-task';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '@dockleaf/core/export/export-options';
import type { Report } from '@dockleaf/core/export/report';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { getRecentRange } from '@dockleaf/core/time/date-range';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { createDeferred } from './deferred';
import { buildCustomField, buildReaction, TEST_DATE, TEST_TIME, TEST_TIME_ZONE } from './fixtures';
import type { TestContext } from './test-services';

export const archivedMealField = buildCustomField({ name: 'Meal', archived: true });

/** Has a value in every field. */
export const completeReaction = buildReaction({
  severity: 4,
  durationMin: 95,
  triggers: [
    { kind: 'food', detail: 'Peanut' },
    { kind: 'dust', detail: null },
  ],
  symptoms: ['rash', 'breathing_trouble'],
  reliefs: [
    { kind: 'medication', medicationName: 'Cetirizine', dose: '10 mg' },
    { kind: 'medication', medicationName: 'Epinephrine', dose: '0.3 mg' },
    { kind: 'removed_trigger', medicationName: null, dose: null },
  ],
  locationLabel: 'Thai restaurant',
  setting: 'indoor',
  stress: 0,
  notes: 'Lips tingled.',
  customValues: [{ fieldId: archivedMealField.id, value: 'Satay' }],
  photoFileNames: ['rash.jpg'],
});

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    range: getRecentRange(90, TEST_DATE),
    timeZone: TEST_TIME_ZONE,
    uses24HourClock: false,
    decimalSeparator: '.',
    reportName: '',
    customFields: [archivedMealField],
    reactions: [completeReaction],
    ...overrides,
  };
}

/** Returns reactions one minute apart, newest first. */
export function buildReactions(
  reactionCount: number,
  getOverrides: (index: number) => Partial<Reaction> = () => ({}),
) {
  return Array.from({ length: reactionCount }, (_item, index) =>
    buildReaction({ startedAt: TEST_TIME - index * MINUTE_MS, ...getOverrides(index) }),
  );
}

export function buildReactionsWithPhotos(photoCount: number) {
  return buildReactions(photoCount, (index) => ({ photoFileNames: [`${index}.jpg`] }));
}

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
  const result = await startExport(context, options);
  if (!result.ok) throw new Error(`Export failed with code ${result.code}`);
  return result.value;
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

/** Returns every record, including the disclaimer and the header. */
export function parseCsvRecords(csv: string) {
  const config = { delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<string[]>(csv, config).data;
}

/** Returns the cells of each reaction by header. */
export function parseCsvRows(csv: string) {
  const [, headers = [], ...rows] = parseCsvRecords(csv);
  return rows.map((row) => Object.fromEntries(headers.map((name, index) => [name, row[index]])));
}

/** Makes every print job wait, and returns a function that lets them continue. */
export function holdPrintJobs({ printer }: FakeServices) {
  const { printToFile } = printer;
  const { promise, resolve } = createDeferred<void>();
  printer.printToFile = (html, layout) => promise.then(() => printToFile(html, layout));
  return resolve;
}
