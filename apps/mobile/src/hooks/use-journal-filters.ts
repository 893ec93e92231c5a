import { useStore } from 'zustand';
import { EMPTY_FILTERS, type JournalFilters } from '@dockleaf/core/journal/journal-filters';
import { useServices } from './use-services';

interface JournalFilterState {
  filters: JournalFilters;
  updateFilters: (changes: Partial<JournalFilters>) => void;
  clearFilters: () => void;
}

export function useJournalFilters(): JournalFilterState {
  const store = useServices().stores.filters;
  return {
    filters: useStore(store),
    updateFilters: (changes) => store.setState(changes),
    clearFilters: () => store.setState(EMPTY_FILTERS),
  };
}
