// Provides `localStorage` on a phone. In the browser this import does nothing.
import 'expo-sqlite/localStorage/install';
import type { StoreApi } from 'zustand/vanilla';

/** Restores the state of `store` from `localStorage` and saves each later change. */
export function persistStore<State>(store: StoreApi<State>, storageKey: string): void {
  const storedJson = localStorage.getItem(storageKey);
  if (storedJson !== null) store.setState(JSON.parse(storedJson) as State);
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
}
