import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { refreshEntitlement } from '@/services/entitlement-service';
import { readLocaleState } from '@/store/locale-state';
import { useClockListener } from './use-clock-listener';
import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';

/** Keeps the state that can change outside the app current: entitlement, date, zone and queries. */
export function useAppRefresh(): void {
  const context = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    void refreshEntitlement(context);
  }, [context]);

  useClockListener(() => {
    const localeState = readLocaleState(context.clock, context.deviceInfo);
    const store = context.stores.locale;
    if (!shallow(store.getState(), localeState)) store.setState(localeState);
  });

  useForegroundListener(() => {
    void refreshEntitlement(context);
    void queryClient.invalidateQueries();
  });
}
