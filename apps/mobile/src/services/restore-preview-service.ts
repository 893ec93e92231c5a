import { selectStoredReactions } from '@/db/repositories/backup-repository';
import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { selectReminders } from '@/db/repositories/reminder-repository';
import { selectSettings } from '@/db/repositories/settings-repository';
import {
  BackupError,
  catchBackupError,
  type BackupResult,
} from '@dockleaf/core/backup/backup-error';
import { BACKUP_MIME_TYPE, type BackupDocument } from '@dockleaf/core/backup/backup-format';
import { readBackupArchive, type BackupArchive } from '@dockleaf/core/backup/backup-reader';
import {
  planRestore,
  type RestorePlan,
  type RestoreSummary,
} from '@dockleaf/core/backup/restore-plan';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { assertNotCancelled, type ProgressObserver } from '@dockleaf/core/progress';
import type { ServiceContext } from './app-services';
import { discardFile } from './file-cleanup-service';

/** Mail and cloud providers on Android give a ZIP file one of these types. */
const PICKER_MIME_TYPES = [
  BACKUP_MIME_TYPE,
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export interface RestorePreview {
  archive: BackupArchive;
  summary: RestoreSummary;
}

/**
 * Lets the user pick a file, validates all of it, and computes what a restore would change. After
 * a success, the caller passes `archive.uri` to `discardFile` once it has no more use for it.
 */
export function selectBackup(
  context: ServiceContext,
  observer: ProgressObserver = {},
): Promise<BackupResult<RestorePreview>> {
  return catchBackupError(previewPickedFile(context, observer));
}

export async function loadRestorePlan(
  connection: SqlConnection,
  document: BackupDocument,
): Promise<RestorePlan> {
  return planRestore(document, {
    reportSettings: await selectSettings(connection),
    customFields: await selectCustomFields(connection),
    reminders: await selectReminders(connection),
    reactionsById: await selectStoredReactions(connection),
  });
}

async function previewPickedFile(
  context: ServiceContext,
  observer: ProgressObserver,
): Promise<RestorePreview> {
  const { database, documentPicker, files } = context;
  const uri = await documentPicker.pickDocument(PICKER_MIME_TYPES);
  if (uri === null) throw new BackupError('cancelled');
  try {
    const archive = await readBackupArchive({ files, uri }, observer);
    const { summary } = await database.runExclusive((connection) =>
      loadRestorePlan(connection, archive.document),
    );
    assertNotCancelled(observer);
    return { archive, summary };
  } catch (error) {
    await discardFile(context, uri);
    throw error;
  }
}
