import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/page/navigate-back';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconAction } from '@/components/ui/IconAction';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { deleteReaction } from '@/services/reaction-service';

interface DeleteReactionButtonProps {
  reactionId: string;
}

export function DeleteReactionButton({ reactionId }: DeleteReactionButtonProps): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = useServiceAction(deleteReaction, {
    errorMessages: messages.detail.deleteErrors,
    onSuccess: navigateBack,
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAction.execute(reactionId);
  }

  return (
    <>
      <IconAction
        destructive
        icon="trash-outline"
        label={messages.common.delete}
        onPress={() => requireSubscription(() => setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          {...messages.detail.deleteDialog}
          destructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
