import { describe, expect, it, vi } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import { openTestConnection } from '../../../../tests/support/test-connection';
import { createTestContext, readReactions } from '../../../../tests/support/test-services';
import { createDatabase } from './database';
import { countReactions } from './repositories/reaction-read-repository';
import { writeReactions } from './repositories/reaction-write-repository';

describe('createDatabase', () => {
  it('opens again after a failed open', async () => {
    const openConnection = vi.fn(async () => openTestConnection());
    openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    const database = createDatabase(openConnection);
    const countRows = () => database.runExclusive((connection) => countReactions(connection, {}));
    await expect(countRows()).rejects.toThrow('SQLITE_CANTOPEN');

    expect(await countRows()).toBe(0);
  });

  it('keeps a transaction that overlaps a failing one', async () => {
    const context = await createTestContext();
    const validReaction = buildReaction();
    const invalidReaction = buildReaction({ symptoms: ['rash', 'rash'] });

    await Promise.allSettled(
      [invalidReaction, validReaction].map((reaction) =>
        context.database.runTransaction((connection) => writeReactions(connection, [reaction])),
      ),
    );

    expect(await readReactions(context)).toEqual([validReaction]);
  });
});

describe('schema', () => {
  it.each([
    'UPDATE reactions SET severity = 6',
    'UPDATE reactions SET duration_min = 0',
    'UPDATE reactions SET ongoing = 1, duration_min = 5',
    'UPDATE reactions SET stress = 11',
    "UPDATE reaction_triggers SET kind = 'latex'",
    "UPDATE reaction_symptoms SET reaction_id = 'unknown'",
  ])('rejects %s', async (sql) => {
    const { connection } = await createTestContext({ reactions: [buildReaction()] });

    await expect(connection.executeScript(sql)).rejects.toThrow(/constraint failed/);
  });
});
