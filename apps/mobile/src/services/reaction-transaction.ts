import { selectReferencedPhotos } from '@/db/repositories/photo-repository';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { ServiceContext } from './app-services';
import { deleteUnreferencedPhotos } from './file-cleanup-service';

/**
 * Runs `operation` in a transaction. After the commit, deletes the photo files that the reaction or
 * its draft referenced before `operation` and that nothing references after it.
 */
export async function runReactionTransaction(
  context: ServiceContext,
  reactionId: string,
  operation: (connection: SqlConnection) => Promise<void>,
): Promise<void> {
  const previousFileNames = await context.database.runTransaction(async (connection) => {
    const fileNames = await selectReferencedPhotos(connection, [reactionId]);
    await operation(connection);
    return fileNames;
  });
  await deleteUnreferencedPhotos(context, previousFileNames);
}
