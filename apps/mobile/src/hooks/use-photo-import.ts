import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { deleteUnreferencedPhotos } from '@/services/file-cleanup-service';
import { importPhotos } from '@/services/photo-service';
import type { PhotoSource } from '@dockleaf/core/platform/photo-picker';
import { MAX_PHOTO_COUNT } from '@dockleaf/core/reaction/reaction';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { createFailure } from '@dockleaf/core/result';
import { useServices } from './use-services';

export type PhotoImportError =
  | { code: 'permission_denied' | `${PhotoSource}_unavailable` }
  | { code: 'photos_not_stored'; failedCount: number };

type PhotoImportState =
  { status: 'idle'; error?: PhotoImportError } | { status: 'importing'; hasQueuedAction: boolean };

export interface PhotoImport {
  state: PhotoImportState;
  startImport: (source: PhotoSource) => void;
  /** Clears the error, and cancels a running import. Its photos are deleted when they arrive. */
  resetImport: () => void;
  /** Defers `action` until the form has the photos. A failed or cancelled import drops `action`. */
  runAfterImport: (action: () => void) => void;
}

interface ImportTask {
  queuedAction?: () => void;
}

/** Appends picked photos to the form's `photoFileNames`. Unmounting cancels the import. */
export function usePhotoImport(form: UseFormReturn<ReactionFormValues>): PhotoImport {
  const context = useServices();
  const activeTaskRef = useRef<ImportTask | null>(null);
  const [state, setState] = useState<PhotoImportState>({ status: 'idle' });

  useEffect(
    () => () => {
      activeTaskRef.current = null;
    },
    [],
  );

  function endImport(error?: PhotoImportError): void {
    activeTaskRef.current = null;
    setState({ status: 'idle', error });
  }

  async function runImport(source: PhotoSource): Promise<void> {
    if (activeTaskRef.current) return;
    const task: ImportTask = {};
    activeTaskRef.current = task;
    setState({ status: 'importing', hasQueuedAction: false });

    const maxCount = MAX_PHOTO_COUNT - form.getValues('photoFileNames').length;
    const result = await importPhotos(context, source, maxCount).catch((error: unknown) => {
      context.logError(error);
      return createFailure(`${source}_unavailable`);
    });

    if (activeTaskRef.current !== task) {
      if (result.ok) await deleteUnreferencedPhotos(context, result.value.fileNames);
      return;
    }
    if (!result.ok) return endImport({ code: result.code });

    const { fileNames, failedCount } = result.value;
    form.setValue('photoFileNames', [...form.getValues('photoFileNames'), ...fileNames]);
    if (failedCount > 0) return endImport({ code: 'photos_not_stored', failedCount });
    endImport();
    task.queuedAction?.();
  }

  function runAfterImport(action: () => void): void {
    if (!activeTaskRef.current) return action();
    activeTaskRef.current.queuedAction = action;
    setState({ status: 'importing', hasQueuedAction: true });
  }

  return {
    state,
    startImport: (source) => void runImport(source),
    resetImport: () => endImport(),
    runAfterImport,
  };
}
