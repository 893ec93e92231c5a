import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadCustomFields } from '@/services/custom-field-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { useServices } from './use-services';

export function useCustomFields(): UseQueryResult<CustomField[]> {
  const context = useServices();
  return useQuery({ queryKey: ['customFields'], queryFn: () => loadCustomFields(context) });
}
