import { DateTime } from 'luxon';
import type { Timestamp } from './timestamp';
import { getZonedTime } from './zoned-time';

export interface WallClockTime {
  hour: number;
  minute: number;
}

export function getWallClockTime(timestamp: Timestamp, timeZone: string): WallClockTime {
  const { hour, minute } = getZonedTime(timestamp, timeZone);
  return { hour, minute };
}

/** Moves `timestamp` to `time` on the same local date. */
export function setWallClockTime(
  timestamp: Timestamp,
  time: WallClockTime,
  timeZone: string,
): Timestamp {
  return getZonedTime(timestamp, timeZone)
    .set({ ...time, second: 0, millisecond: 0 })
    .toMillis();
}

/** Wraps around midnight in both directions. */
export function addWallClockMinutes(time: WallClockTime, minutes: number): WallClockTime {
  const { hour, minute } = DateTime.fromObject(time, { zone: 'utc' }).plus({ minutes });
  return { hour, minute };
}
