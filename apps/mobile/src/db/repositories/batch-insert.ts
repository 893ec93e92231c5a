import type { SqlConnection, SqlValue } from '@dockleaf/core/platform/sql-connection';

/** The keys are column names. Every row of one call must have the same keys in the same order. */
export type SqlRow = Record<string, SqlValue>;

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: SqlRow[],
  conflictClause = '',
): Promise<void> {
  const columns = getColumnNames(rows);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.executeStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** Inserts each row, or updates the existing row that has its `id`. */
export function upsertRows(
  connection: SqlConnection,
  table: string,
  rows: SqlRow[],
): Promise<void> {
  const assignments = getColumnNames(rows)
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return insertRows(
    connection,
    table,
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

function getColumnNames(rows: SqlRow[]): string[] {
  return Object.keys(rows[0] ?? {});
}
