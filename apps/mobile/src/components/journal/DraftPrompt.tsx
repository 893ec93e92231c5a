import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useLatestDraft } from '@/hooks/use-journal';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { discardDraft } from '@/services/draft-service';
import { formatRelativeTimestamp } from '@dockleaf/core/time/time-format';

export function DraftPrompt(): ReactNode {
  const locale = useDeviceLocale();
  const draft = useLatestDraft().data;
  const [isConfirming, setIsConfirming] = useState(false);
  const discardAction = useServiceAction(discardDraft, {
    errorMessages: messages.editor.discardErrors,
  });

  if (!draft) return null;
  const { reactionId, formValues } = draft;

  function confirmDiscard(): void {
    setIsConfirming(false);
    discardAction.execute(reactionId);
  }

  return (
    <>
      <Notice
        tone="info"
        icon="create-outline"
        title={messages.journal.draft.title}
        message={messages.journal.draft.formatMessage(
          formatRelativeTimestamp(formValues.startedAt, locale),
        )}
        actions={[
          {
            label: messages.journal.draft.resume,
            onPress: () => router.navigate(`/reaction/${reactionId}/edit`),
          },
          { label: messages.journal.draft.discard, onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          {...messages.common.discardDialog}
          cancelLabel={messages.common.cancel}
          destructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
