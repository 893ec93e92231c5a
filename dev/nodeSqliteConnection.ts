import sqlite from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '@dockleaf/core/platform/sql-connection';

export interface NodeSqliteConnection extends SqlConnection {
  close(): void;
}

/** Opens real SQLite in Node, for tests and benchmarks. Without `filePath` it is in memory. */
export function openNodeSqliteConnection(filePath?: string): NodeSqliteConnection {
  const database = new sqlite.Database(filePath);
  // Foreign keys start off, as in expo-sqlite. This build supports WAL only with exclusive locking.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');
  return {
    executeScript: async (sql) => database.exec(sql),
    async executeStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
