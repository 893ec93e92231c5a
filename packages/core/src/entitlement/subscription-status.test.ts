import { describe, expect, it } from 'vitest';
import { TEST_TIME } from '../../../../tests/support/fixtures';
import { PRODUCT_IDS } from '../platform/billing-service';
import { DAY_MS } from '../time/timestamp';
import type { CachedEntitlement, EntitlementState } from './entitlement';
import { getSubscriptionStatus } from './subscription-status';

const monthly: CachedEntitlement = {
  active: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: TEST_TIME + DAY_MS,
  checkedAt: TEST_TIME - 10 * DAY_MS,
};
const pastGrace = { ...monthly, expiresAt: TEST_TIME - 4 * DAY_MS };

function getStatus(
  checkStatus: EntitlementState['checkStatus'],
  entitlement: CachedEntitlement | null,
) {
  return getSubscriptionStatus({ checkStatus, entitlement }, TEST_TIME);
}

describe('after the app store has answered', () => {
  it('is free for a user who never subscribed', () => {
    const entitlement = { ...monthly, active: false, productId: null, expiresAt: null };

    expect(getStatus('answered', entitlement)).toEqual({ kind: 'free' });
  });

  it('is active until expiresAt', () => {
    expect(getStatus('answered', monthly)).toEqual({
      kind: 'active',
      period: 'monthly',
      endsAt: monthly.expiresAt,
    });
  });

  it('has no period for an unknown productId', () => {
    expect(getStatus('answered', { ...monthly, productId: 'promo' })).toMatchObject({
      period: null,
    });
  });

  it('omits a past date from an active status', () => {
    expect(getStatus('answered', pastGrace)).toMatchObject({ kind: 'active', endsAt: null });
  });

  it('is expired since expiresAt', () => {
    expect(getStatus('answered', { ...pastGrace, active: false })).toEqual({
      kind: 'expired',
      endsAt: pastGrace.expiresAt,
    });
  });

  it('omits the future date of a refunded subscription', () => {
    expect(getStatus('answered', { ...monthly, active: false })).toEqual({
      kind: 'expired',
      endsAt: null,
    });
  });
});

describe('without an answer', () => {
  it('is active offline until the end of the grace', () => {
    expect(getStatus('unreachable', monthly)).toMatchObject({
      kind: 'active_offline',
      endsAt: TEST_TIME + 4 * DAY_MS,
    });
  });

  it.each([
    { kind: 'checking', checkStatus: 'pending', entitlement: null },
    { kind: 'checking', checkStatus: 'pending', entitlement: pastGrace },
    { kind: 'offline', checkStatus: 'unreachable', entitlement: null },
    { kind: 'offline', checkStatus: 'unreachable', entitlement: pastGrace },
  ] as const)('is $kind without a valid cache (%#)', ({ kind, checkStatus, entitlement }) => {
    expect(getStatus(checkStatus, entitlement)).toEqual({ kind });
  });
});
