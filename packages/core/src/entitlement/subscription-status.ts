import { PRODUCT_IDS, type BillingPeriod } from '../platform/billing-service';
import type { Timestamp } from '../time/timestamp';
import { getOfflineGraceEnd, isEntitled, type EntitlementState } from './entitlement';

/** `endsAt` is null when the app store gave no date, or one that contradicts `kind`. */
export type SubscriptionStatus =
  | { kind: 'checking' | 'free' | 'offline' }
  | { kind: 'active'; period: BillingPeriod | null; endsAt: Timestamp | null }
  | { kind: 'active_offline'; period: BillingPeriod | null; endsAt: Timestamp }
  | { kind: 'expired'; endsAt: Timestamp | null };

export function getSubscriptionStatus(
  state: EntitlementState,
  currentTime: Timestamp,
): SubscriptionStatus {
  const { entitlement, checkStatus } = state;
  const isOffline = checkStatus === 'unreachable';
  if (entitlement === null) return { kind: isOffline ? 'offline' : 'checking' };

  const { active, productId, expiresAt } = entitlement;
  const isPastExpiry = expiresAt !== null && expiresAt <= currentTime;
  if (isEntitled(state, currentTime)) {
    const period = getBillingPeriod(productId);
    return isOffline
      ? { kind: 'active_offline', period, endsAt: getOfflineGraceEnd(entitlement) }
      : { kind: 'active', period, endsAt: isPastExpiry ? null : expiresAt };
  }

  if (isOffline) return { kind: 'offline' };
  // The cache is past its grace, and the pending answer may report a renewal.
  if (active) return { kind: 'checking' };
  if (productId === null && expiresAt === null) return { kind: 'free' };
  return { kind: 'expired', endsAt: isPastExpiry ? expiresAt : null };
}

function getBillingPeriod(productId: string | null): BillingPeriod | null {
  if (productId === PRODUCT_IDS.monthly) return 'monthly';
  return productId === PRODUCT_IDS.yearly ? 'yearly' : null;
}
