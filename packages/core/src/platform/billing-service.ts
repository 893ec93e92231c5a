import type { Entitlement } from '../entitlement/entitlement';

export type BillingPeriod = 'monthly' | 'yearly';
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

/** The product IDs to register in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'dockleaf.monthly',
  yearly: 'dockleaf.yearly',
};

export interface SubscriptionPackage {
  productId: string;
  period: BillingPeriod;
  /** Formatted by the app store, with its currency. */
  localizedPrice: string;
}

/** Each call rejects when the app store is unreachable. */
export interface BillingService {
  getPackages(): Promise<SubscriptionPackage[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Resolves to the active entitlement, or to null when there is none. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
