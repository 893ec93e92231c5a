import { useFormContext } from 'react-hook-form';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { getCalendarDate } from '@dockleaf/core/time/calendar-date';
import { useForegroundListener } from './use-foreground-listener';
import { useServices } from './use-services';

/** Moves the default start time to now when the app returns to the form on a later date. */
export function useStartTimeRefresh(isEnabled: boolean): void {
  const { clock } = useServices();
  const { getValues, reset } = useFormContext<ReactionFormValues>();

  useForegroundListener(() => {
    if (!isEnabled) return;
    const currentTime = clock.getCurrentTime();
    const timeZone = clock.getTimeZone();
    const startDate = getCalendarDate(getValues('startedAt'), timeZone);
    if (startDate === getCalendarDate(currentTime, timeZone)) return;
    reset({ ...getValues(), startedAt: currentTime });
  });
}
