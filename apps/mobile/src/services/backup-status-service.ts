// The Journal imports this module at launch, so it must not import the reader or the writer.
import { countReactionsNotInBackup } from '@/db/repositories/backup-repository';
import { countReactions } from '@/db/repositories/reaction-read-repository';
import type { Success } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { updateSettings } from './settings-service';

export const BACKUP_PROMPT_THRESHOLD = 20;

export interface BackupStatus {
  reactionCount: number;
  notInBackupCount: number;
}

export function loadBackupStatus({ database }: ServiceContext): Promise<BackupStatus> {
  return database.runExclusive(async (connection) => {
    const reactionCount = await countReactions(connection, {});
    const notInBackupCount = await countReactionsNotInBackup(connection, reactionCount);
    return { reactionCount, notInBackupCount };
  });
}

export async function isBackupDue({ database }: ServiceContext): Promise<boolean> {
  const notInBackupCount = await database.runExclusive((connection) =>
    countReactionsNotInBackup(connection, BACKUP_PROMPT_THRESHOLD),
  );
  return notInBackupCount === BACKUP_PROMPT_THRESHOLD;
}

/** Hides the prompt until a backup has been confirmed and the next one is due. */
export function dismissBackupPrompt(context: ServiceContext): Promise<Success<void>> {
  return updateSettings(context, { backupPromptDismissed: true });
}
