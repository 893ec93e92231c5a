import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { selectReminders } from '@/db/repositories/reminder-repository';
import { selectSettings } from '@/db/repositories/settings-repository';
import { createBackup } from '@/services/backup-service';
import { discardFile } from '@/services/file-cleanup-service';
import { selectBackup } from '@/services/restore-preview-service';
import { restoreBackup } from '@/services/restore-service';
import type { ProgressObserver } from '@dockleaf/core/progress';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { createDeferred } from './deferred';
import { getSuccessValue, readReactions, type TestContext } from './test-services';

export async function createBackupBytes(context: TestContext) {
  const { uri } = getSuccessValue(await createBackup(context));
  return context.files.readBytes(uri, 0, Infinity);
}

/** Picks `file` and restores it, as the Restore screen does. `observer` observes the merge. */
export async function restoreFile(
  context: TestContext,
  file: Uint8Array,
  observer?: ProgressObserver,
) {
  context.documentPicker.setSelection(file);
  const selection = await selectBackup(context);
  if (!selection.ok) return selection;
  try {
    return await restoreBackup(context, selection.value, observer);
  } finally {
    await discardFile(context, selection.value.archive.uri);
  }
}

/** Latin-1 keeps every byte, and strings are much faster to compare than arrays. */
function readPhotoAsLatin1({ files }: FakeServices, fileName: string) {
  const bytes = files.contentsByUri.get(files.getFileUri('photos', fileName));
  return bytes && Buffer.from(bytes).toString('latin1');
}

/** Returns what a backup preserves. Photos are compared by content, because their names change. */
export async function readJournal(services: FakeServices) {
  const { connection } = services;
  const { reportName, lastExportFormat } = await selectSettings(connection);
  const reactions = (await readReactions(services)).map(({ photoFileNames, ...fields }) => ({
    ...fields,
    photos: photoFileNames.map((fileName) => readPhotoAsLatin1(services, fileName)),
  }));
  const reminders = await selectReminders(connection);
  return {
    reactions,
    customFields: await selectCustomFields(connection),
    reminders: reminders.map(({ notificationIds, ...fields }) => fields),
    reportSettings: { reportName, lastExportFormat },
  };
}

/** Returns every row of every table, and every file. */
export async function readStorage({ connection, files }: FakeServices) {
  const rowsByTable: Record<string, unknown[]> = {};
  const tables = await connection.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) {
    rowsByTable[name] = await connection.queryRows(`SELECT * FROM ${name}`);
  }
  return { rowsByTable, contentsByUri: new Map(files.contentsByUri) };
}

/** Makes every append wait, and returns a function that lets them continue. */
export function suspendFileWrites({ files }: FakeServices) {
  const { appendFile } = files;
  const { promise, resolve } = createDeferred<void>();
  files.appendFile = (uri, content) => promise.then(() => appendFile(uri, content));
  return resolve;
}
