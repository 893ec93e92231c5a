import { Mutex } from 'async-mutex';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { applyMigrations } from './migration-runner';
import { runTransaction } from './transaction';

type DatabaseOperation<Value> = (connection: SqlConnection) => Promise<Value>;

/**
 * One connection behind one lock, because overlapping expo-sqlite transactions roll each other
 * back. The lock is not reentrant: an operation must not call the database again.
 */
export interface Database {
  /** Runs `operation` without a transaction, for reads and for `VACUUM`. */
  runExclusive<Value>(operation: DatabaseOperation<Value>): Promise<Value>;
  runTransaction<Value>(operation: DatabaseOperation<Value>): Promise<Value>;
}

// Child rows are indexed by a random ID, so one query of a large journal reads more than the default
// cache of 2 MB. A negative `cache_size` is in KB, and is allocated only as needed.
const CONNECTION_PRAGMAS = `
  PRAGMA cache_size = -16000;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;`;

/** Opens and migrates on first use. After a failure, the next operation tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;
  let isInitialized = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isInitialized) {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await applyMigrations(connection);
      isInitialized = true;
    }
    return connection;
  }

  function runExclusive<Value>(operation: DatabaseOperation<Value>): Promise<Value> {
    return mutex.runExclusive(async () => operation(await getConnection()));
  }

  return {
    runExclusive,
    runTransaction: (operation) =>
      runExclusive((activeConnection) => runTransaction(activeConnection, operation)),
  };
}
