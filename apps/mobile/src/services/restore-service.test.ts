import { describe, expect, it, vi } from 'vitest';
import { BACKUP_TIME, buildBackupFile } from '../../../../tests/support/backup-fixtures';
import {
  readJournal,
  readStorage,
  restoreFile,
} from '../../../../tests/support/backup-test-services';
import {
  buildFormValues,
  buildReaction,
  buildReminder,
  TEST_TIME,
} from '../../../../tests/support/fixtures';
import {
  createTestContext,
  getSuccessValue,
  readReactions,
} from '../../../../tests/support/test-services';
import { loadBackupStatus } from './backup-status-service';
import { saveReaction } from './editor-service';
import { selectBackup } from './restore-preview-service';
import { restoreBackup } from './restore-service';

const reaction = buildReaction({ symptoms: ['rash', 'itching'] });
const newerVersion = buildReaction({
  id: reaction.id,
  updatedAt: reaction.updatedAt + 1,
  triggers: [{ kind: 'food', detail: 'Kiwi' }],
  symptoms: ['swelling'],
});

describe('selectBackup', () => {
  it('counts what would be added, updated and left as it is', async () => {
    const unchanged = buildReaction();
    const context = await createTestContext({ reactions: [reaction, unchanged] });
    const reactions = [newerVersion, unchanged, buildReaction(), buildReaction()];
    context.documentPicker.setSelection(buildBackupFile({ reactions }));

    const { summary } = getSuccessValue(await selectBackup(context));

    expect(summary).toMatchObject({
      addedReactionCount: 2,
      updatedReactionCount: 1,
      unchangedReactionCount: 1,
    });
  });

  it('writes nothing to the journal', async () => {
    const context = await createTestContext();
    context.documentPicker.setSelection(buildBackupFile({ reactions: [reaction] }));

    await selectBackup(context);

    expect(await readReactions(context)).toEqual([]);
  });

  it.each([
    ['invalid', { ...reaction, severity: 9 }, 'severity'],
    ['null', null, null],
  ])(
    'names record 3 of 13 when it is %s, and changes nothing',
    async (_kind, record, propertyName) => {
      const context = await createTestContext({ reactions: [buildReaction()] });
      const storageBefore = await readStorage(context);
      const reactions = Array.from({ length: 13 }, (_, index) =>
        index === 2 ? record : buildReaction(),
      );

      const result = await restoreFile(context, buildBackupFile({ reactions }));

      expect(result).toMatchObject({ location: { index: 2, recordCount: 13, propertyName } });
      expect(await readStorage(context)).toEqual(storageBefore);
    },
  );
});

describe('restoring reactions', () => {
  it('needs a subscription', async () => {
    const context = await createTestContext({ billingState: 'lapsed' });

    const result = await restoreFile(context, buildBackupFile({ reactions: [reaction] }));

    expect(result).toMatchObject({ code: 'subscription_required' });
    expect(await readReactions(context)).toEqual([]);
  });

  it('has five reactions after the same five are restored twice', async () => {
    const context = await createTestContext();
    const file = buildBackupFile({ reactions: Array.from({ length: 5 }, () => buildReaction()) });

    await restoreFile(context, file);
    await restoreFile(context, file);

    expect(await readReactions(context)).toHaveLength(5);
  });

  it('keeps a reaction that only the phone has', async () => {
    const context = await createTestContext({ reactions: [reaction] });

    await restoreFile(context, buildBackupFile({ reactions: [buildReaction()] }));

    expect(await readReactions(context)).toContainEqual(reaction);
  });

  it.each([
    ['the backup', reaction, newerVersion],
    ['the phone', newerVersion, reaction],
    ['the phone after a tie', newerVersion, { ...reaction, updatedAt: newerVersion.updatedAt }],
  ])('takes the newer version, with its child rows, from %s', async (_side, stored, archived) => {
    const context = await createTestContext({ reactions: [stored] });

    await restoreFile(context, buildBackupFile({ reactions: [archived] }));

    expect(await readReactions(context)).toEqual([newerVersion]);
  });

  it('keeps an edit that was saved after the preview', async () => {
    const context = await createTestContext({ reactions: [reaction] });
    context.documentPicker.setSelection(buildBackupFile({ reactions: [newerVersion] }));
    const preview = getSuccessValue(await selectBackup(context));
    await saveReaction(context, {
      reactionId: reaction.id,
      formValues: buildFormValues({ notes: 'Latest' }),
    });

    await restoreBackup(context, preview);

    expect(await readReactions(context)).toMatchObject([{ notes: 'Latest' }]);
  });

  it('counts as backed up only the versions that the file holds', async () => {
    const unchanged = buildReaction();
    const context = await createTestContext({ reactions: [newerVersion, unchanged] });

    await restoreFile(
      context,
      buildBackupFile({ reactions: [reaction, unchanged, buildReaction()] }),
    );

    expect(await loadBackupStatus(context)).toEqual({ reactionCount: 3, notInBackupCount: 1 });
  });
});

