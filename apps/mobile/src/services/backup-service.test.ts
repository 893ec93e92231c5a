import { unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '@dockleaf/core/time/timestamp';
import { readBackupJson } from '../../../../tests/support/backup-fixtures';
import { createBackupBytes, restoreFile } from '../../../../tests/support/backup-test-services';
import {
  buildFormValues,
  buildReaction,
  buildReactions,
  buildReminder,
  generatePhotoName,
  TEST_TIME,
} from '../../../../tests/support/fixtures';
import { writeNamedPhoto } from '../../../../tests/support/photo-test-services';
import {
  createTestContext,
  getSuccessValue,
  readReactions,
} from '../../../../tests/support/test-services';
import { confirmBackup, createBackup } from './backup-service';
import { isBackupDue, loadBackupStatus } from './backup-status-service';
import { deleteAllLocalData } from './data-deletion-service';
import { saveReaction } from './editor-service';
import { selectBackup } from './restore-preview-service';

describe('createBackup', () => {
  it('needs no subscription', async () => {
    const reactions = [buildReaction()];
    const context = await createTestContext({ billingState: 'lapsed', reactions });

    expect(readBackupJson(await createBackupBytes(context)).reactions).toEqual(reactions);
  });

  it('names the file by the local date and time', async () => {
    const backup = getSuccessValue(await createBackup(await createTestContext()));

    expect(backup.fileName).toBe('Dockleaf-backup-2027-05-12-0945.zip');
  });

  it('leaves out the entitlement and the other state of this phone', async () => {
    const reminder = buildReminder({ notificationIds: ['scheduled'] });
    const settings = { appLockEnabled: true, reportName: 'Maya', lastBackupAt: TEST_TIME };
    const context = await createTestContext({ reminders: [reminder], settings });

    expect(readBackupJson(await createBackupBytes(context))).toEqual({
      format: 'dockleaf-backup',
      version: 1,
      createdAt: TEST_TIME,
      reportSettings: { reportName: 'Maya', lastExportFormat: 'pdf' },
      customFields: [],
      reminders: [{ ...reminder, notificationIds: undefined }],
      reactions: [],
    });
  });

  it('leaves out a photo that no reaction lists', async () => {
    const context = await createTestContext();
    await writeNamedPhoto(context, generatePhotoName(), 'pixels');

    expect(Object.keys(unzipSync(await createBackupBytes(context)))).toEqual(['journal.json']);
  });

  it('reports progress after each batch', async () => {
    const context = await createTestContext({ reactions: buildReactions(1000) });
    const fractions: number[] = [];

    await createBackup(context, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([0, 0.5, 1]);
  });

  it('leaves no file after a cancel', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });

    const result = await createBackup(context, { signal: AbortSignal.abort() });

    expect(result).toMatchObject({ code: 'cancelled' });
    expect(await context.files.listFileNames('backups')).toEqual([]);
  });

  it('keeps an earlier file of the same minute after a cancel', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });
    const { fileName } = getSuccessValue(await createBackup(context));

    await createBackup(context, { signal: AbortSignal.abort() });

    expect(await context.files.listFileNames('backups')).toEqual([fileName]);
  });

  it('leaves no file when the disk is full', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });
    vi.spyOn(context.files, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(createBackup(context)).rejects.toThrow('ENOSPC');

    expect(await context.files.listFileNames('backups')).toEqual([]);
  });
});

describe('a photo whose file is missing', () => {
  const reaction = buildReaction({ photoFileNames: [generatePhotoName()] });

  it('is counted', async () => {
    const context = await createTestContext({ reactions: [reaction] });

    expect(await createBackup(context)).toMatchObject({ value: { missingPhotoCount: 1 } });
  });

  it('does not keep its reaction from being restored', async () => {
    const file = await createBackupBytes(await createTestContext({ reactions: [reaction] }));
    const target = await createTestContext();

    await restoreFile(target, file);

    expect(await readReactions(target)).toEqual([{ ...reaction, photoFileNames: [] }]);
  });
});

describe('confirmBackup', () => {
  async function createUnconfirmedBackup() {
    const reactions = buildReactions(3);
    const context = await createTestContext({
      reactions,
      settings: { backupPromptDismissed: true },
    });
    return { context, reactions, backup: getSuccessValue(await createBackup(context)) };
  }

  it('is needed before the reactions count as backed up', async () => {
    const { context } = await createUnconfirmedBackup();

    expect(await loadBackupStatus(context)).toEqual({ reactionCount: 3, notInBackupCount: 3 });
  });

  it('records the time at which the file was created', async () => {
    const { context, backup } = await createUnconfirmedBackup();
    context.clock.advanceTime(HOUR_MS);

    await confirmBackup(context, backup);

    expect(context.stores.settings.getState().lastBackupAt).toBe(TEST_TIME);
  });

  it('skips a reaction that changed after the file was created', async () => {
    const { context, reactions, backup } = await createUnconfirmedBackup();
    await saveReaction(context, { reactionId: reactions[0]!.id, formValues: buildFormValues() });

    await confirmBackup(context, backup);

    expect(await loadBackupStatus(context)).toEqual({ reactionCount: 3, notInBackupCount: 1 });
  });

  it('lets a dismissed prompt return for the next backup', async () => {
    const { context, backup } = await createUnconfirmedBackup();

    await confirmBackup(context, backup);

    expect(context.stores.settings.getState().backupPromptDismissed).toBe(false);
  });
});

describe('isBackupDue', () => {
  it.each([
    [19, false],
    [20, true],
    [21, true],
  ])('with %i reactions in no backup is %s', async (count, expected) => {
    const context = await createTestContext({ reactions: buildReactions(count) });

    expect(await isBackupDue(context)).toBe(expected);
  });
});

it('leaves no backup file and no copy of the picker after all local data is deleted', async () => {
  const context = await createTestContext({ reactions: [buildReaction()] });
  context.documentPicker.setSelection(await createBackupBytes(context));
  await selectBackup(context);
  expect(context.files.contentsByUri.size).toBe(2);

  await deleteAllLocalData(context, 'DELETE');

  expect(context.files.contentsByUri.size).toBe(0);
});
