/** An operation returns to the event loop after this time, so that the UI can handle a press. */
const TIME_SLICE_MS = 32;

export interface ProgressObserver {
  /** Receives increasing values from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Once it is aborted, the operation fails with `cancelled` and changes nothing. */
  signal?: AbortSignal;
}

/** Adds to the completed work, in the unit of `totalWork`. Rejects after a cancellation. */
export type AdvanceProgress = (work: number) => Promise<void>;

export class CancellationError extends Error {}

/** Reports and pauses at the first step and after each time slice. Also reports 0 and 1. */
export function createProgressCounter(
  observer: ProgressObserver,
  totalWork: number,
): AdvanceProgress {
  let completedWork = 0;
  let sliceDeadline = 0;
  reportProgress(observer, 0);

  return async (work) => {
    completedWork += work;
    const shouldPause = observer.onProgress !== undefined && performance.now() >= sliceDeadline;
    if (shouldPause || completedWork >= totalWork) {
      reportProgress(observer, completedWork / totalWork);
    }
    if (shouldPause) {
      // File access is synchronous on a phone, so only a timer lets React render and handle presses.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceDeadline = performance.now() + TIME_SLICE_MS;
    }
    assertNotCancelled(observer);
  };
}

/** Throws instead of reporting after a cancellation. */
export function reportProgress(observer: ProgressObserver, fraction: number): void {
  assertNotCancelled(observer);
  observer.onProgress?.(Math.min(fraction, 1));
}

export function assertNotCancelled({ signal }: ProgressObserver): void {
  if (signal?.aborted) throw new CancellationError('Operation stopped because signal is aborted');
}
