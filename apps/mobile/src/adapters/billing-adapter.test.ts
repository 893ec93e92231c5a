import { describe, expect, it } from '@jest/globals';
import { PRODUCT_IDS } from '@dockleaf/core/platform/billing-service';
import { billingAdapter } from './billing-adapter';

describe('billingAdapter', () => {
  it.each(['getPackages', 'purchase', 'restore', 'getEntitlement', 'openManage'] as const)(
    'rejects %s, so it grants nothing',
    async (methodName) => {
      await expect(billingAdapter[methodName](PRODUCT_IDS.yearly)).rejects.toThrow(
        'no app store implementation',
      );
    },
  );
});
