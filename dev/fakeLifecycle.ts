import type { AppLifecycle, LifecycleState } from '@dockleaf/core/platform/app-lifecycle';

export interface FakeLifecycle extends AppLifecycle {
  emitState: (state: LifecycleState) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    addStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState(state) {
      for (const listener of [...listeners]) listener(state);
    },
  };
}
