import { AppState } from 'react-native';
import type { AppLifecycle } from '@dockleaf/core/platform/app-lifecycle';

export const lifecycleAdapter: AppLifecycle = {
  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};
