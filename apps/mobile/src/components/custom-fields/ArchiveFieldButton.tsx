import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { archiveCustomField } from '@/services/custom-field-service';

interface ArchiveFieldButtonProps {
  fieldId: string;
  onArchived: () => void;
}

export function ArchiveFieldButton({ fieldId, onArchived }: ArchiveFieldButtonProps): ReactNode {
  const { title, message, unsavedChanges, confirmLabel } = messages.customFields.archiveDialog;
  const { isDirty } = useFormState();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const archiveAction = useServiceAction(archiveCustomField, {
    errorMessages: messages.customFields.changeErrors,
    onSuccess() {
      showSnackbar(messages.customFields.archived);
      onArchived();
    },
  });

  function confirmArchiving(): void {
    setIsConfirming(false);
    archiveAction.execute(fieldId);
  }

  return (
    <>
      <ActionButton
        variant="text"
        icon="archive-outline"
        label={messages.customFields.archive}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={isDirty ? `${message} ${unsavedChanges}` : message}
          confirmLabel={confirmLabel}
          onConfirm={confirmArchiving}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
