import { markReactionsInBackup } from '@/db/repositories/backup-repository';
import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { countReactions, selectReactionBatches } from '@/db/repositories/reaction-read-repository';
import { selectReminders } from '@/db/repositories/reminder-repository';
import { selectSettings, writeSettings } from '@/db/repositories/settings-repository';
import { catchBackupError } from '@dockleaf/core/backup/backup-error';
import { BACKUP_MIME_TYPE } from '@dockleaf/core/backup/backup-format';
import { writeBackupArchive, type BackupContents } from '@dockleaf/core/backup/backup-writer';
import { PRODUCT_NAME } from '@dockleaf/core/brand/brand';
import type { ProgressObserver } from '@dockleaf/core/progress';
import { createFailure, createSuccess, type Result, type Success } from '@dockleaf/core/result';
import { findUniqueFileName } from '@dockleaf/core/text/unique-name';
import type { Timestamp } from '@dockleaf/core/time/timestamp';
import { getZonedTime } from '@dockleaf/core/time/zoned-time';
import type { ServiceContext } from './app-services';
import { discardFile } from './file-cleanup-service';

export interface BackupFile extends BackupContents {
  uri: string;
  fileName: string;
  createdAt: Timestamp;
}

/** Writes the file to the cache. It needs no entitlement, and counts only after `confirmBackup`. */
export async function createBackup(
  context: ServiceContext,
  observer: ProgressObserver = {},
): Promise<Result<BackupFile, 'cancelled' | 'journal_too_large'>> {
  const result = await catchBackupError(writeBackupFile(context, observer));
  if (result.ok) return result;
  return createFailure(result.code === 'cancelled' ? 'cancelled' : 'journal_too_large');
}

export async function shareBackup(
  { shareSheet }: ServiceContext,
  backup: BackupFile,
): Promise<Success<void>> {
  await shareSheet.shareFile(backup.uri, BACKUP_MIME_TYPE);
  return createSuccess();
}

/** Records that the user saved the file. A reaction that changed since then is not in it. */
export async function confirmBackup(
  { database, stores }: ServiceContext,
  { createdAt, reactionVersions }: BackupFile,
): Promise<Success<void>> {
  const settings = await database.runTransaction(async (connection) => {
    await markReactionsInBackup(connection, reactionVersions);
    return writeSettings(connection, { lastBackupAt: createdAt, backupPromptDismissed: false });
  });
  stores.settings.setState(settings);
  return createSuccess();
}

async function writeBackupFile(
  context: ServiceContext,
  observer: ProgressObserver,
): Promise<BackupFile> {
  const { database, files, clock } = context;
  const createdAt = clock.getCurrentTime();
  const timeText = getZonedTime(createdAt, clock.getTimeZone()).toFormat('yyyy-MM-dd-HHmm');
  const baseName = `${PRODUCT_NAME}-backup-${timeText}`;
  const fileName = findUniqueFileName(baseName, 'zip', await files.listFileNames('backups'));
  const uri = files.getFileUri('backups', fileName);

  // The lock is held throughout, so that no save can change a reaction or delete one of its photos.
  return database.runExclusive(async (connection) => {
    const source = {
      createdAt,
      reportSettings: await selectSettings(connection),
      customFields: await selectCustomFields(connection),
      reminders: await selectReminders(connection),
      reactionCount: await countReactions(connection, {}),
      reactionBatches: selectReactionBatches(connection, {}),
    };
    try {
      const contents = await writeBackupArchive(files, uri, source, observer);
      return { ...contents, uri, fileName, createdAt };
    } catch (error) {
      await discardFile(context, uri);
      throw error;
    }
  });
}
