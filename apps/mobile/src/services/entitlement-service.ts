import { writeEntitlement } from '@/db/repositories/entitlement-repository';
import { isEntitled, type Entitlement } from '@dockleaf/core/entitlement/entitlement';
import type { PurchaseOutcome, SubscriptionPackage } from '@dockleaf/core/platform/billing-service';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';

export const BILLING_TIMEOUT_MS = 10_000;

export function hasEntitlement({ stores, clock }: ServiceContext): boolean {
  return isEntitled(stores.entitlement.getState(), clock.getCurrentTime());
}

/** Asks the app store for the entitlement. Never rejects: the cached entitlement then applies. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const store = context.stores.entitlement;
  const revision = store.getState().revision + 1;
  const isLatestRequest = (): boolean => store.getState().revision === revision;
  store.setState({ checkStatus: 'pending', revision });

  const result = await callAppStore(context, async () => {
    const entitlement = await context.billing.getEntitlement();
    if (isLatestRequest()) await applyEntitlement(context, entitlement);
  });
  if (!result.ok && isLatestRequest()) store.setState({ checkStatus: 'unreachable' });
}

export function loadPackages(context: ServiceContext): Promise<SubscriptionPackage[]> {
  return applyTimeout(context.billing.getPackages(), BILLING_TIMEOUT_MS);
}

export function purchaseSubscription(
  context: ServiceContext,
  productId: string,
): Promise<Result<PurchaseOutcome, 'store_unavailable'>> {
  return callAppStore(context, async () => {
    const outcome = await context.billing.purchase(productId);
    if (outcome === 'success') {
      // The purchase unlocks the app even if the request for `expiresAt` fails.
      await applyEntitlement(context, { active: true, productId, expiresAt: null });
      void refreshEntitlement(context);
    }
    return outcome;
  });
}

export async function restoreSubscription(
  context: ServiceContext,
): Promise<Result<void, 'store_unavailable' | 'subscription_not_found'>> {
  const result = await callAppStore(context, async () => {
    const entitlement = await context.billing.restore();
    if (entitlement) await applyEntitlement(context, entitlement);
    return entitlement;
  });
  if (!result.ok) return result;
  return result.value?.active ? createSuccess() : createFailure('subscription_not_found');
}

export function openSubscriptionManagement(
  context: ServiceContext,
): Promise<Result<void, 'store_unavailable'>> {
  return callAppStore(context, () => context.billing.openManage());
}

/** `request` keeps running after the timeout, so an answer that arrives late is still applied. */
async function callAppStore<Value>(
  context: ServiceContext,
  request: () => Promise<Value>,
): Promise<Result<Value, 'store_unavailable'>> {
  try {
    return createSuccess(await applyTimeout(request(), BILLING_TIMEOUT_MS));
  } catch (error) {
    context.logError(error);
    return createFailure('store_unavailable');
  }
}

async function applyEntitlement(
  { stores, clock, database, logError }: ServiceContext,
  answer: Entitlement,
): Promise<void> {
  const entitlement = { ...answer, checkedAt: clock.getCurrentTime() };
  stores.entitlement.setState(({ revision }) => ({
    entitlement,
    checkStatus: 'answered',
    revision: revision + 1,
  }));
  // A failed cache write must not fail a purchase. The next refresh writes the cache again.
  await database
    .runTransaction((connection) => writeEntitlement(connection, entitlement))
    .catch(logError);
}
