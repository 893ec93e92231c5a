import type { StoreApi } from 'zustand/vanilla';
import { deleteAllRows, purgeDeletedContent } from '@/db/repositories/data-deletion-repository';
import { writeSettings } from '@/db/repositories/settings-repository';
import { readLocaleState } from '@/store/locale-state';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import { isDeletionConfirmed } from '@dockleaf/core/settings/deletion-confirmation';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';
import { refreshEntitlement } from './entitlement-service';
import { synchronizeReminders } from './reminder-sync-service';

export const CLEANUP_TIMEOUT_MS = 30_000;

/**
 * Rejects only when nothing was deleted. After `deletion_incomplete` the records are deleted, and
 * another call repeats the remaining steps.
 */
export async function deleteAllLocalData(
  context: ServiceContext,
  confirmationText: string,
): Promise<Result<void, 'confirmation_invalid' | 'deletion_incomplete'>> {
  if (!isDeletionConfirmed(confirmationText)) return createFailure('confirmation_invalid');

  await deleteRecords(context);
  try {
    await runCleanupSteps(context);
    await context.database.runTransaction(deleteAllRows);
  } catch (error) {
    context.logError(error);
    return createFailure('deletion_incomplete');
  }

  resetStores(context);
  void refreshEntitlement(context);
  return createSuccess();
}

/**
 * Keeps two settings until the cleanup has succeeded, so that a failure neither opens the first-run
 * screen nor turns off the app lock.
 */
async function deleteRecords({ database, stores }: ServiceContext): Promise<void> {
  const { disclaimerAcceptedAt, appLockEnabled } = stores.settings.getState();
  const settings = await database.runTransaction(async (connection) => {
    await deleteAllRows(connection);
    return writeSettings(connection, { disclaimerAcceptedAt, appLockEnabled });
  });
  stores.settings.setState(settings);
}

/** Every step runs to its end before the first failure is thrown. */
async function runCleanupSteps(context: ServiceContext): Promise<void> {
  const steps = [
    context.database.runExclusive(purgeDeletedContent),
    synchronizeReminders(context),
    deletePhotoFiles(context),
    context.files.deleteTemporaryFiles(),
  ];
  const outcomes = await applyTimeout(Promise.allSettled(steps), CLEANUP_TIMEOUT_MS);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

async function deletePhotoFiles({ files }: ServiceContext): Promise<void> {
  const fileNames = await files.listFileNames('photos');
  await Promise.all(fileNames.map((name) => files.deleteFile(files.getFileUri('photos', name))));
}

function resetStores({ stores, clock, deviceInfo }: ServiceContext): void {
  const { locale, ...otherStores } = stores;
  for (const store of Object.values<StoreApi<object>>(otherStores)) {
    store.setState(store.getInitialState(), true);
  }
  // The initial state of `locale` holds the date and time zone of the launch.
  locale.setState(readLocaleState(clock, deviceInfo));
}
