import { useStore } from 'zustand';
import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '@dockleaf/core/entitlement/subscription-status';
import { useCurrentTime } from './use-current-time';
import { useServices } from './use-services';

export function useSubscriptionStatus(): SubscriptionStatus {
  return getSubscriptionStatus(useStore(useServices().stores.entitlement), useCurrentTime());
}
