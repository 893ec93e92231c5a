import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';

/** Returns the members of `fileNames` that no reaction and no draft references. */
export async function selectUnreferencedPhotos(
  connection: SqlConnection,
  fileNames: string[],
): Promise<string[]> {
  const rows = await connection.queryRows<{ file_name: string }>(
    `SELECT value AS file_name FROM json_each(?)
     WHERE value NOT IN (SELECT file_name FROM reaction_photos)
     EXCEPT SELECT value FROM reaction_drafts, json_each(form_values, '$.photoFileNames')`,
    [JSON.stringify(fileNames)],
  );
  return rows.map((row) => row.file_name);
}

/** Returns the file names that the reaction or its draft references. */
export async function selectReferencedPhotos(
  connection: SqlConnection,
  reactionId: string,
): Promise<string[]> {
  const rows = await connection.queryRows<{ file_name: string }>(
    `SELECT file_name FROM reaction_photos WHERE reaction_id = ?
     UNION SELECT value FROM reaction_drafts, json_each(form_values, '$.photoFileNames')
     WHERE reaction_id = ?`,
    [reactionId, reactionId],
  );
  return rows.map((row) => row.file_name);
}
