import { useStore } from 'zustand';
import type { Settings } from '@dockleaf/core/settings/settings';
import { useServices } from './use-services';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().stores.settings, (settings) => settings[key]);
}
