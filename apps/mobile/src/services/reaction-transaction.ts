import { selectDraft } from '@/db/repositories/draft-repository';
import { selectReaction } from '@/db/repositories/reaction-read-repository';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { ServiceContext } from './app-services';

/**
 * Runs `operation` in a transaction. After the commit, deletes the photo files that the reaction or
 * its draft referenced before `operation` and that neither references after it.
 */
export async function runReactionTransaction(
  { database, files, logError }: ServiceContext,
  reactionId: string,
  operation: (connection: SqlConnection) => Promise<void>,
): Promise<void> {
  const unreferencedFileNames = await database.runTransaction(async (connection) => {
    const fileNamesBefore = await listReferencedPhotos(connection, reactionId);
    await operation(connection);
    const fileNamesAfter = await listReferencedPhotos(connection, reactionId);
    return fileNamesBefore.filter((fileName) => !fileNamesAfter.includes(fileName));
  });

  for (const fileName of unreferencedFileNames) {
    // The change is committed, so it must not fail here. The next launch deletes a remaining file.
    await files.deleteFile(files.getFileUri('photos', fileName)).catch(logError);
  }
}

async function listReferencedPhotos(
  connection: SqlConnection,
  reactionId: string,
): Promise<string[]> {
  const reaction = await selectReaction(connection, reactionId);
  const draft = await selectDraft(connection, reactionId);
  return [...(reaction?.photoFileNames ?? []), ...(draft?.formValues.photoFileNames ?? [])];
}
