import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';

/**
 * Must run inside a transaction. The table names come from the schema, so a table that a migration
 * adds is included.
 */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  const tables = await connection.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );
  const statements = tables.map(({ name }) => `DELETE FROM "${name}";`);
  // Deferred foreign keys are checked at the commit, so the order of the tables does not matter.
  await connection.executeScript(`PRAGMA defer_foreign_keys = ON; ${statements.join(' ')}`);
}

/** Removes deleted text from free pages and the write-ahead log. Must run outside a transaction. */
export function purgeDeletedContent(connection: SqlConnection): Promise<void> {
  return connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
