import { useState } from 'react';
import { messages } from '@/i18n/messages';
import {
  confirmBackup,
  createBackup,
  shareBackup,
  type BackupFile,
} from '@/services/backup-service';
import { useBackupProgress, type BackupProgress } from './use-backup-progress';
import { useServiceAction, type ServiceAction } from './use-service-action';
import { useSnackbar } from './use-snackbar';

interface BackupCreation {
  progress: BackupProgress;
  /** The file that was offered in the share sheet, until the user says whether it was saved. */
  unconfirmedBackup: BackupFile | null;
  createAction: ServiceAction<void>;
  shareAction: ServiceAction<BackupFile>;
  confirmAction: ServiceAction<BackupFile>;
}

export function useBackupCreation(): BackupCreation {
  const showSnackbar = useSnackbar();
  const progress = useBackupProgress();
  const [unconfirmedBackup, setUnconfirmedBackup] = useState<BackupFile | null>(null);

  const shareAction = useServiceAction(shareBackup, {
    errorMessages: messages.backup.shareErrors,
  });
  const createAction = useServiceAction(
    (context) => progress.runOperation((observer) => createBackup(context, observer)),
    {
      errorMessages: messages.backup.createErrors,
      errorDisplay: 'inline',
      onSuccess(backup) {
        setUnconfirmedBackup(backup);
        shareAction.execute(backup);
      },
      onFailure(code) {
        if (code === 'cancelled') showSnackbar(messages.backup.cancelled);
      },
    },
  );
  const confirmAction = useServiceAction(confirmBackup, {
    errorMessages: messages.backup.confirmErrors,
    onSuccess() {
      setUnconfirmedBackup(null);
      showSnackbar(messages.backup.confirmed);
    },
  });

  return { progress, unconfirmedBackup, createAction, shareAction, confirmAction };
}
