/** Milliseconds since the Unix epoch, in UTC. */
export type Timestamp = number;

/** Includes `startAt` and excludes `endAt`. */
export interface TimeInterval {
  startAt: Timestamp;
  endAt: Timestamp;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
