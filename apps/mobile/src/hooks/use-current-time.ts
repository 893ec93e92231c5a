import { useState } from 'react';
import type { Timestamp } from '@dockleaf/core/time/timestamp';
import { useClockListener } from './use-clock-listener';
import { useServices } from './use-services';

export function useCurrentTime(): Timestamp {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useClockListener(() => setCurrentTime(clock.getCurrentTime()));
  return currentTime;
}
