import { router } from 'expo-router';
import { EMPTY_FILTERS, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import { useServices } from './use-services';

/** Returns a function that opens the Journal with `filters` and clears every other filter. */
export function useJournalNavigation(): (filters: Partial<JournalFilters>) => void {
  const { stores } = useServices();
  return (filters) => {
    stores.filters.setState({ ...EMPTY_FILTERS, ...filters });
    router.navigate('/');
  };
}
