import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EntitlementState } from '@dockleaf/core/entitlement/entitlement';
import { EMPTY_FILTERS, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import type { Clock } from '@dockleaf/core/platform/clock';
import type { DeviceInfo } from '@dockleaf/core/platform/device-info';
import { INITIAL_SETTINGS, type Settings } from '@dockleaf/core/settings/settings';
import { readLocaleState, type LocaleState } from './locale-state';

export interface EntitlementStoreState extends EntitlementState {
  /** Incremented by every check, purchase and restore, so that a stale answer is ignored. */
  revision: number;
}

export interface AppStores {
  entitlement: StoreApi<EntitlementStoreState>;
  settings: StoreApi<Settings>;
  filters: StoreApi<JournalFilters>;
  locale: StoreApi<LocaleState>;
  snackbar: StoreApi<{ message: string | null }>;
}

export function createAppStores(clock: Clock, deviceInfo: DeviceInfo): AppStores {
  return {
    entitlement: createStore<EntitlementStoreState>(() => ({
      entitlement: null,
      checkStatus: 'pending',
      revision: 0,
    })),
    settings: createStore(() => INITIAL_SETTINGS),
    filters: createStore(() => EMPTY_FILTERS),
    locale: createStore(() => readLocaleState(clock, deviceInfo)),
    snackbar: createStore<{ message: string | null }>(() => ({ message: null })),
  };
}
