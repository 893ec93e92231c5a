import { useEffect, useEffectEvent } from 'react';
import { useServices } from './use-services';

/** Calls `listener` each time the app becomes active. It is not called on mount. */
export function useForegroundListener(listener: () => void): void {
  const { lifecycle } = useServices();
  const handleForeground = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.addStateListener((state) => {
        if (state === 'active') handleForeground();
      }),
    [lifecycle],
  );
}
