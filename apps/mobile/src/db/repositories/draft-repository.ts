import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import type { ReactionDraft, ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';

interface DraftRow {
  reaction_id: string;
  form_values: string;
  updated_at: number;
}

/** Returns every draft, most recently changed first. */
export async function selectDrafts(connection: SqlConnection): Promise<ReactionDraft[]> {
  const rows = await connection.queryRows<DraftRow>(
    'SELECT * FROM reaction_drafts ORDER BY updated_at DESC',
  );
  return rows.map((row) => ({
    reactionId: row.reaction_id,
    formValues: JSON.parse(row.form_values) as ReactionFormValues,
    updatedAt: row.updated_at,
  }));
}

export async function selectDraft(
  connection: SqlConnection,
  reactionId: string,
): Promise<ReactionDraft | null> {
  const drafts = await selectDrafts(connection);
  return drafts.find((draft) => draft.reactionId === reactionId) ?? null;
}

export function writeDraft(connection: SqlConnection, draft: ReactionDraft): Promise<void> {
  return connection.executeStatement(
    'REPLACE INTO reaction_drafts (reaction_id, form_values, updated_at) VALUES (?, ?, ?)',
    [draft.reactionId, JSON.stringify(draft.formValues), draft.updatedAt],
  );
}

export function deleteDraftRow(connection: SqlConnection, reactionId: string): Promise<void> {
  return connection.executeStatement('DELETE FROM reaction_drafts WHERE reaction_id = ?', [
    reactionId,
  ]);
}
