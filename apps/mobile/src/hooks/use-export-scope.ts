import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadExportScope } from '@/services/export-scope-service';
import type { ExportScope } from '@dockleaf/core/export/export-scope';
import type { DateSelection } from '@dockleaf/core/journal/journal-filters';
import { useDeviceLocale } from './use-device-locale';
import { useServices } from './use-services';

export function useExportScope(dates: DateSelection): UseQueryResult<ExportScope> {
  const context = useServices();
  const { today, timeZone } = useDeviceLocale();
  const scopeQuery = { dates, today, timeZone };
  return useQuery({
    queryKey: ['exportScope', scopeQuery],
    queryFn: () => loadExportScope(context, scopeQuery),
    placeholderData: keepPreviousData,
  });
}
