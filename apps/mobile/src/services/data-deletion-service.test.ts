import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { EMPTY_FILTERS } from '@dockleaf/core/journal/journal-filters';
import { INITIAL_SETTINGS } from '@dockleaf/core/settings/settings';
import { DAY_MS } from '@dockleaf/core/time/timestamp';
import {
  buildCustomField,
  buildFormValues,
  buildReaction,
  buildReminder,
  TEST_TIME,
} from '../../../../tests/support/fixtures';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import {
  createTestContext,
  readReactions,
  type TestContext,
  type TestOptions,
} from '../../../../tests/support/test-services';
import { CLEANUP_TIMEOUT_MS, deleteAllLocalData } from './data-deletion-service';
import { saveDraft } from './draft-service';
import { hasEntitlement } from './entitlement-service';
import { synchronizeReminders } from './reminder-sync-service';

const MARKER = 'privatemarker';

/** Stores `MARKER` in every column that holds user text, and a file in every directory. */
async function createFilledContext(options: TestOptions = {}) {
  const field = buildCustomField({ name: MARKER, type: 'choice', choices: [MARKER, 'Other'] });
  const reaction = buildReaction({
    notes: `${MARKER} `.repeat(140),
    locationLabel: MARKER,
    triggers: [{ kind: 'food', detail: MARKER }],
    reliefs: [{ kind: 'medication', medicationName: MARKER, dose: MARKER }],
    customValues: [{ fieldId: field.id, value: MARKER }],
    photoFileNames: ['file.jpg'],
  });
  const context = await createTestContext({
    reactions: [reaction],
    customFields: [field],
    reminders: [buildReminder({ label: MARKER })],
    settings: { reportName: MARKER, appLockEnabled: true },
    ...options,
  });
  await saveDraft(context, context.generateId(), buildFormValues({ notes: MARKER }));
  await synchronizeReminders(context);
  for (const directory of ['photos', 'exports', 'backups'] as const) {
    await context.files.writeFile(context.files.getFileUri(directory, 'file.jpg'), MARKER);
  }
  return context;
}

