import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';

export async function runTransaction<Value>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Value>,
): Promise<Value> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const value = await operation(connection);
    await connection.executeScript('COMMIT');
    return value;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back by itself and ROLLBACK fails. `error` is the cause.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
