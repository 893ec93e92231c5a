import { useState, type ReactNode } from 'react';
import { useSubscriptionGate } from '@/hooks/use-subscription-gate';
import { messages } from '@/i18n/messages';
import { ConfirmDialog } from './ConfirmDialog';
import { IconAction } from './IconAction';

interface DeleteActionProps {
  dialogText: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A header button that requires a subscription, and then a confirmation. */
export function DeleteAction({ dialogText, onConfirm }: DeleteActionProps): ReactNode {
  const requireSubscription = useSubscriptionGate();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onConfirm();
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
          {...dialogText}
          destructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
