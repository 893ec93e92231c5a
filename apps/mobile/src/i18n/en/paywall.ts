import type { SubscriptionPackage } from '@dockleaf/core/platform/billing-service';

const STORE_UNAVAILABLE = 'Store unavailable, try later';

export const paywallMessages = {
  title: 'Keep every reaction on record',
  benefits: {
    log: 'Log and edit reactions',
    insights: 'See your triggers and trends',
    export: 'Export reports for your allergist',
    reminders: 'Set reminders and custom fields',
  },
  plans: 'Plans',
  periods: {
    yearly: { title: 'Yearly', subtitle: 'Billed once a year' },
    monthly: { title: 'Monthly', subtitle: 'Billed every month' },
  },
  readableAfterLapse: 'Your entries stay readable if you stop subscribing.',
  emergency: 'Trouble breathing? Call your emergency number now.',
  subscribe: 'Subscribe',
  purchasing: 'Purchasing…',
  restore: 'Restore',
  seePlans: 'See plans',
  formatRenewalTerms: ({ localizedPrice, period }: SubscriptionPackage) =>
    `Renews automatically at ${localizedPrice} a ${period === 'yearly' ? 'year' : 'month'} until you cancel in your store account.`,
  pending: {
    title: 'Purchase pending',
    message: 'Dockleaf unlocks as soon as the store confirms it.',
  },
  storeUnavailable: {
    title: STORE_UNAVAILABLE,
    message: 'Prices come from your app store. Check your connection.',
  },
  billingErrors: {
    store_unavailable: STORE_UNAVAILABLE,
    subscription_not_found: 'No active subscription found',
    unexpected: STORE_UNAVAILABLE,
  },
};
