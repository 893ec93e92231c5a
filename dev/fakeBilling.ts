import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '@dockleaf/core/entitlement/entitlement';
import {
  PRODUCT_IDS,
  type BillingService,
  type SubscriptionPackage,
} from '@dockleaf/core/platform/billing-service';
import type { Clock } from '@dockleaf/core/platform/clock';
import { DAY_MS, type Timestamp } from '@dockleaf/core/time/timestamp';

/** Just below the app's billing timeout. */
const SLOW_RESPONSE_MS = 9_000;

/** `pending`, `cancelled` and `slow` are free users whose purchases behave that way. */
export const BILLING_STATES = [
  'free',
  'active',
  'lapsed',
  'pending',
  'cancelled',
  'slow',
  'unreachable',
] as const;

export type BillingState = (typeof BILLING_STATES)[number];

export interface FakeBillingAccount {
  state: BillingState;
  productId: string | null;
  expiresAt: Timestamp | null;
}

export interface FakeBilling extends BillingService {
  account: StoreApi<FakeBillingAccount>;
  /** By default, `active` expires in a year and `lapsed` expired a week ago. */
  setState(state: BillingState, expiresAt?: Timestamp): void;
}

const PACKAGES: SubscriptionPackage[] = [
  { productId: PRODUCT_IDS.monthly, period: 'monthly', localizedPrice: '$2.99' },
  { productId: PRODUCT_IDS.yearly, period: 'yearly', localizedPrice: '$19.99' },
];

export function createFakeBilling(clock: Clock): FakeBilling {
  const account = createStore<FakeBillingAccount>(() => ({
    state: 'free',
    productId: null,
    expiresAt: null,
  }));

  function getTimeAfterDays(dayCount: number): Timestamp {
    return clock.getCurrentTime() + dayCount * DAY_MS;
  }

  async function simulateRequest(): Promise<void> {
    const { state } = account.getState();
    if (state === 'unreachable') throw new Error('Fake billing state is "unreachable"');
    if (state === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    const { state, productId, expiresAt } = account.getState();
    return { active: state === 'active', productId, expiresAt };
  }

  return {
    account,
    getEntitlement,
    setState(state, expiresAt = getTimeAfterDays(state === 'active' ? 365 : -7)) {
      const hasSubscribed = state === 'active' || state === 'lapsed';
      account.setState(
        hasSubscribed
          ? { state, productId: PRODUCT_IDS.yearly, expiresAt }
          : { state, productId: null, expiresAt: null },
      );
    },
    async getPackages() {
      await simulateRequest();
      return PACKAGES;
    },
    async purchase(productId) {
      await simulateRequest();
      const { state } = account.getState();
      if (state === 'pending' || state === 'cancelled') return state;
      const expiresAt = getTimeAfterDays(productId === PRODUCT_IDS.yearly ? 365 : 30);
      account.setState({ state: 'active', productId, expiresAt });
      return 'success';
    },
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.active ? entitlement : null;
    },
    async openManage() {
      await simulateRequest();
    },
  };
}
