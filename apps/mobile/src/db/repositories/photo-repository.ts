import type { SqlConnection, SqlValue } from '@dockleaf/core/platform/sql-connection';
import { buildWhereClause, type ReactionCriteria } from './reaction-criteria';

/** Returns the members of `fileNames` that no reaction and no draft references. */
export function selectUnreferencedPhotos(
  connection: SqlConnection,
  fileNames: string[],
): Promise<string[]> {
  return queryFileNames(
    connection,
    `SELECT value AS file_name FROM json_each(?)
     WHERE value NOT IN (SELECT file_name FROM reaction_photos)
     EXCEPT SELECT value FROM reaction_drafts, json_each(form_values, '$.photoFileNames')`,
    [JSON.stringify(fileNames)],
  );
}

/** Returns the file names that the reactions or their drafts reference. */
export function selectReferencedPhotos(
  connection: SqlConnection,
  reactionIds: string[],
): Promise<string[]> {
  const idsJson = JSON.stringify(reactionIds);
  return queryFileNames(
    connection,
    `SELECT file_name FROM reaction_photos WHERE reaction_id IN (SELECT value FROM json_each(?))
     UNION SELECT value FROM reaction_drafts, json_each(form_values, '$.photoFileNames')
     WHERE reaction_id IN (SELECT value FROM json_each(?))`,
    [idsJson, idsJson],
  );
}

/** Returns the file names of the reactions that match `criteria`, and none of a draft. */
export function selectMatchingPhotos(
  connection: SqlConnection,
  criteria: ReactionCriteria,
): Promise<string[]> {
  const where = buildWhereClause(criteria);
  return queryFileNames(
    connection,
    `SELECT file_name FROM reaction_photos
     JOIN (SELECT id FROM reactions ${where.sql}) AS matches ON matches.id = reaction_id`,
    where.parameters,
  );
}

async function queryFileNames(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await connection.queryRows<{ file_name: string }>(sql, parameters);
  return rows.map((row) => row.file_name);
}
