import type { BillingService } from '@dockleaf/core/platform/billing-service';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('BillingService has no app store implementation in this build'));
}

/** Reports the app store as unreachable and grants nothing. See docs/release.md. */
export const billingAdapter: BillingService = {
  getPackages: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
  openManage: rejectAsUnreachable,
};
