import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { runTransaction } from './transaction';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const SCHEMA_MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class UnsupportedSchemaError extends Error {}

export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = SCHEMA_MIGRATIONS,
): Promise<void> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const userVersion = row?.user_version ?? 0;
  if (userVersion === migrations.length) return;
  if (userVersion > migrations.length) {
    throw new UnsupportedSchemaError(
      `Database user_version ${userVersion} exceeds supported version ${migrations.length}`,
    );
  }

  await runTransaction(connection, async () => {
    for (const script of migrations.slice(userVersion)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
