import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS, type Timestamp } from './timestamp';

/** Luxon formats this locale from its own tables, without calling `Intl`. */
export const FORMAT_LOCALE = 'en-US';

/** Shorter than the interval between any two offset changes of a zone since 1970. */
const OFFSET_SAMPLE_INTERVAL_MS = 6 * DAY_MS;

/**
 * `IANAZone.offset` calls `Intl`, which is slow on Hermes. This zone samples the offset at a fixed
 * interval and makes a call per timestamp only inside an interval that contains a transition.
 */
class OffsetCachingZone extends IANAZone {
  private readonly offsetsBySampleIndex = new Map<number, number>();

  override offset(timestamp: Timestamp): number {
    const sampleIndex = Math.floor(timestamp / OFFSET_SAMPLE_INTERVAL_MS);
    const startOffset = this.getSampleOffset(sampleIndex);
    const endOffset = this.getSampleOffset(sampleIndex + 1);
    return startOffset === endOffset ? startOffset : super.offset(timestamp);
  }

  private getSampleOffset(sampleIndex: number): number {
    let offset = this.offsetsBySampleIndex.get(sampleIndex);
    if (offset === undefined) {
      offset = super.offset(sampleIndex * OFFSET_SAMPLE_INTERVAL_MS);
      this.offsetsBySampleIndex.set(sampleIndex, offset);
    }
    return offset;
  }
}

const zonesByName = new Map<string, IANAZone>();

export function getZone(timeZone: string): IANAZone {
  let zone = zonesByName.get(timeZone);
  if (zone === undefined) {
    zone = new OffsetCachingZone(timeZone);
    zonesByName.set(timeZone, zone);
  }
  return zone;
}

export function getZonedTime(timestamp: Timestamp, timeZone: string): DateTime {
  return DateTime.fromMillis(timestamp, { zone: getZone(timeZone), locale: FORMAT_LOCALE });
}

/**
 * Returns a `Date` whose UTC fields are the local time in `timeZone`. The zone caches its offsets,
 * so this costs far less for each reaction than a Luxon `DateTime`.
 */
export function shiftToLocalTime(timestamp: Timestamp, timeZone: string): Date {
  return new Date(timestamp + getZone(timeZone).offset(timestamp) * MINUTE_MS);
}
