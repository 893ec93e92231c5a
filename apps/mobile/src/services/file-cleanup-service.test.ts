import { beforeEach, describe, expect, it, vi } from 'vitest';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import { buildFormValues, buildReaction } from '../../../../tests/support/fixtures';
import {
  readAllFiles,
  storeReactionWithPhotos,
  writePhoto,
} from '../../../../tests/support/photo-test-services';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { saveDraft } from './draft-service';
import { deleteStaleFiles } from './file-cleanup-service';
import { importPhotos } from './photo-service';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Runs `operation` while a started cleanup waits for the database lock. */
async function runDuringCleanup(operation: () => Promise<unknown>) {
  await Promise.all([context.database.runTransaction(operation), deleteStaleFiles(context)]);
}

describe('deleteStaleFiles', () => {
  it('deletes exports and the copies of an interrupted import', async () => {
    await context.files.writeFile(context.files.getFileUri('exports', 'report.txt'), 'report');
    await context.photoPicker.pickPhotos('camera', 1);

    await deleteStaleFiles(context);

    expect(readAllFiles(context)).toEqual([]);
  });

  it('deletes an orphaned photo and keeps the photos of reactions', async () => {
    await storeReactionWithPhotos(context, ['saved']);
    await writePhoto(context, 'orphan');

    await deleteStaleFiles(context);

    expect(readAllFiles(context)).toEqual(['saved']);
  });

  it('keeps the photos of every draft', async () => {
    for (const content of ['first draft', 'second draft']) {
      const photoFileNames = [await writePhoto(context, content)];
      await saveDraft(context, context.generateId(), buildFormValues({ photoFileNames }));
    }

    await deleteStaleFiles(context);

    expect(readAllFiles(context)).toEqual(['first draft', 'second draft']);
  });

  it('keeps a photo that is imported while it runs', async () => {
    await writePhoto(context, 'orphan');

    await runDuringCleanup(() => importPhotos(context, 'camera', 1));

    expect(readAllFiles(context)).toEqual(['rash']);
  });

  it('keeps a temporary file that is written while it runs', async () => {
    await writePhoto(context, 'orphan');
    const backupUri = context.files.getFileUri('backups', 'backup.zip');

    await runDuringCleanup(() => context.files.writeFile(backupUri, 'backup'));

    expect(readAllFiles(context)).toEqual(['backup']);
  });

  it('keeps a photo whose reaction an open transaction is about to commit', async () => {
    const reaction = buildReaction({ photoFileNames: [await writePhoto(context, 'restored')] });

    await runDuringCleanup(() => writeReactions(context.connection, [reaction]));

    expect(readAllFiles(context)).toEqual(['restored']);
  });

  it('deletes no photo when the references cannot be read', async () => {
    await storeReactionWithPhotos(context, ['saved']);
    injectStatementFailure(context.connection, () => true);

    await deleteStaleFiles(context);

    expect(readAllFiles(context)).toEqual(['saved']);
  });

  it('continues after a deletion fails', async () => {
    await writePhoto(context, 'orphan');
    await writePhoto(context, 'orphan');
    vi.spyOn(context.files, 'deleteTemporaryFiles').mockRejectedValue(new Error('EBUSY'));
    vi.spyOn(context.files, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));

    await deleteStaleFiles(context);

    expect(readAllFiles(context)).toEqual(['orphan']);
  });

  it('runs one query, which returns no row for a referenced photo', async () => {
    await storeReactionWithPhotos(context, ['arm', 'neck']);
    const queryRows = vi.spyOn(context.connection, 'queryRows');

    await deleteStaleFiles(context);

    expect(queryRows.mock.settledResults).toEqual([{ type: 'fulfilled', value: [] }]);
  });
});
