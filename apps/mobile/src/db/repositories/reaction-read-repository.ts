import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { Reaction, Severity } from '@dockleaf/core/reaction/reaction';
import type { TimeInterval } from '@dockleaf/core/time/timestamp';
import { buildWhereClause, type ReactionCriteria } from './reaction-criteria';

const NO_LIMIT = -1;
const BATCH_SIZE = 500;

/** Builds a whole `Reaction` in SQL, so that any number of reactions costs one statement. */
const REACTION_JSON = `json_object(
  'id', id,
  'startedAt', started_at,
  'severity', severity,
  'durationMin', duration_min,
  'ongoing', json(iif(ongoing, 'true', 'false')),
  'locationLabel', location_label,
  'stress', stress,
  'setting', setting,
  'notes', notes,
  'createdAt', created_at,
  'updatedAt', updated_at,
  'triggers', ${buildChildQuery('reaction_triggers', "json_object('kind', kind, 'detail', detail)")},
  'symptoms', ${buildChildQuery('reaction_symptoms', 'kind')},
  'reliefs', ${buildChildQuery(
    'reaction_reliefs',
    "json_object('kind', kind, 'medicationName', medication_name, 'dose', dose)",
  )},
  'customValues', ${buildChildQuery(
    'custom_values',
    "json_object('fieldId', field_id, 'value', value)",
  )},
  'photoFileNames', ${buildChildQuery('reaction_photos', 'file_name')}
)`;

/** Returns the matching reactions, newest first. */
export async function selectReactions(
  connection: SqlConnection,
  criteria: ReactionCriteria,
  limit: number = NO_LIMIT,
): Promise<Reaction[]> {
  const where = buildWhereClause(criteria);
  const rows = await connection.queryRows<{ reaction_json: string }>(
    `SELECT ${REACTION_JSON} AS reaction_json FROM reactions ${where.sql}
     ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...where.parameters, limit],
  );
  return rows.map((row) => JSON.parse(row.reaction_json) as Reaction);
}

/** Yields every matching reaction, newest first. The UI can render between two batches. */
export async function* selectReactionBatches(
  connection: SqlConnection,
  criteria: ReactionCriteria,
): AsyncGenerator<Reaction[]> {
  let batch = await selectReactions(connection, criteria, BATCH_SIZE);
  while (batch.length > 0) {
    const cursor = batch.at(-1);
    yield batch;
    batch = await selectReactions(connection, { ...criteria, cursor }, BATCH_SIZE);
  }
}

export async function selectReaction(
  connection: SqlConnection,
  id: string,
): Promise<Reaction | null> {
  const [reaction] = await selectReactions(connection, { id });
  return reaction ?? null;
}

export async function countReactions(
  connection: SqlConnection,
  criteria: ReactionCriteria,
): Promise<number> {
  const where = buildWhereClause(criteria);
  const [row] = await connection.queryRows<{ row_count: number }>(
    `SELECT count(*) AS row_count FROM reactions ${where.sql}`,
    where.parameters,
  );
  return row?.row_count ?? 0;
}

/** Returns the highest severity in each interval, or null for an interval without reactions. */
export async function selectWorstSeverities(
  connection: SqlConnection,
  intervals: TimeInterval[],
): Promise<(Severity | null)[]> {
  const rows = await connection.queryRows<{ severity: Severity | null }>(
    `SELECT (
       SELECT max(severity) FROM reactions
       WHERE started_at >= value ->> 'startAt' AND started_at < value ->> 'endAt'
     ) AS severity
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(intervals)],
  );
  return rows.map((row) => row.severity);
}

/** Without `json()`, some SQLite versions embed the result of the subquery as a string. */
function buildChildQuery(table: string, itemExpression: string): string {
  return `json((SELECT json_group_array(${itemExpression} ORDER BY id) FROM ${table}
                WHERE reaction_id = reactions.id))`;
}
