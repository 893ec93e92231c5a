import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { Timestamp } from '@dockleaf/core/time/timestamp';
import { buildWhereClause, type ReactionCriteria } from './reaction-criteria';

export interface ReactionAggregates {
  reactionCount: number;
  firstStartedAt: Timestamp;
  lastStartedAt: Timestamp;
  lastUpdatedAt: Timestamp;
}

/** Returns null when no reaction matches. */
export async function selectReactionAggregates(
  connection: SqlConnection,
  criteria: ReactionCriteria,
): Promise<ReactionAggregates | null> {
  const where = buildWhereClause(criteria);
  const [aggregates] = await connection.queryRows<ReactionAggregates>(
    `SELECT count(*) AS reactionCount, min(started_at) AS firstStartedAt,
            max(started_at) AS lastStartedAt, max(updated_at) AS lastUpdatedAt
     FROM reactions ${where.sql} HAVING count(*) > 0`,
    where.parameters,
  );
  return aggregates ?? null;
}
