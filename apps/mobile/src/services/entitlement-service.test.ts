import { describe, expect, it, vi } from 'vitest';
import type { Entitlement } from '@dockleaf/core/entitlement/entitlement';
import { PRODUCT_IDS } from '@dockleaf/core/platform/billing-service';
import { createDeferred } from '../../../../tests/support/deferred';
import { injectStatementFailure } from '../../../../tests/support/test-connection';
import { createTestContext } from '../../../../tests/support/test-services';
import { hasEntitlement, purchaseSubscription, refreshEntitlement } from './entitlement-service';

describe('purchaseSubscription', () => {
  it('unlocks even if the following entitlement request fails', async () => {
    const context = await createTestContext({ billingState: 'free' });
    vi.spyOn(context.billing, 'getEntitlement').mockRejectedValue(new Error('Network failure'));

    await purchaseSubscription(context, PRODUCT_IDS.monthly);

    expect(hasEntitlement(context)).toBe(true);
  });

  it('succeeds even if the cache write fails', async () => {
    const context = await createTestContext({ billingState: 'free' });
    injectStatementFailure(context.connection, () => true);

    const result = await purchaseSubscription(context, PRODUCT_IDS.monthly);

    expect(result).toEqual({ ok: true, value: 'success' });
  });

  it('is not undone by the late answer of an earlier refresh', async () => {
    const context = await createTestContext({ billingState: 'free' });
    const staleAnswer = createDeferred<Entitlement>();
    vi.spyOn(context.billing, 'getEntitlement').mockReturnValueOnce(staleAnswer.promise);
    const staleRefresh = refreshEntitlement(context);
    await purchaseSubscription(context, PRODUCT_IDS.monthly);

    staleAnswer.resolve({ active: false, productId: null, expiresAt: null });
    await staleRefresh;

    expect(hasEntitlement(context)).toBe(true);
  });
});
