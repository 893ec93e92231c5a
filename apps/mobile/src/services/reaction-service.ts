import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { deleteDraftRow } from '@/db/repositories/draft-repository';
import { selectReaction } from '@/db/repositories/reaction-read-repository';
import { deleteReactionRows, writeReactions } from '@/db/repositories/reaction-write-repository';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { getElapsedMinutes } from '@dockleaf/core/reaction/elapsed-time';
import { MAX_DURATION_MIN, type Reaction } from '@dockleaf/core/reaction/reaction';
import { getNextUpdatedAt } from '@dockleaf/core/reaction/update-time';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { rebaseDrafts } from './draft-service';
import { hasEntitlement } from './entitlement-service';
import { runReactionTransaction } from './reaction-transaction';

export interface ReactionDetail {
  reaction: Reaction;
  customFields: CustomField[];
}

/** Resolves to null when no reaction has `reactionId`. */
export function loadReactionDetail(
  { database }: ServiceContext,
  reactionId: string,
): Promise<ReactionDetail | null> {
  return database.runExclusive(async (connection) => {
    const reaction = await selectReaction(connection, reactionId);
    return reaction && { reaction, customFields: await selectCustomFields(connection) };
  });
}

export async function deleteReaction(
  context: ServiceContext,
  reactionId: string,
): Promise<Result<void, 'subscription_required'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  await runReactionTransaction(context, reactionId, async (connection) => {
    await deleteReactionRows(connection, [reactionId]);
    await deleteDraftRow(connection, reactionId);
  });
  return createSuccess();
}

/** Sets the duration of an ongoing reaction to the time since it started. */
export async function endReaction(
  context: ServiceContext,
  reactionId: string,
): Promise<Result<void, 'subscription_required' | 'reaction_not_found' | 'duration_required'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  return context.database.runTransaction(async (connection) => {
    const reaction = await selectReaction(connection, reactionId);
    if (!reaction) return createFailure('reaction_not_found');
    if (!reaction.ongoing) return createSuccess();

    const currentTime = context.clock.getCurrentTime();
    const durationMin = getElapsedMinutes(reaction.startedAt, currentTime);
    if (durationMin > MAX_DURATION_MIN) return createFailure('duration_required');

    const updatedAt = getNextUpdatedAt(reaction, currentTime);
    const endedReaction = { ...reaction, ongoing: false, durationMin, updatedAt };
    await rebaseDrafts(context, connection, [endedReaction]);
    await writeReactions(connection, [endedReaction]);
    return createSuccess();
  });
}
