import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { messages } from '@/i18n/messages';
import type { ProgressObserver } from '@dockleaf/core/progress';
import { useSnackbar } from './use-snackbar';

export interface BackupProgress {
  /** Null unless a running operation has reported progress. */
  fraction: number | null;
  runOperation<Value>(operation: (observer: ProgressObserver) => Promise<Value>): Promise<Value>;
  cancelOperation: () => void;
}

/** Tracks one operation at a time, and keeps the screen open until it ends or is cancelled. */
export function useBackupProgress(): BackupProgress {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const showSnackbar = useSnackbar();

  usePreventRemove(fraction !== null, () => showSnackbar(messages.backup.inProgress));
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    fraction,
    runOperation(operation) {
      controllerRef.current = new AbortController();
      const observer = { onProgress: setFraction, signal: controllerRef.current.signal };
      return operation(observer).finally(() => setFraction(null));
    },
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
