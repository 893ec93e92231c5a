import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { discardDraft, saveDraft } from '@/services/draft-service';
import type { EditorSession } from '@/services/editor-service';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { useServices } from './use-services';

interface FormChange {
  values: ReactionFormValues;
  defaultValues?: unknown;
}

/** Stores each change of the form as a draft, and returns whether there are unsaved changes. */
export function useDraftAutosave(session: EditorSession, isEnabled: boolean): boolean {
  const context = useServices();
  const { subscribe } = useFormContext<ReactionFormValues>();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(session.isDraft);

  useEffect(() => {
    if (!isEnabled) return;

    function storeDraft({ values, defaultValues }: FormChange): void {
      const isChanged = session.isDraft || JSON.stringify(values) !== JSON.stringify(defaultValues);
      setHasUnsavedChanges(isChanged);
      // The form mutates `values` in place, and the write is queued behind the database lock.
      const write = isChanged
        ? saveDraft(context, session.reactionId, structuredClone(values))
        : discardDraft(context, session.reactionId);
      // The form still holds the values, and Save reports a storage failure to the user.
      write.catch(context.logError);
    }

    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [context, session, subscribe, isEnabled]);

  return isEnabled && hasUnsavedChanges;
}
