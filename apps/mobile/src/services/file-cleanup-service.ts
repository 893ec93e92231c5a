import { selectUnreferencedPhotos } from '@/db/repositories/photo-repository';
import type { ServiceContext } from './app-services';

/** A failure is only logged, because the next launch deletes any file that remains. */
export function discardFile({ files, logError }: ServiceContext, uri: string): Promise<void> {
  return files.deleteFile(uri).catch(logError);
}

export async function discardPhotos(context: ServiceContext, fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    await discardFile(context, context.files.getFileUri('photos', fileName));
  }
}

/** Deletes those of `fileNames` that no reaction and no draft references. Never rejects. */
export async function deleteUnreferencedPhotos(
  context: ServiceContext,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  // The lock is held until the files are deleted, so no reference can be added after the query.
  const deletion = context.database.runExclusive(async (connection) =>
    discardPhotos(context, await selectUnreferencedPhotos(connection, fileNames)),
  );
  await deletion.catch(context.logError);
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

/** Must not run during a photo import, whose files have no reference yet. */
async function deleteOrphanedPhotos(context: ServiceContext): Promise<void> {
  await deleteUnreferencedPhotos(context, await context.files.listFileNames('photos'));
}
