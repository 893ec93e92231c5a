import { BackupError } from './backup-error';

/** Each report costs a frame on a phone, so an operation makes about 50. */
const MIN_REPORTED_STEP = 0.02;
/** An estimate of how many reactions take as long to process as one photo. */
const PHOTO_WORK = 100;
const RECORD_BATCH_SIZE = 500;

export interface ProgressObserver {
  /** Receives increasing values from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Once it is aborted, the operation fails with `cancelled` and changes nothing. */
  signal?: AbortSignal;
}

/** Adds to the completed work, in the unit of `totalWork`. */
export type AdvanceProgress = (work: number) => Promise<void>;

export function createProgressCounter(
  observer: ProgressObserver,
  totalWork: number,
): AdvanceProgress {
  const { onProgress } = observer;
  let completedWork = 0;
  let reportedWork = 0;
  onProgress?.(0);
  return async (work) => {
    completedWork += work;
    const nextReportWork = Math.min(reportedWork + totalWork * MIN_REPORTED_STEP, totalWork);
    if (onProgress && completedWork >= nextReportWork) {
      reportedWork = completedWork;
      onProgress(Math.min(completedWork / totalWork, 1));
      // File access is synchronous on a phone, so only a timer lets React render and handle presses.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    assertNotCancelled(observer);
  };
}

export function assertNotCancelled({ signal }: ProgressObserver): void {
  if (signal?.aborted) throw new BackupError('cancelled');
}

export function estimateWork({ reactionCount = 0, photoCount = 0 }): number {
  return reactionCount + photoCount * PHOTO_WORK;
}

/** Splits `records` into batches that are small enough to process between two progress reports. */
export function splitIntoBatches<Item>(records: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(records.length / RECORD_BATCH_SIZE) }, (_, index) =>
    records.slice(index * RECORD_BATCH_SIZE, (index + 1) * RECORD_BATCH_SIZE),
  );
}
