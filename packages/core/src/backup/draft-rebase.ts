import type { ReactionFormValues } from '../reaction/reaction-form';

/**
 * Moves an unsaved edit of `previous` onto `restored`. What the user changed stays, and every other
 * value comes from `restored`, so that saving the draft does not undo the restore.
 */
export function rebaseDraftValues(
  draft: ReactionFormValues,
  previous: ReactionFormValues,
  restored: ReactionFormValues,
): ReactionFormValues {
  return {
    ...applyChanges(draft, previous, restored),
    triggerDetails: applyChanges(
      draft.triggerDetails,
      previous.triggerDetails,
      restored.triggerDetails,
    ),
    customValues: applyChanges(draft.customValues, previous.customValues, restored.customValues),
  };
}

/** Returns `target` with the properties in which `edited` differs from `base`. */
function applyChanges<Values extends object>(edited: Values, base: Values, target: Values): Values {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(base[key as keyof Values]),
  );
  return { ...target, ...Object.fromEntries(changedEntries) };
}
