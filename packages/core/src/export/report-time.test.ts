import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary, timeZoneArbitrary } from '../../../../tests/support/arbitraries';
import { parseLocalTime, TEST_TIME_ZONE } from '../../../../tests/support/fixtures';
import { formatTimestamp } from '../time/time-format';
import { getZonedTime } from '../time/zoned-time';
import { formatLocalTimeCells, formatReportTime } from './report-time';

describe('formatReportTime', () => {
  it.each([
    { time: '00:05', uses24HourClock: true, expected: '00:05' },
    { time: '00:05', uses24HourClock: false, expected: '12:05 AM' },
    { time: '12:05', uses24HourClock: false, expected: '12:05 PM' },
  ])('shows $time as $expected', ({ time, uses24HourClock, expected }) => {
    const timestamp = parseLocalTime(`2027-05-09T${time}`);

    const text = formatReportTime(timestamp, { timeZone: TEST_TIME_ZONE, uses24HourClock });

    expect(text).toBe(`Sun, May 9, 2027, ${expected}`);
  });

  it('agrees with the time that the app shows', () => {
    const optionsArbitrary = fc.record({
      timeZone: timeZoneArbitrary,
      uses24HourClock: fc.boolean(),
    });
    fc.assert(
      fc.property(timestampArbitrary, optionsArbitrary, (timestamp, options) => {
        expect(formatReportTime(timestamp, options)).toBe(formatTimestamp(timestamp, options));
      }),
    );
  });
});

describe('formatLocalTimeCells', () => {
  it('agrees with Luxon', () => {
    fc.assert(
      fc.property(timestampArbitrary, timeZoneArbitrary, (timestamp, timeZone) => {
        const { date, time, offset } = formatLocalTimeCells(timestamp, timeZone);

        const expected = getZonedTime(timestamp, timeZone).toFormat("yyyy-MM-dd HH:mm 'UTC'ZZ");
        expect(`${date} ${time} ${offset}`).toBe(expected);
      }),
    );
  });
});
