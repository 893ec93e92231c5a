import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary, timeZoneArbitrary } from '../../../../tests/support/arbitraries';
import { getZonedTime } from '../time/zoned-time';
import { formatLocalTimeCells } from './csv-time';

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
