import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';

const DATABASE_FILE_NAME = 'dockleaf.db';

/** The connection is never closed, because closing it during a query can crash the app. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
