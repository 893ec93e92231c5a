import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { deleteDraftRow, selectDraft } from '@/db/repositories/draft-repository';
import { selectReaction, selectReactions } from '@/db/repositories/reaction-read-repository';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import {
  createEditForm,
  createEmptyForm,
  createRepeatForm,
  type ReactionFormValues,
} from '@dockleaf/core/reaction/reaction-form';
import { createReactionFormSchema } from '@dockleaf/core/reaction/reaction-form-schema';
import {
  buildEditorSuggestions,
  type EditorSuggestions,
} from '@dockleaf/core/reaction/suggestions';
import { getNextUpdatedAt } from '@dockleaf/core/reaction/update-time';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';
import { runReactionTransaction } from './reaction-transaction';

/** Suggestions come from this many of the most recent reactions. */
const SUGGESTION_SOURCE_COUNT = 120;

export type EditorSource =
  | { type: 'new' }
  | { type: 'repeat'; sourceId: string }
  /** `reactionId` identifies a stored reaction, a draft, or both. */
  | { type: 'edit'; reactionId: string }
  /** An edit that starts with `ongoing` off, so that the user can enter the duration. */
  | { type: 'end'; reactionId: string };

export interface EditorSession {
  reactionId: string;
  isNew: boolean;
  initialValues: ReactionFormValues;
  /** True when `initialValues` are unsaved values from an earlier run of the app. */
  isDraft: boolean;
  customFields: CustomField[];
  suggestions: EditorSuggestions;
}

export interface SaveReactionInput {
  reactionId: string;
  formValues: ReactionFormValues;
}

export async function loadSuggestions({ database }: ServiceContext): Promise<EditorSuggestions> {
  const reactions = await database.runExclusive((connection) =>
    selectReactions(connection, {}, SUGGESTION_SOURCE_COUNT),
  );
  return buildEditorSuggestions(reactions);
}

/** Resolves to null when the reaction that `source` refers to does not exist. */
export async function loadEditorSession(
  context: ServiceContext,
  source: EditorSource,
): Promise<EditorSession | null> {
  const customFields = await context.database.runExclusive(selectCustomFields);
  const emptySession: EditorSession = {
    reactionId: context.generateId(),
    isNew: true,
    initialValues: createEmptyForm(context.clock.getCurrentTime(), customFields),
    isDraft: false,
    customFields,
    suggestions: await loadSuggestions(context),
  };
  switch (source.type) {
    case 'new':
      return emptySession;
    case 'repeat':
      return loadRepeatSession(context, source.sourceId, emptySession);
    case 'edit':
    case 'end':
      return loadEditSession(context, source, emptySession);
  }
}

export function getReactionFormSchema(
  { clock, stores }: ServiceContext,
  customFields: CustomField[],
): ReturnType<typeof createReactionFormSchema> {
  const { decimalSeparator } = stores.locale.getState();
  return createReactionFormSchema({
    currentTime: clock.getCurrentTime(),
    customFields,
    decimalSeparator,
  });
}

/** Creates or replaces the reaction and removes its draft, in one transaction. */
export async function saveReaction(
  context: ServiceContext,
  { reactionId, formValues }: SaveReactionInput,
): Promise<Result<void, 'subscription_required' | 'input_invalid'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');

  const customFields = await context.database.runExclusive(selectCustomFields);
  const parseResult = getReactionFormSchema(context, customFields).safeParse(formValues);
  if (!parseResult.success) return createFailure('input_invalid');

  const currentTime = context.clock.getCurrentTime();
  await runReactionTransaction(context, reactionId, async (connection) => {
    const previous = await selectReaction(connection, reactionId);
    const reaction = {
      ...parseResult.data,
      id: reactionId,
      createdAt: previous?.createdAt ?? currentTime,
      updatedAt: getNextUpdatedAt(previous, currentTime),
    };
    await writeReactions(connection, [reaction]);
    await deleteDraftRow(connection, reactionId);
  });
  return createSuccess();
}

async function loadRepeatSession(
  { database }: ServiceContext,
  sourceId: string,
  emptySession: EditorSession,
): Promise<EditorSession | null> {
  const source = await database.runExclusive((connection) => selectReaction(connection, sourceId));
  if (!source) return null;
  const { initialValues, customFields } = emptySession;
  return {
    ...emptySession,
    initialValues: createRepeatForm(source, initialValues.startedAt, customFields),
  };
}

async function loadEditSession(
  { database, stores }: ServiceContext,
  { type, reactionId }: Extract<EditorSource, { reactionId: string }>,
  emptySession: EditorSession,
): Promise<EditorSession | null> {
  const reaction = await database.runExclusive((connection) =>
    selectReaction(connection, reactionId),
  );
  const draft = await database.runExclusive((connection) => selectDraft(connection, reactionId));
  if (!reaction && !draft) return null;

  const { decimalSeparator } = stores.locale.getState();
  const storedValues = reaction
    ? createEditForm(reaction, emptySession.customFields, decimalSeparator)
    : emptySession.initialValues;
  const initialValues = {
    ...storedValues,
    ...draft?.formValues,
    // A custom field may have been added since the draft was written.
    customValues: { ...storedValues.customValues, ...draft?.formValues.customValues },
  };
  if (type === 'end') initialValues.ongoing = false;
  return {
    ...emptySession,
    reactionId,
    initialValues,
    isNew: reaction === null,
    isDraft: draft !== null,
  };
}
