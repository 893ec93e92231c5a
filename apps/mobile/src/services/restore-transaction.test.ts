import { strToU8 } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { createEditForm, type ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { buildBackupFile } from '../../../../tests/support/backup-fixtures';
import {
  readJournal,
  readStorage,
  restoreFile,
} from '../../../../tests/support/backup-test-services';
import {
  buildCustomField,
  buildReaction,
  buildReminder,
  generatePhotoName,
} from '../../../../tests/support/fixtures';
import {
  readAllFiles,
  readPhotos,
  writeNamedPhoto,
} from '../../../../tests/support/photo-test-services';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { loadLatestDraft, saveDraft } from './draft-service';

const photoName = generatePhotoName();
const photoEntries = { [`photos/${photoName}`]: strToU8('archived') };
const field = buildCustomField();
const reaction = buildReaction({ photoFileNames: [photoName] });
const newerVersion = buildReaction({
  ...reaction,
  updatedAt: reaction.updatedAt + 1,
  severity: 5,
  triggers: [{ kind: 'pollen', detail: 'Birch' }],
  reliefs: [{ kind: 'rest', medicationName: null, dose: null }],
  customValues: [{ fieldId: field.id, value: 'Pasta' }],
});
const document = {
  reactions: [newerVersion, buildReaction()],
  customFields: [field],
  reminders: [buildReminder()],
  reportSettings: { reportName: 'Maya', lastExportFormat: 'csv' },
};
const file = buildBackupFile(document, photoEntries);

async function createPhone(draftChanges?: Partial<ReactionFormValues>) {
  const context = await createTestContext({ reactions: [reaction] });
  await writeNamedPhoto(context, photoName, 'stored');
  if (draftChanges) {
    await saveDraft(context, reaction.id, {
      ...createEditForm(reaction, [], '.'),
      ...draftChanges,
    });
  }
  return context;
}

describe('photos', () => {
  it('replaces the files of a replaced reaction', async () => {
    const context = await createPhone();

    await restoreFile(context, file);

    expect(readAllFiles(context)).toEqual(['archived']);
  });

  it('keeps a stored photo whose name another reaction of the backup uses', async () => {
    const context = await createPhone();
    const otherReaction = buildReaction({ startedAt: 0, photoFileNames: [photoName] });

    await restoreFile(context, buildBackupFile({ reactions: [otherReaction] }, photoEntries));

    expect((await readJournal(context)).reactions).toMatchObject([
      { photos: ['stored'] },
      { photos: ['archived'] },
    ]);
  });

  it('writes only to a generated name, whatever names the archive has', async () => {
    const context = { ...(await createTestContext()), generateId: () => 'generated' };
    const entries = { ...photoEntries, 'photos/../SQLite/dockleaf.db': strToU8('other') };

    await restoreFile(context, buildBackupFile(document, entries));

    expect([...context.files.contentsByUri.keys()]).toEqual([
      context.files.getFileUri('photos', 'generated.jpg'),
    ]);
  });
});

describe('the draft of a replaced reaction', () => {
  it('keeps what the user changed and takes the rest from the backup', async () => {
    const context = await createPhone({ notes: 'Unsaved note' });

    await restoreFile(context, file);

    expect((await loadLatestDraft(context))?.formValues).toMatchObject({
      notes: 'Unsaved note',
      severity: 5,
      triggerDetails: { pollen: 'Birch' },
      customValues: { [field.id]: 'Pasta' },
    });
  });

  it('keeps its photos when the user changed them', async () => {
    const addedName = generatePhotoName();
    const context = await createPhone({ photoFileNames: [photoName, addedName] });
    await writeNamedPhoto(context, addedName, 'added');

    await restoreFile(context, file);

    const draft = await loadLatestDraft(context);
    expect(readPhotos(context, draft!.formValues.photoFileNames)).toEqual(['stored', 'added']);
  });
});

describe('an interrupted restore', () => {
  async function readState(context: TestContext) {
    const draft = await loadLatestDraft(context);
    const photos = readAllFiles(context);
    return { ...(await readJournal(context)), photos, draftSeverity: draft?.formValues.severity };
  }

  it('leaves the journal as before or as after when any one SQL statement fails', async () => {
    const reference = await createPhone({ notes: 'Unsaved note' });
    const stateBefore = await readState(reference);
    const shouldFail = vi.fn((_sql: string) => false);
    const removeRecorder = injectStatementFailure(reference.connection, shouldFail);
    await restoreFile(reference, file);
    removeRecorder();
    const stateAfter = await readState(reference);
    const statements = shouldFail.mock.calls.map(([sql]) => sql);
    expect(stateAfter).not.toEqual(stateBefore);

    for (const [failingIndex, sql] of statements.entries()) {
      const context = await createPhone({ notes: 'Unsaved note' });
      const removeFailure = injectStatementFailure(
        context.connection,
        (_sql, index) => index === failingIndex,
      );
      const [{ status }] = await Promise.allSettled([restoreFile(context, file)]);
      removeFailure();

      expect(await readState(context), sql).toEqual(
        status === 'rejected' ? stateBefore : stateAfter,
      );
    }
  });

  it('leaves no row and no file when the disk is full', async () => {
    const context = await createPhone();
    const storageBefore = await readStorage(context);
    vi.spyOn(context.files, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreFile(context, file)).rejects.toThrow('ENOSPC');

    expect(await readStorage(context)).toEqual(storageBefore);
  });

  it('leaves no row and no file when the user cancels at the last step', async () => {
    const context = await createPhone();
    const storageBefore = await readStorage(context);
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction === 1 && controller.abort();

    const result = await restoreFile(context, file, { onProgress, signal: controller.signal });

    expect(result).toMatchObject({ code: 'cancelled' });
    expect(await readStorage(context)).toEqual(storageBefore);
  });
});
