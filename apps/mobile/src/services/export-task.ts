import type { ExportOptions } from '@dockleaf/core/export/export-options';

/** The part of the progress bar that each stage covers. Only a PDF has the `printing` stage. */
const STAGE_BOUNDS = {
  reading: { start: 0, end: 0.5 },
  rendering: { start: 0.5, end: 0.85 },
  printing: { start: 0.85, end: 1 },
};

export type ExportStage = keyof typeof STAGE_BOUNDS;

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

/** Reports progress, or throws to stop the remaining work of a cancelled task. */
export function advanceTask(task: ExportTask, stage: ExportStage, stageFraction: number): void {
  if (task.signal.aborted) throw new Error(`Export was cancelled in stage ${stage}`);
  const { start, end } = STAGE_BOUNDS[stage];
  task.onProgress({ stage, fraction: start + (end - start) * Math.min(stageFraction, 1) });
}
