import { useQueryClient } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import { messages } from '@/i18n/messages';
import { deleteAllLocalData } from '@/services/data-deletion-service';
import { useServiceAction, type ServiceAction } from './use-service-action';
import { useSnackbar } from './use-snackbar';

export function useDataDeletion(): ServiceAction<string> {
  const text = messages.settings.dataDeletion;
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const deleteAction = useServiceAction(deleteAllLocalData, {
    errorMessages: text.errors,
    errorDisplay: 'inline',
    onSuccess: () => void queryClient.resetQueries(),
    // After `deletion_incomplete`, the screens behind this one still hold deleted records.
    onFailure: () => void queryClient.invalidateQueries(),
  });
  // The screen must stay mounted to report a failure.
  usePreventRemove(deleteAction.isPending, () => showSnackbar(text.inProgress));
  return deleteAction;
}
