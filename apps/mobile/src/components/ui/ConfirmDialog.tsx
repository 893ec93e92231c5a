import type { ReactNode } from 'react';
import { messages } from '@/i18n/messages';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = messages.common.cancel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const buttons = (
    <>
      <ActionButton variant="text" label={cancelLabel} onPress={onCancel} />
      <ActionButton
        variant="text"
        label={confirmLabel}
        destructive={destructive}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <AppDialog title={title} onDismiss={onCancel} buttons={buttons}>
      <AppText muted>{message}</AppText>
    </AppDialog>
  );
}
