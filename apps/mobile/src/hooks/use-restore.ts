import { useEffect, useState } from 'react';
import { messages } from '@/i18n/messages';
import { discardFile } from '@/services/file-cleanup-service';
import { selectBackup, type RestorePreview } from '@/services/restore-preview-service';
import { restoreBackup, type RestoreOutcome } from '@/services/restore-service';
import type { BackupErrorCode, RecordLocation } from '@dockleaf/core/backup/backup-error';
import { createSuccess, type Success } from '@dockleaf/core/result';
import { useBackupProgress, type BackupProgress } from './use-backup-progress';
import { useServiceAction, type ServiceAction } from './use-service-action';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

export interface FileRejection {
  code: Exclude<BackupErrorCode, 'cancelled'>;
  location?: RecordLocation;
}

type RestoreStep =
  | { type: 'selection' }
  | ({ type: 'rejection' } & FileRejection)
  | { type: 'preview'; preview: RestorePreview }
  | { type: 'outcome'; outcome: RestoreOutcome };

interface RestoreState {
  step: RestoreStep;
  progress: BackupProgress;
  selectAction: ServiceAction<void>;
  restoreAction: ServiceAction<RestorePreview>;
}

export function useRestore(): RestoreState {
  const context = useServices();
  const showSnackbar = useSnackbar();
  const progress = useBackupProgress();
  const [step, setStep] = useState<RestoreStep>({ type: 'selection' });

  // The photos are read from the copy, so it is kept for as long as the preview is.
  useEffect(() => {
    if (step.type !== 'preview') return;
    return () => void discardFile(context, step.preview.archive.uri);
  }, [context, step]);

  /** A rejected file is a step of its own, because its message needs more than the code. */
  async function loadNextStep(): Promise<Success<RestoreStep>> {
    const result = await progress.runOperation((observer) => selectBackup(context, observer));
    if (result.ok) return createSuccess({ type: 'preview', preview: result.value });
    if (result.code === 'cancelled') return createSuccess(step);
    return createSuccess({ type: 'rejection', code: result.code, location: result.location });
  }

  const selectAction = useServiceAction(loadNextStep, {
    errorMessages: messages.backup.restore.selectErrors,
    errorDisplay: 'inline',
    onSuccess: (nextStep) => setStep(nextStep),
  });
  const restoreAction = useServiceAction(
    (_context, preview: RestorePreview) =>
      progress.runOperation((observer) => restoreBackup(context, preview, observer)),
    {
      errorMessages: messages.backup.restore.restoreErrors,
      errorDisplay: 'inline',
      onSuccess: (outcome) => setStep({ type: 'outcome', outcome }),
      onFailure(code) {
        if (code === 'cancelled') showSnackbar(messages.backup.restore.cancelled);
      },
    },
  );

  return { step, progress, selectAction, restoreAction };
}
