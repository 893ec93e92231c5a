import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadInsights, type PeriodInsights } from '@/services/insights-service';
import { useDeviceLocale } from './use-device-locale';
import { useIsEntitled } from './use-entitlement';
import { useServices } from './use-services';

/** The data is null without a subscription. */
export function useInsights(dayCount: number): UseQueryResult<PeriodInsights | null> {
  const context = useServices();
  const isEntitled = useIsEntitled();
  const { today, timeZone } = useDeviceLocale();
  const insightsQuery = { dayCount, today, timeZone };
  return useQuery({
    queryKey: ['insights', insightsQuery, isEntitled],
    queryFn: async () => {
      const result = await loadInsights(context, insightsQuery);
      return result.ok ? result.value : null;
    },
    placeholderData: keepPreviousData,
  });
}
