import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../time/timestamp';
import { isEntitled } from './entitlement';

const EXPIRES_AT = 100 * DAY_MS;
const CHECKED_AT = 90 * DAY_MS;
const entitlement = { active: true, productId: null, expiresAt: EXPIRES_AT, checkedAt: CHECKED_AT };

describe('isEntitled', () => {
  it('treats a user who was never checked as free', () => {
    expect(isEntitled({ entitlement: null, checkStatus: 'unreachable' }, 0)).toBe(false);
  });

  it('gives no grace after an inactive answer', () => {
    const inactive = { ...entitlement, active: false };

    expect(isEntitled({ entitlement: inactive, checkStatus: 'answered' }, CHECKED_AT)).toBe(false);
  });

  it('trusts an active answer whatever its expiry', () => {
    expect(isEntitled({ entitlement, checkStatus: 'answered' }, 2 * EXPIRES_AT)).toBe(true);
  });

  it.each(['pending', 'unreachable'] as const)(
    'ends grace 3 days after expiresAt while the check is %s',
    (checkStatus) => {
      const graceEnd = EXPIRES_AT + 3 * DAY_MS;

      expect(isEntitled({ entitlement, checkStatus }, graceEnd)).toBe(true);
      expect(isEntitled({ entitlement, checkStatus }, graceEnd + 1)).toBe(false);
    },
  );

  it('counts grace from checkedAt when expiresAt is null', () => {
    const state = {
      entitlement: { ...entitlement, expiresAt: null },
      checkStatus: 'unreachable',
    } as const;

    expect(isEntitled(state, CHECKED_AT + 3 * DAY_MS)).toBe(true);
    expect(isEntitled(state, CHECKED_AT + 3 * DAY_MS + 1)).toBe(false);
  });
});
