import { useRef } from 'react';
import { PRESS_GUARD_MS } from './use-press-guard';

export type PressThrottle = (action: () => void) => void;

/**
 * Returns a function that runs `action` and then ignores calls for `PRESS_GUARD_MS`. Otherwise a
 * double press would repeat a fast action, or activate a row that moved after the first press.
 */
export function usePressThrottle(): PressThrottle {
  const isThrottledRef = useRef(false);
  return (action) => {
    if (isThrottledRef.current) return;
    isThrottledRef.current = true;
    setTimeout(() => {
      isThrottledRef.current = false;
    }, PRESS_GUARD_MS);
    action();
  };
}
