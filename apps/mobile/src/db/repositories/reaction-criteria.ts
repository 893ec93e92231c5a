import type { JournalCursor } from '@dockleaf/core/journal/journal-page';
import type { SqlValue } from '@dockleaf/core/platform/sql-connection';
import type { SymptomKind, TriggerKind } from '@dockleaf/core/reaction/reaction';
import type { TriggerName } from '@dockleaf/core/reaction/trigger-names';
import type { TimeInterval } from '@dockleaf/core/time/timestamp';
import { buildKindMask } from './kind-mask';

/** A reaction must meet every criterion. An absent, null or empty criterion matches all. */
export interface ReactionCriteria {
  id?: string;
  interval?: TimeInterval | null;
  /** Matches the reactions that follow the cursor in newest-first order. */
  cursor?: JournalCursor | null;
  triggerKinds?: TriggerKind[];
  symptomKinds?: SymptomKind[];
  triggerName?: TriggerName | null;
  searchTerms?: string[];
}

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function buildWhereClause(criteria: ReactionCriteria): SqlFragment {
  const { id, interval, cursor, triggerKinds, symptomKinds, triggerName, searchTerms } = criteria;
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];

  function addCondition(condition: string, values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (id !== undefined) addCondition('id = ?', [id]);
  if (cursor) addCondition('(started_at, id) < (?, ?)', [cursor.startedAt, cursor.id]);
  if (interval) {
    addCondition('started_at >= ? AND started_at < ?', [interval.startAt, interval.endAt]);
  }
  if (triggerKinds?.length) addCondition('kind_mask & ? != 0', [buildKindMask(triggerKinds)]);
  if (symptomKinds?.length) addCondition('kind_mask & ? != 0', [buildKindMask(symptomKinds)]);
  for (const term of searchTerms ?? []) addCondition('instr(search_text, ?) > 0', [term]);
  if (triggerName) {
    const { kind, key } = triggerName;
    addCondition(
      `kind_mask & ? != 0 AND EXISTS (
         SELECT 1 FROM reaction_trigger_names
         WHERE reaction_id = reactions.id AND kind = ? AND name_key = ?)`,
      [buildKindMask([kind]), kind, key],
    );
  }

  return { sql: conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '', parameters };
}
