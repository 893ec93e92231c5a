import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { messages } from '@/i18n/messages';
import {
  loadPackages,
  purchaseSubscription,
  restoreSubscription,
} from '@/services/entitlement-service';
import type { BillingPeriod, SubscriptionPackage } from '@dockleaf/core/platform/billing-service';
import { useServiceAction } from './use-service-action';
import { useServices } from './use-services';

type PaywallStatus = 'idle' | 'purchase_pending' | keyof typeof messages.paywall.billingErrors;

export interface PaywallState {
  packagesQuery: UseQueryResult<SubscriptionPackage[]>;
  selectedPackage: SubscriptionPackage | undefined;
  selectPeriod: (period: BillingPeriod) => void;
  /** The outcome of the latest purchase or restore. */
  status: PaywallStatus;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: () => void;
  startRestore: () => void;
}

export function usePaywall(): PaywallState {
  const context = useServices();
  const [selectedPeriod, selectPeriod] = useState<BillingPeriod>('yearly');
  const [status, setStatus] = useState<PaywallStatus>('idle');
  const packagesQuery = useQuery({
    queryKey: ['packages'],
    queryFn: () => loadPackages(context),
    staleTime: 'static',
  });
  const selectedPackage = packagesQuery.data?.find(({ period }) => period === selectedPeriod);

  const actionOptions = {
    errorMessages: messages.paywall.billingErrors,
    errorDisplay: 'inline',
    onFailure: (code: PaywallStatus) => setStatus(code),
  } as const;
  const restoreAction = useServiceAction(restoreSubscription, actionOptions);
  const purchaseAction = useServiceAction(purchaseSubscription, {
    ...actionOptions,
    onSuccess: (outcome) => setStatus(outcome === 'pending' ? 'purchase_pending' : 'idle'),
  });

  return {
    packagesQuery,
    selectedPackage,
    selectPeriod,
    status,
    isPurchasing: purchaseAction.isPending,
    isRestoring: restoreAction.isPending,
    startPurchase() {
      setStatus('idle');
      if (selectedPackage) purchaseAction.execute(selectedPackage.productId);
    },
    startRestore() {
      setStatus('idle');
      restoreAction.execute();
    },
  };
}
