import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { messages } from '@/i18n/messages';
import { generateExport } from '@/services/export-service';
import type { ExportProgress } from '@/services/export-task';
import type { ExportFile } from '@dockleaf/core/export/export-file';
import type { ExportOptions } from '@dockleaf/core/export/export-options';
import type { ExportScope } from '@dockleaf/core/export/export-scope';
import { useServiceAction } from './use-service-action';
import { useServices } from './use-services';

const INITIAL_PROGRESS: ExportProgress = { stage: 'reading', fraction: 0 };

export interface ExportGeneration {
  /** Null unless a file was generated from the current options and the current reactions. */
  file: ExportFile | null;
  /** Null unless a file is being generated. */
  progress: ExportProgress | null;
  errorMessage: string | null;
  startGeneration: () => void;
  cancelGeneration: () => void;
  discardFile: () => void;
}

/** Changing an option or leaving the screen cancels a running generation. */
export function useExportGeneration(
  options: ExportOptions,
  scope: ExportScope | undefined,
): ExportGeneration {
  const { haptics } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [output, setOutput] = useState<{ file: ExportFile; optionsKey: string } | null>(null);

  const optionsKey = hashKey([options]);
  if (output && output.optionsKey !== optionsKey) setOutput(null);
  useEffect(() => () => controllerRef.current?.abort(), [optionsKey]);

  const action = useServiceAction(generateExport, {
    errorMessages: messages.export.generateErrors,
    errorDisplay: 'inline',
    onSuccess(file) {
      haptics.signalSuccess();
      setOutput({ file, optionsKey });
    },
  });

  function startGeneration(): void {
    if (action.isPending) return;
    // A double press must not replace the controller of the task that the first press started.
    if (!controllerRef.current || controllerRef.current.signal.aborted) {
      controllerRef.current = new AbortController();
    }
    setProgress(INITIAL_PROGRESS);
    action.execute({ options, signal: controllerRef.current.signal, onProgress: setProgress });
  }

  return {
    file: output && hashKey([output.file.scope]) === hashKey([scope]) ? output.file : null,
    progress: action.isPending ? progress : null,
    errorMessage: action.errorMessage,
    startGeneration,
    cancelGeneration: () => controllerRef.current?.abort(),
    discardFile: () => setOutput(null),
  };
}
