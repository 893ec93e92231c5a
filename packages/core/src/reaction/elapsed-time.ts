import { MINUTE_MS, type Timestamp } from '../time/timestamp';

/** Returns whole minutes, and at least 1, which is the shortest valid `durationMin`. */
export function getElapsedMinutes(startedAt: Timestamp, currentTime: Timestamp): number {
  return Math.max(1, Math.floor((currentTime - startedAt) / MINUTE_MS));
}
