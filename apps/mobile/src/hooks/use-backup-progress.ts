import { useEffect, useRef, useState } from 'react';
import type { ProgressObserver } from '@dockleaf/core/progress';

export interface BackupProgress {
  /** Null unless a running operation has reported progress. */
  fraction: number | null;
  runOperation<Value>(operation: (observer: ProgressObserver) => Promise<Value>): Promise<Value>;
  cancelOperation: () => void;
}

/** Tracks one operation at a time, and cancels it when the screen is left. */
export function useBackupProgress(): BackupProgress {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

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
