import { FixedOffsetZone } from 'luxon';
import { createCalendarDate } from '../time/calendar-date';
import { formatWallClockTime } from '../time/time-format';
import { MINUTE_MS, type Timestamp } from '../time/timestamp';
import { shiftToLocalTime } from '../time/zoned-time';

export interface LocalTimeCells {
  /** `2027-05-08` */
  date: string;
  /** `13:05` */
  time: string;
  /** `UTC-05:00` */
  offset: string;
  timeZone: string;
}

export function formatLocalTimeCells(timestamp: Timestamp, timeZone: string): LocalTimeCells {
  const local = shiftToLocalTime(timestamp, timeZone);
  const offsetZone = FixedOffsetZone.instance((local.getTime() - timestamp) / MINUTE_MS);
  return {
    date: createCalendarDate({
      year: local.getUTCFullYear(),
      month: local.getUTCMonth() + 1,
      day: local.getUTCDate(),
    }),
    time: formatWallClockTime({ hour: local.getUTCHours(), minute: local.getUTCMinutes() }, true),
    offset: `UTC${offsetZone.formatOffset(timestamp, 'short')}`,
    timeZone,
  };
}
