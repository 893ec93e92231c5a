import type { ReactionVersion } from '@dockleaf/core/backup/backup-format';
import type { StoredReaction } from '@dockleaf/core/backup/stored-journal';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';

interface StoredReactionRow {
  id: string;
  updated_at: number;
  field_ids: string;
}

/** Stops at `maxCount`, so that the cost does not depend on the size of the journal. */
export async function countReactionsNotInBackup(
  connection: SqlConnection,
  maxCount: number,
): Promise<number> {
  const [row] = await connection.queryRows<{ row_count: number }>(
    'SELECT count(*) AS row_count FROM (SELECT 1 FROM reactions WHERE in_backup = 0 LIMIT ?)',
    [maxCount],
  );
  return row?.row_count ?? 0;
}

/** Skips a reaction whose stored `updatedAt` differs from that in `versions`. */
export function markReactionsInBackup(
  connection: SqlConnection,
  versions: ReactionVersion[],
): Promise<void> {
  return connection.executeStatement(
    `UPDATE reactions SET in_backup = 1
     WHERE (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
}

export async function selectStoredReactions(
  connection: SqlConnection,
): Promise<Map<string, StoredReaction>> {
  const rows = await connection.queryRows<StoredReactionRow>(
    `SELECT id, updated_at, (
       SELECT json_group_array(field_id ORDER BY id) FROM custom_values
       WHERE reaction_id = reactions.id
     ) AS field_ids
     FROM reactions`,
  );
  return new Map(
    rows.map((row) => [
      row.id,
      { updatedAt: row.updated_at, fieldIds: JSON.parse(row.field_ids) as string[] },
    ]),
  );
}
