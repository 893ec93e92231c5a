import { describe, expect, it } from 'vitest';
import { buildReaction } from '../../../../tests/support/fixtures';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import { createTestContext, readReactions } from '../../../../tests/support/test-services';
import { applyMigrations, SCHEMA_MIGRATIONS, UnsupportedSchemaError } from './migration-runner';

const FUTURE_MIGRATIONS = [
  ...SCHEMA_MIGRATIONS,
  "UPDATE reactions SET notes = notes || 'first'",
  "UPDATE reactions SET notes = notes || ' second'",
];

describe('applyMigrations', () => {
  it('runs each pending script once, in order', async () => {
    const context = await createTestContext({ reactions: [buildReaction()] });

    await applyMigrations(context.connection, FUTURE_MIGRATIONS);
    await applyMigrations(context.connection, FUTURE_MIGRATIONS);

    expect(await readReactions(context)).toMatchObject([{ notes: 'first second' }]);
  });

  it.each([0, 1, 2, 3, 4, 5])('changes nothing when statement %d fails', async (failingIndex) => {
    const reactions = [buildReaction()];
    const context = await createTestContext({ reactions });
    injectStatementFailure(context.connection, (_, index) => index === failingIndex);

    await expect(applyMigrations(context.connection, FUTURE_MIGRATIONS)).rejects.toThrow(
      /Injected/,
    );

    expect(await readReactions(context)).toEqual(reactions);
    expect(await context.connection.queryRows('PRAGMA user_version')).toEqual([
      { user_version: SCHEMA_MIGRATIONS.length },
    ]);
  });

  it('refuses a database of a newer version', async () => {
    const { connection } = await createTestContext();
    await applyMigrations(connection, FUTURE_MIGRATIONS);

    await expect(applyMigrations(connection)).rejects.toThrow(UnsupportedSchemaError);
  });
});
