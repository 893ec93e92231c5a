import type { Clock } from '@dockleaf/core/platform/clock';
import type { Timestamp } from '@dockleaf/core/time/timestamp';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(initialTime: Timestamp, initialTimeZone: string): FakeClock {
  let currentTime = initialTime;
  let currentTimeZone = initialTimeZone;
  return {
    getCurrentTime: () => currentTime,
    getTimeZone: () => currentTimeZone,
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
