import type { Timestamp } from '../time/timestamp';
import type { Reaction } from './reaction';

/**
 * Always exceeds the previous `updatedAt`, even after the device clock was set back. Otherwise a
 * restore would replace the edit with the older version from a backup.
 */
export function getNextUpdatedAt(previous: Reaction | null, currentTime: Timestamp): Timestamp {
  return previous ? Math.max(currentTime, previous.updatedAt + 1) : currentTime;
}
