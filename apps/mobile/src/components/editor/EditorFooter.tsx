import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { SaveFooter } from '@/components/form/SaveFooter';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { useDraftAutosave } from '@/hooks/use-draft-autosave';
import type { PhotoImport } from '@/hooks/use-photo-import';
import { useServiceAction } from '@/hooks/use-service-action';
import { useServices } from '@/hooks/use-services';
import { useStartTimeRefresh } from '@/hooks/use-start-time-refresh';
import { messages } from '@/i18n/messages';
import { discardDraft } from '@/services/draft-service';
import { saveReaction, type EditorSession } from '@/services/editor-service';
import { EMPTY_FILTERS } from '@dockleaf/core/journal/journal-filters';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';

interface EditorFooterProps {
  session: EditorSession;
  photoImport: PhotoImport;
}

/** The two ways out of the Editor: saving and discarding. */
export function EditorFooter({ session, photoImport }: EditorFooterProps): ReactNode {
  const { reactionId } = session;
  const { haptics, stores } = useServices();
  const { handleSubmit } = useFormContext<ReactionFormValues>();
  const [isSaved, setIsSaved] = useState(false);
  const hasUnsavedChanges = useDraftAutosave(session, !isSaved);
  useStartTimeRefresh(session.isNew && !hasUnsavedChanges);
  const importState = photoImport.state;
  const isImporting = importState.status === 'importing';

  const discardAction = useServiceAction(discardDraft, {
    errorMessages: messages.editor.discardErrors,
  });
  const saveAction = useServiceAction(saveReaction, {
    errorMessages: messages.editor.saveErrors,
    errorDisplay: 'inline',
    onSuccess() {
      haptics.signalSuccess();
      // An active filter could hide the new reaction in the Journal.
      if (session.isNew) stores.filters.setState(EMPTY_FILTERS);
      setIsSaved(true);
    },
  });

  useEffect(() => {
    if (isSaved) router.dismissTo(`/reaction/${reactionId}`);
  }, [isSaved, reactionId]);

  function submitForm(): void {
    const saveForm = handleSubmit((formValues) => saveAction.execute({ reactionId, formValues }));
    photoImport.runAfterImport(() => void saveForm());
  }

  return (
    <>
      <SaveFooter
        errorMessage={saveAction.errorMessage}
        loading={saveAction.isPending || (isImporting && importState.hasQueuedAction)}
        onSave={submitForm}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges || (isImporting && !isSaved)}
        onDiscard={() => discardAction.execute(reactionId)}
      />
    </>
  );
}
