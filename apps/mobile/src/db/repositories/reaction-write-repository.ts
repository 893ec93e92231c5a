import { buildSearchText } from '@dockleaf/core/journal/search-text';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { parseTriggerNames } from '@dockleaf/core/reaction/trigger-names';
import { insertRows, type SqlRow } from './batch-insert';
import { buildKindMask } from './kind-mask';

const CHILD_ROW_BUILDERS: Record<string, (reaction: Reaction) => SqlRow[]> = {
  reaction_triggers: ({ id, triggers }) =>
    triggers.map(({ kind, detail }) => ({ reaction_id: id, kind, detail })),
  reaction_trigger_names: ({ id, triggers }) =>
    triggers
      .flatMap(parseTriggerNames)
      .map(({ kind, key }) => ({ reaction_id: id, kind, name_key: key })),
  reaction_symptoms: ({ id, symptoms }) => symptoms.map((kind) => ({ reaction_id: id, kind })),
  reaction_reliefs: ({ id, reliefs }) =>
    reliefs.map(({ kind, medicationName, dose }) => ({
      reaction_id: id,
      kind,
      medication_name: medicationName,
      dose,
    })),
  reaction_photos: ({ id, photoFileNames }) =>
    photoFileNames.map((fileName) => ({ reaction_id: id, file_name: fileName })),
  custom_values: ({ id, customValues }) =>
    customValues.map(({ fieldId, value }) => ({ reaction_id: id, field_id: fieldId, value })),
};

/** Inserts or replaces each reaction with its child rows. Must run inside a transaction. */
export async function writeReactions(
  connection: SqlConnection,
  reactions: Reaction[],
): Promise<void> {
  await deleteReactionRows(
    connection,
    reactions.map(({ id }) => id),
  );
  await insertRows(connection, 'reactions', reactions.map(buildReactionRow));
  for (const [table, buildRows] of Object.entries(CHILD_ROW_BUILDERS)) {
    await insertRows(connection, table, reactions.flatMap(buildRows));
  }
}

/** Foreign keys cascade the deletion to the child rows. */
export function deleteReactionRows(connection: SqlConnection, ids: string[]): Promise<void> {
  return connection.executeStatement(
    'DELETE FROM reactions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

function buildReactionRow(reaction: Reaction): SqlRow {
  return {
    id: reaction.id,
    started_at: reaction.startedAt,
    severity: reaction.severity,
    duration_min: reaction.durationMin,
    ongoing: Number(reaction.ongoing),
    location_label: reaction.locationLabel,
    stress: reaction.stress,
    setting: reaction.setting,
    notes: reaction.notes,
    created_at: reaction.createdAt,
    updated_at: reaction.updatedAt,
    in_backup: 0,
    kind_mask: buildKindMask([...reaction.triggers.map(({ kind }) => kind), ...reaction.symptoms]),
    search_text: buildSearchText(reaction),
  };
}
