import { selectUnreferencedPhotos } from '@/db/repositories/photo-repository';
import type { ServiceContext } from './app-services';

/**
 * Deletes those of `fileNames` that no reaction and no draft references. A failure is only logged,
 * because the next launch deletes any file that remains.
 */
export async function deleteUnreferencedPhotos(
  { database, files, logError }: ServiceContext,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  // The lock is held until the files are deleted, so no reference can be added after the query.
  const deletion = database.runExclusive(async (connection) => {
    for (const fileName of await selectUnreferencedPhotos(connection, fileNames)) {
      await files.deleteFile(files.getFileUri('photos', fileName)).catch(logError);
    }
  });
  await deletion.catch(logError);
}

/** Must not run during a photo import, whose files have no reference yet. */
export async function deleteOrphanedPhotos(context: ServiceContext): Promise<void> {
  await deleteUnreferencedPhotos(context, await context.files.listFileNames('photos'));
}

/**
 * Deletes the temporary files and orphaned photos of earlier runs. It must be called before this
 * run writes a file. Both steps start at once, so neither sees a file that is written later.
 */
export async function deleteStaleFiles(context: ServiceContext): Promise<void> {
  await Promise.all([
    deleteOrphanedPhotos(context).catch(context.logError),
    context.files.deleteTemporaryFiles().catch(context.logError),
  ]);
}
