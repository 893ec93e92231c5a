import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { describe, expect, it } from 'vitest';
import { timestampArbitrary, timeZoneArbitrary } from '../../../../tests/support/arbitraries';
import { getZone } from './zoned-time';

describe('getZone', () => {
  it('returns the same offsets as an uncached zone', () => {
    fc.assert(
      fc.property(fc.noBias(timestampArbitrary), timeZoneArbitrary, (timestamp, zone) => {
        expect(getZone(zone).offset(timestamp)).toBe(IANAZone.create(zone).offset(timestamp));
      }),
      { numRuns: 2000 },
    );
  });

  it('changes the offset at the exact millisecond of a transition', () => {
    const transitionTime = Date.UTC(2027, 2, 28, 1);
    const zone = getZone('Europe/Berlin');

    expect([zone.offset(transitionTime - 1), zone.offset(transitionTime)]).toEqual([60, 120]);
  });
});
