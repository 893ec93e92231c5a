import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { buildFormValues } from '../../../../tests/support/fixtures';
import {
  readAllFiles,
  storeReactionWithPhotos,
  writePhoto,
} from '../../../../tests/support/photo-test-services';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { deleteAllLocalData } from './data-deletion-service';
import { discardDraft, saveDraft } from './draft-service';
import { saveReaction } from './editor-service';
import { deleteReaction } from './reaction-service';

let context: TestContext;
let reaction: Reaction;

beforeEach(async () => {
  context = await createTestContext();
  reaction = await storeReactionWithPhotos(context, ['saved']);
});

/** Stores a draft that removes the photo `saved` and adds the photo `added`. */
async function replacePhotoInDraft() {
  const formValues = buildFormValues({ photoFileNames: [await writePhoto(context, 'added')] });
  await saveDraft(context, reaction.id, formValues);
  return { reactionId: reaction.id, formValues };
}

describe('deleting a reaction', () => {
  it('deletes its photos and those of its draft', async () => {
    await replacePhotoInDraft();

    await deleteReaction(context, reaction.id);

    expect(readAllFiles(context)).toEqual([]);
  });

  it('keeps the photos of other reactions', async () => {
    await storeReactionWithPhotos(context, ['other']);

    await deleteReaction(context, reaction.id);

    expect(readAllFiles(context)).toEqual(['other']);
  });

  it('succeeds when a file cannot be deleted', async () => {
    vi.spyOn(context.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));

    expect(await deleteReaction(context, reaction.id)).toMatchObject({ ok: true });
  });
});

describe('changing a draft', () => {
  it('keeps a removed photo that the saved reaction references', async () => {
    await replacePhotoInDraft();

    expect(readAllFiles(context)).toEqual(['added', 'saved']);
  });

  it('deletes a removed photo that was never saved', async () => {
    await replacePhotoInDraft();

    await saveDraft(context, reaction.id, buildFormValues({ photoFileNames: [] }));

    expect(readAllFiles(context)).toEqual(['saved']);
  });
});

describe('discarding a draft', () => {
  it('deletes only the photos that the form added', async () => {
    await replacePhotoInDraft();

    await discardDraft(context, reaction.id);

    expect(readAllFiles(context)).toEqual(['saved']);
  });

  it('keeps a saved photo that the draft also references', async () => {
    const { id, photoFileNames } = reaction;
    await saveDraft(context, id, buildFormValues({ photoFileNames }));

    await discardDraft(context, id);

    expect(readAllFiles(context)).toEqual(['saved']);
  });
});

describe('saving a reaction', () => {
  it('deletes the removed photo and keeps the added one', async () => {
    await saveReaction(context, await replacePhotoInDraft());

    expect(readAllFiles(context)).toEqual(['added']);
  });

  it('deletes nothing when the commit fails', async () => {
    const input = await replacePhotoInDraft();
    injectStatementFailure(context.connection, (sql) => sql === 'COMMIT');

    await expect(saveReaction(context, input)).rejects.toThrow('Injected failure');

    expect(readAllFiles(context)).toEqual(['added', 'saved']);
  });
});

describe('deleting all local data', () => {
  it('deletes saved, drafted and cached photos', async () => {
    await replacePhotoInDraft();
    await context.photoPicker.pickPhotos('camera', 1);

    await deleteAllLocalData(context, 'DELETE');

    expect(readAllFiles(context)).toEqual([]);
  });
});
