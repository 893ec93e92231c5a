import { deleteDraftRow, selectDrafts, writeDraft } from '@/db/repositories/draft-repository';
import type { ReactionDraft, ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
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
