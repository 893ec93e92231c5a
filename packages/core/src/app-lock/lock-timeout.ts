import { MINUTE_MS, type Timestamp } from '../time/timestamp';

export const LOCK_TIMEOUT_MS = MINUTE_MS;

/**
 * Neither clock suffices alone: the wall clock can be set back, and Android's monotonic clock stops
 * while the device sleeps.
 */
export interface ClockReading {
  wallTime: Timestamp;
  monotonicTimeMs: number;
}

export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const wasClockSetBack = wallDurationMs < 0;
  return wasClockSetBack || Math.max(wallDurationMs, monotonicDurationMs) >= LOCK_TIMEOUT_MS;
}
