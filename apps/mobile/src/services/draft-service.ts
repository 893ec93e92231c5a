import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { deleteDraftRow, selectDrafts, writeDraft } from '@/db/repositories/draft-repository';
import { selectReaction } from '@/db/repositories/reaction-read-repository';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { rebaseDraftValues } from '@dockleaf/core/reaction/draft-rebase';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import {
  createEditForm,
  type ReactionDraft,
  type ReactionFormValues,
} from '@dockleaf/core/reaction/reaction-form';
import { createSuccess, type Success } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { runReactionTransaction } from './reaction-transaction';

export async function loadLatestDraft({ database }: ServiceContext): Promise<ReactionDraft | null> {
  const [draft] = await database.runExclusive(selectDrafts);
  return draft ?? null;
}

export function saveDraft(
  context: ServiceContext,
  reactionId: string,
  formValues: ReactionFormValues,
): Promise<void> {
  const draft = { reactionId, formValues, updatedAt: context.clock.getCurrentTime() };
  return runReactionTransaction(context, reactionId, (connection) => writeDraft(connection, draft));
}

/** Also deletes the photos that only the draft references. */
export async function discardDraft(
  context: ServiceContext,
  reactionId: string,
): Promise<Success<void>> {
  await runReactionTransaction(context, reactionId, (connection) =>
    deleteDraftRow(connection, reactionId),
  );
  return createSuccess();
}

/** Must run before `reactions` replace the stored versions, which the drafts are edits of. */
export async function rebaseDrafts(
  { stores }: ServiceContext,
  connection: SqlConnection,
  reactions: Reaction[],
): Promise<void> {
  const { decimalSeparator } = stores.locale.getState();
  const customFields = await selectCustomFields(connection);
  for (const draft of await selectDrafts(connection)) {
    const updated = reactions.find(({ id }) => id === draft.reactionId);
    const previous = await selectReaction(connection, draft.reactionId);
    if (!updated || !previous) continue;
    const formValues = rebaseDraftValues(
      draft.formValues,
      createEditForm(previous, customFields, decimalSeparator),
      createEditForm(updated, customFields, decimalSeparator),
    );
    await writeDraft(connection, { ...draft, formValues });
  }
}
