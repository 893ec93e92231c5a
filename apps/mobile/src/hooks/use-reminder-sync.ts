import { useEffect } from 'react';
import { useStore } from 'zustand';
import { needsSynchronization, synchronizeReminders } from '@/services/reminder-sync-service';
import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';

/** Synchronizes on launch and on a time zone change, and repeats an incomplete run on foreground. */
export function useReminderSync(): void {
  const context = useServices();
  const timeZone = useStore(context.stores.locale, (locale) => locale.timeZone);

  useEffect(() => {
    synchronizeReminders(context).catch(context.logError);
  }, [context, timeZone]);

  useForegroundListener(() => {
    if (needsSynchronization(context)) synchronizeReminders(context).catch(context.logError);
  });
}
