import { useEffect, useEffectEvent } from 'react';
import { useForegroundListener } from './use-foreground-listener';

const POLL_INTERVAL_MS = 20_000;

/** Calls `listener` periodically, and on foreground because timers pause in the background. */
export function useClockListener(listener: () => void): void {
  const handleInterval = useEffectEvent(listener);
  useForegroundListener(listener);
  useEffect(() => {
    const timer = setInterval(() => handleInterval(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
