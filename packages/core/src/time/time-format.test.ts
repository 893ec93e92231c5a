import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary, timeZoneArbitrary } from '../../../../tests/support/arbitraries';
import {
  formatDateRange,
  formatMinutes,
  formatRelativeDate,
  formatTimestamp,
  formatWallClockTime,
} from './time-format';

describe('formatWallClockTime', () => {
  it.each([
    [0, true, '00:05'],
    [0, false, '12:05 AM'],
    [12, false, '12:05 PM'],
  ])('formats hour %d with uses24HourClock %s as %s', (hour, uses24HourClock, expected) => {
    expect(formatWallClockTime({ hour, minute: 5 }, uses24HourClock)).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it('agrees with Luxon', () => {
    fc.assert(
      fc.property(timestampArbitrary, timeZoneArbitrary, (timestamp, timeZone) => {
        const dateTime = DateTime.fromMillis(timestamp, { zone: timeZone, locale: 'en-US' });

        expect(formatTimestamp(timestamp, { timeZone, uses24HourClock: false })).toBe(
          dateTime.toFormat('ccc, LLL d, yyyy, h:mm a'),
        );
      }),
    );
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-03', 'Today'],
    ['2027-01-02', 'Yesterday'],
    ['2027-01-01', 'Fri, Jan 1'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-03')).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-05-12', 'May 12, 2027'],
    ['2027-02-12', 'Feb 12 – May 12, 2027'],
    ['2026-05-13', 'May 13, 2026 – May 12, 2027'],
  ])('formats a range from %s as %s', (startDate, expected) => {
    expect(formatDateRange({ startDate, endDate: '2027-05-12' })).toBe(expected);
  });
});

describe('formatMinutes', () => {
  it.each([
    [45, '45 min'],
    [65, '1 h 5 min'],
    [10_080, '7 d'],
  ])('formats %d as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});
