import type { ReactionFormValues } from './reaction-form';

/**
 * Moves an unsaved edit of `previous` onto `updated`. What the user changed stays, and every other
 * value comes from `updated`, so that saving the draft does not undo the update.
 */
export function rebaseDraftValues(
  draft: ReactionFormValues,
  previous: ReactionFormValues,
  updated: ReactionFormValues,
): ReactionFormValues {
  return {
    ...applyChanges(draft, previous, updated),
    triggerDetails: applyChanges(
      draft.triggerDetails,
      previous.triggerDetails,
      updated.triggerDetails,
    ),
    customValues: applyChanges(draft.customValues, previous.customValues, updated.customValues),
  };
}

/** Returns `target` with the properties in which `edited` differs from `base`. */
function applyChanges<Values extends object>(edited: Values, base: Values, target: Values): Values {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(base[key as keyof Values]),
  );
  return { ...target, ...Object.fromEntries(changedEntries) };
}
