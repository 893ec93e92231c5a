import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Slightly longer than the double-tap timeout of iOS and Android. */
export const PRESS_GUARD_MS = 350;

/**
 * Returns false while the screen is unfocused and for `PRESS_GUARD_MS` after it gains focus, so
 * that the second press of a double press activates nothing on the next screen.
 */
export function useAcceptsPresses(): boolean {
  const [acceptsPresses, setAcceptsPresses] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setAcceptsPresses(true), PRESS_GUARD_MS);
      return () => {
        clearTimeout(timer);
        setAcceptsPresses(false);
      };
    }, []),
  );
  return acceptsPresses;
}
