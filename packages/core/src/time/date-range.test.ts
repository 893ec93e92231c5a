import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary, timeZoneArbitrary } from '../../../../tests/support/arbitraries';
import { getRangeInterval, getRecentRange, listRangeDates } from './date-range';
import { HOUR_MS } from './timestamp';

describe('getRecentRange', () => {
  it('covers today and the 29 days before it', () => {
    expect(getRecentRange(30, '2027-05-12')).toEqual({
      startDate: '2027-04-13',
      endDate: '2027-05-12',
    });
  });
});

describe('listRangeDates', () => {
  it('lists each day once across a daylight saving change', () => {
    expect(listRangeDates(getRecentRange(3, '2027-03-15'))).toEqual([
      '2027-03-13',
      '2027-03-14',
      '2027-03-15',
    ]);
  });
});

describe('getRangeInterval', () => {
  it.each([
    ['2027-03-14', 'America/New_York', 23],
    ['2027-11-07', 'America/New_York', 25],
    ['2026-09-06', 'America/Santiago', 23],
    ['2026-11-01', 'America/Havana', 25],
    ['2026-10-04', 'Australia/Lord_Howe', 23.5],
  ])('gives %s in %s a length of %d hours', (date, timeZone, expectedHours) => {
    const { startAt, endAt } = getRangeInterval({ startDate: date, endDate: date }, timeZone);

    expect((endAt - startAt) / HOUR_MS).toBe(expectedHours);
  });

  it('contains any timestamp of its local date', () => {
    fc.assert(
      fc.property(timestampArbitrary, timeZoneArbitrary, (timestamp, zone) => {
        const date = DateTime.fromMillis(timestamp, { zone }).toISODate()!;

        const { startAt, endAt } = getRangeInterval({ startDate: date, endDate: date }, zone);

        expect(timestamp).toBeGreaterThanOrEqual(startAt);
        expect(timestamp).toBeLessThan(endAt);
      }),
    );
  });
});
