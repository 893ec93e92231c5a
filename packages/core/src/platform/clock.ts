import type { Timestamp } from '../time/timestamp';

export interface Clock {
  getCurrentTime(): Timestamp;
  /** Returns the device's current IANA time zone name. */
  getTimeZone(): string;
}
