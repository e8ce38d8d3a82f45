import { createStore } from 'zustand/vanilla';
import { EMPTY_FILTERS, type Filters } from '../../domain/filters';
import type { Point } from '../../domain/geo';

export interface FiltersState {
  query: string;
  filters: Filters;
  /** Set while the list is sorted by distance. */
  sortOrigin: Point | null;
}

export function createFiltersStore() {
  const store = createStore<FiltersState>(() => ({
    query: '',
    filters: EMPTY_FILTERS,
    sortOrigin: null,
  }));

  return {
    ...store,
    setQuery: (query: string) => store.setState({ query }),
    updateFilters: (changes: Partial<Filters>) =>
      store.setState(({ filters }) => ({ filters: { ...filters, ...changes } })),
    clearFilters: () => store.setState(store.getInitialState()),
  };
}