async function listTablesWithRows({ connection }: TestContext) {
  const tables = await connection.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const selects = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name}`);
  return connection.queryRows(selects.join(' UNION '));
}

function listFilesWithMarker(directory: string) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter(({ name }) => readFileSync(path.join(directory, name)).includes(MARKER));
}

describe('the confirmation text', () => {
  it.each(['DELETE', 'delete', ' Delete '])('accepts %j', async (text) => {
    const context = await createFilledContext();

    await deleteAllLocalData(context, text);

    expect(await readReactions(context)).toEqual([]);
  });

  it.each(['', 'DELET', 'do not delete'])('deletes nothing for %j', async (text) => {
    const context = await createFilledContext();

    const result = await deleteAllLocalData(context, text);

    expect(result).toEqual({ ok: false, code: 'confirmation_invalid' });
    expect(await readReactions(context)).toHaveLength(1);
  });
});

describe('deleteAllLocalData', () => {
  it('empties every table, without a subscription', async () => {
    const context = await createFilledContext({ billingState: 'unreachable' });

    await deleteAllLocalData(context, 'DELETE');

    expect(await listTablesWithRows(context)).toEqual([]);
  });

  it('empties a table that a later migration adds', async () => {
    const context = await createFilledContext({ billingState: 'unreachable' });
    await context.connection.executeScript(`
      CREATE TABLE reaction_tags (reaction_id TEXT REFERENCES reactions);
      INSERT INTO reaction_tags SELECT id FROM reactions;`);

    await deleteAllLocalData(context, 'DELETE');

    expect(await listTablesWithRows(context)).toEqual([]);
  });

  it('leaves no deleted text in any database file', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'dockleaf-deletion-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const context = await createFilledContext({ databasePath: path.join(directory, 'journal.db') });
    await context.connection.executeScript('PRAGMA wal_checkpoint(PASSIVE)');
    expect(listFilesWithMarker(directory)).toHaveLength(2);

    await deleteAllLocalData(context, 'DELETE');

    expect(listFilesWithMarker(directory)).toEqual([]);
  });

  it('deletes the photos and the generated files', async () => {
    const context = await createFilledContext();

    await deleteAllLocalData(context, 'DELETE');

    expect([...context.files.contentsByUri.keys()]).toEqual([]);
  });

  it('leaves no notification scheduled or displayed', async () => {
    const context = await createFilledContext();
    context.clock.advanceTime(DAY_MS);
    context.notifications.fireDueNotifications();

    await deleteAllLocalData(context, 'DELETE');

    expect(context.notifications.store.getState()).toMatchObject({ scheduled: [], displayed: [] });
  });

  it('resets the stores', async () => {
    const context = await createFilledContext();
    const { settings, filters, snackbar } = context.stores;
    filters.setState({ searchText: MARKER });
    snackbar.setState({ message: MARKER });

    await deleteAllLocalData(context, 'DELETE');

    expect(settings.getState()).toEqual(INITIAL_SETTINGS);
    expect(filters.getState()).toEqual(EMPTY_FILTERS);
    expect(snackbar.getState()).toEqual({ message: null });
  });

  it('does not return to the date of the launch', async () => {
    const context = await createFilledContext();
    context.clock.advanceTime(DAY_MS);

    await deleteAllLocalData(context, 'DELETE');

    expect(context.stores.locale.getState().today).toBe('2027-05-13');
  });

  it('leaves a subscriber entitled', async () => {
    const context = await createFilledContext();

    await deleteAllLocalData(context, 'DELETE');

    await expect.poll(() => hasEntitlement(context)).toBe(true);
  });
});

describe('a failure', () => {
  const error = new Error('Injected adapter failure');
  const failureInjectors = {
    VACUUM: ({ connection }: TestContext) =>
      injectStatementFailure(connection, (sql) => sql.includes('VACUUM')),
    cancelNotification: ({ notifications }: TestContext) =>
      vi.spyOn(notifications, 'cancelNotification').mockRejectedValue(error).mockRestore,
    listFileNames: ({ files }: TestContext) =>
      vi.spyOn(files, 'listFileNames').mockRejectedValue(error).mockRestore,
    deleteFile: ({ files }: TestContext) =>
      vi.spyOn(files, 'deleteFile').mockRejectedValue(error).mockRestore,
    deleteTemporaryFiles: ({ files }: TestContext) =>
      vi.spyOn(files, 'deleteTemporaryFiles').mockRejectedValue(error).mockRestore,
  };

  it('of the first transaction rejects and deletes nothing', async () => {
    const context = await createFilledContext();
    injectStatementFailure(context.connection, (sql) => sql === 'COMMIT');

    await expect(deleteAllLocalData(context, 'DELETE')).rejects.toThrow('COMMIT');

    expect(await readReactions(context)).toHaveLength(1);
    expect(context.files.contentsByUri.size).toBe(3);
  });

  describe.each(Object.entries(failureInjectors))('of %s', (_stepName, injectFailure) => {
    it('is reported without opening first run or turning off the app lock', async () => {
      const context = await createFilledContext();
      injectFailure(context);

      const result = await deleteAllLocalData(context, 'DELETE');

      expect(result).toEqual({ ok: false, code: 'deletion_incomplete' });
      expect(context.stores.settings.getState()).toMatchObject({
        disclaimerAcceptedAt: TEST_TIME,
        appLockEnabled: true,
      });
    });

    it('is repaired by a retry', async () => {
      const context = await createFilledContext();
      const removeFailure = injectFailure(context);
      await deleteAllLocalData(context, 'DELETE');
      removeFailure();

      const result = await deleteAllLocalData(context, 'DELETE');

      expect(result.ok).toBe(true);
      expect(context.files.contentsByUri.size).toBe(0);
      expect(await context.notifications.listScheduledNotifications()).toEqual([]);
    });
  });

  it('of one photo does not keep the other photos', async () => {
    const context = await createFilledContext();
    await context.files.writeFile(context.files.getFileUri('photos', 'second.jpg'), MARKER);
    vi.spyOn(context.files, 'deleteFile').mockRejectedValueOnce(error);

    await deleteAllLocalData(context, 'DELETE');

    expect(await context.files.listFileNames('photos')).toEqual(['file.jpg']);
  });

  it('is reported when a step exceeds the timeout', async () => {
    const context = await createFilledContext();
    context.files.deleteTemporaryFiles = () => new Promise(() => {});
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());

    const resultPromise = deleteAllLocalData(context, 'DELETE');
    await vi.advanceTimersByTimeAsync(CLEANUP_TIMEOUT_MS);

    expect(await resultPromise).toEqual({ ok: false, code: 'deletion_incomplete' });
  });
});
