import { useStore } from 'zustand';
import type { LocaleState } from '@/store/locale-state';
import { useServices } from './use-services';

export function useDeviceLocale(): LocaleState {
  return useStore(useServices().stores.locale);
}
