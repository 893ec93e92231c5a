import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import {
  openNodeSqliteConnection,
  type NodeSqliteConnection,
} from '@dockleaf/dev/nodeSqliteConnection';

const openConnections: NodeSqliteConnection[] = [];

/** The setup file of each test runner closes the connection after the test. */
export function openTestConnection(filePath?: string): SqlConnection {
  const connection = openNodeSqliteConnection(filePath);
  openConnections.push(connection);
  return connection;
}

export function closeTestConnections() {
  for (const connection of openConnections.splice(0)) connection.close();
}

/**
 * Calls `shouldFail` before each statement, and rejects the statement if it returns true. Returns a
 * function that removes the interceptor.
 */
export function injectStatementFailure(
  connection: SqlConnection,
  shouldFail: (sql: string, statementIndex: number) => boolean,
) {
  const original = { ...connection };
  let statementCount = 0;

  function interceptMethod<Rest extends unknown[], Value>(
    method: (sql: string, ...rest: Rest) => Promise<Value>,
  ) {
    return async (sql: string, ...rest: Rest) => {
      if (shouldFail(sql, statementCount++)) throw new Error(`Injected failure for SQL: ${sql}`);
      return method(sql, ...rest);
    };
  }

  connection.executeScript = interceptMethod(original.executeScript);
  connection.executeStatement = interceptMethod(original.executeStatement);
  connection.queryRows = interceptMethod(original.queryRows);
  return () => void Object.assign(connection, original);
}
