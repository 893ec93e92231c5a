import { markReactionsInBackup } from '@/db/repositories/backup-repository';
import { writeCustomFields } from '@/db/repositories/custom-field-repository';
import {
  selectReferencedPhotos,
  selectUnreferencedPhotos,
} from '@/db/repositories/photo-repository';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import { writeReminders } from '@/db/repositories/reminder-repository';
import { selectSettings, writeSettings } from '@/db/repositories/settings-repository';
import { estimateWork, splitIntoBatches } from '@dockleaf/core/backup/backup-progress';
import type { BackupArchive } from '@dockleaf/core/backup/backup-reader';
import type { RestoreSummary } from '@dockleaf/core/backup/restore-plan';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import {
  assertNotCancelled,
  createProgressCounter,
  type AdvanceProgress,
  type ProgressObserver,
} from '@dockleaf/core/progress';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import type { Settings } from '@dockleaf/core/settings/settings';
import type { Timestamp } from '@dockleaf/core/time/timestamp';
import type { ServiceContext } from './app-services';
import { rebaseDrafts } from './draft-service';
import { discardPhotos } from './file-cleanup-service';
import { extractPhotos, renamePhotos } from './restore-photos';
import { loadRestorePlan } from './restore-preview-service';

interface RestoreRequest {
  archive: BackupArchive;
  /** When false, the added reminders are stored as disabled. */
  canNotify: boolean;
  observer: ProgressObserver;
}

/** Writes every row and photo, or none. */
export async function runRestoreTransaction(
  context: ServiceContext,
  { archive, canNotify, observer }: RestoreRequest,
): Promise<RestoreSummary> {
  const { document } = archive;
  let extractedNames: string[] = [];

  const transaction = context.database.runTransaction(async (connection) => {
    // The journal may have changed since the preview, so the plan is computed again.
    const { summary, ...plan } = await loadRestorePlan(connection, document);
    const { reactions, photoRenames } = renamePhotos(plan.reactions, context.generateId);
    const reactionIds = reactions.map(({ id }) => id);
    const previousNames = await selectReferencedPhotos(connection, reactionIds);
    extractedNames = photoRenames.map(({ fileName }) => fileName);

    const work = estimateWork({ reactionCount: reactions.length, photoCount: photoRenames.length });
    const advanceProgress = createProgressCounter(observer, work);
    await extractPhotos(archive, photoRenames, advanceProgress);
    await writeCustomFields(connection, plan.customFields);
    await rebaseDrafts(context, connection, reactions);
    await restoreReactions(connection, reactions, advanceProgress);
    await markReactionsInBackup(connection, document.reactions);
    await restoreReminders(connection, summary, canNotify);
    const settings = await restoreSettings(connection, summary, document.createdAt);
    const replacedNames = await selectUnreferencedPhotos(connection, previousNames);
    assertNotCancelled(observer);
    return { summary, settings, replacedNames };
  });

  const { summary, settings, replacedNames } = await transaction.catch(async (error: unknown) => {
    // No query checks for references, because the database may be the cause of the failure.
    await discardPhotos(context, extractedNames);
    throw error;
  });
  context.stores.settings.setState(settings);
  await discardPhotos(context, replacedNames);
  return summary;
}

async function restoreReactions(
  connection: SqlConnection,
  reactions: Reaction[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const batch of splitIntoBatches(reactions)) {
    await writeReactions(connection, batch);
    await advanceProgress(estimateWork({ reactionCount: batch.length }));
  }
}

function restoreReminders(
  connection: SqlConnection,
  { addedReminders }: RestoreSummary,
  canNotify: boolean,
): Promise<void> {
  const reminders = addedReminders.map((reminder) => ({
    ...reminder,
    enabled: reminder.enabled && canNotify,
    notificationIds: [],
  }));
  return writeReminders(connection, reminders);
}

/** A file that is being restored was saved, so it also counts as a backup. */
async function restoreSettings(
  connection: SqlConnection,
  { reportSettingChanges }: RestoreSummary,
  createdAt: Timestamp,
): Promise<Settings> {
  const { lastBackupAt } = await selectSettings(connection);
  return writeSettings(connection, {
    ...reportSettingChanges,
    lastBackupAt: Math.max(lastBackupAt ?? createdAt, createdAt),
  });
}
