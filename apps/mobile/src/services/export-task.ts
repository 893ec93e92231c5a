import type { ExportOptions } from '@dockleaf/core/export/export-options';
import type { ProgressObserver } from '@dockleaf/core/progress';

/** The part of the progress bar that each stage covers. Only a PDF has the `printing` stage. */
const STAGE_BOUNDS = {
  reading: { start: 0, end: 0.5 },
  rendering: { start: 0.5, end: 0.85 },
  printing: { start: 0.85, end: 1 },
};

type ExportStage = keyof typeof STAGE_BOUNDS;

export interface ExportProgress {
  stage: ExportStage;
  /** Of the whole task, from 0 to 1. */
  fraction: number;
}

export interface ExportTask {
  options: ExportOptions;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Returns an observer that converts a fraction of `stage` to a fraction of the whole task. */
export function createStageObserver(task: ExportTask, stage: ExportStage): ProgressObserver {
  const { start, end } = STAGE_BOUNDS[stage];
  return {
    signal: task.signal,
    onProgress: (fraction) =>
      task.onProgress({ stage, fraction: start + (end - start) * fraction }),
  };
}
