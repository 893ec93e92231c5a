import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { hasEntitlement } from '@/services/entitlement-service';
import { useServices } from './use-services';

/**
 * Returns a function that runs `action` at once for a subscriber. Otherwise it opens the Paywall,
 * and runs `action` if the user is a subscriber when the calling screen regains focus.
 */
export function useSubscriptionGate(): (action: () => void) => void {
  const context = useServices();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (hasEntitlement(context)) pendingAction?.();
    }, [context]),
  );

  return useCallback(
    (action) => {
      if (hasEntitlement(context)) {
        action();
        return;
      }
      pendingActionRef.current = action;
      router.navigate('/paywall');
    },
    [context],
  );
}
