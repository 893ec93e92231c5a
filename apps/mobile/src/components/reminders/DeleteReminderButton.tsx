import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconAction } from '@/components/ui/IconAction';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { deleteReminder } from '@/services/reminder-service';

interface DeleteReminderButtonProps {
  reminderId: string;
  onDeleted: () => void;
}

export function DeleteReminderButton({
  reminderId,
  onDeleted,
}: DeleteReminderButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = useServiceAction(deleteReminder, {
    errorMessages: messages.reminders.deleteErrors,
    onSuccess: onDeleted,
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAction.execute(reminderId);
  }

  return (
    <>
      <IconAction
        destructive
        icon="trash-outline"
        label={messages.common.delete}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...messages.reminders.deleteDialog}
          destructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
