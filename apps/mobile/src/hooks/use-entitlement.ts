import { useStore } from 'zustand';
import { isEntitled } from '@dockleaf/core/entitlement/entitlement';
import { useServices } from './use-services';

export function useIsEntitled(): boolean {
  const { stores, clock } = useServices();
  return useStore(stores.entitlement, (state) => isEntitled(state, clock.getCurrentTime()));
}