describe('restoring reminders', () => {
  const reminder = buildReminder();
  const file = buildBackupFile({ reminders: [reminder], reactions: [reaction] });

  it('schedules an enabled reminder', async () => {
    const context = await createTestContext();

    await restoreFile(context, file);

    expect(context.notifications.store.getState().scheduled).toMatchObject([
      { title: reminder.label },
    ]);
  });

  it('keeps the settings of a reminder that the phone has', async () => {
    const changes = { time: '07:30', enabled: false };
    const context = await createTestContext({ reminders: [{ ...reminder, ...changes }] });

    await restoreFile(context, file);

    expect((await readJournal(context)).reminders).toMatchObject([changes]);
  });

  it('stores a reminder as disabled when the user refuses notifications', async () => {
    const context = await createTestContext();
    context.notifications.store.setState({ permission: 'requestable', promptResult: 'denied' });

    const result = await restoreFile(context, file);

    expect(result).toMatchObject({ value: { reminderProblem: 'permission_missing' } });
    expect((await readJournal(context)).reminders).toMatchObject([{ enabled: false }]);
  });

  it('asks for no permission when every new reminder is disabled', async () => {
    const context = await createTestContext();
    context.notifications.store.setState({ permission: 'requestable' });

    await restoreFile(context, buildBackupFile({ reminders: [{ ...reminder, enabled: false }] }));

    expect(context.notifications.store.getState().permission).toBe('requestable');
  });

  it.each([
    ['getPermission', 'permission_missing'],
    ['scheduleNotification', 'scheduling_failed'],
  ] as const)('still restores the reactions when %s rejects', async (method, reminderProblem) => {
    const context = await createTestContext();
    vi.spyOn(context.notifications, method).mockRejectedValue(new Error('Unavailable'));

    expect(await restoreFile(context, file)).toMatchObject({ value: { reminderProblem } });
    expect(await readReactions(context)).toEqual([reaction]);
  });

  it('fills the limit with enabled reminders first, and reports the rest', async () => {
    const context = await createTestContext({
      reminders: Array.from({ length: 9 }, () => buildReminder()),
    });
    const disabledReminder = buildReminder({ enabled: false });

    const result = await restoreFile(
      context,
      buildBackupFile({ reminders: [disabledReminder, reminder] }),
    );

    expect(getSuccessValue(result).summary.skippedReminders).toMatchObject([
      { id: disabledReminder.id },
    ]);
    expect((await readJournal(context)).reminders).toHaveLength(10);
  });
});

describe('restoring settings', () => {
  it('sets only the report settings that the phone has not changed', async () => {
    const context = await createTestContext({ settings: { reportName: 'Sam' } });

    await restoreFile(
      context,
      buildBackupFile({ reportSettings: { reportName: 'Maya', lastExportFormat: 'csv' } }),
    );

    expect(context.stores.settings.getState()).toMatchObject({
      reportName: 'Sam',
      lastExportFormat: 'csv',
    });
  });

  it('ignores any other setting in the file', async () => {
    const context = await createTestContext({ settings: { appLockEnabled: true } });
    const reportSettings = { reportName: 'Maya', lastExportFormat: 'pdf', appLockEnabled: false };

    await restoreFile(context, buildBackupFile({ reportSettings }));

    expect(context.stores.settings.getState().appLockEnabled).toBe(true);
  });

  it.each([
    [null, BACKUP_TIME],
    [TEST_TIME, TEST_TIME],
  ])('moves lastBackupAt only forward, from %s', async (lastBackupAt, expected) => {
    const context = await createTestContext({ settings: { lastBackupAt } });

    await restoreFile(context, buildBackupFile({ reactions: [reaction] }));

    expect(context.stores.settings.getState().lastBackupAt).toBe(expected);
  });
});
