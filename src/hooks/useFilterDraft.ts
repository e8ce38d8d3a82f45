import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { listActivityTypes, type Filters } from '../../domain/filters';
import { useServices } from '../contexts/ServicesContext';
import { requestLocation } from '../services/device/location';
import { findMatchingPlaces, useAllPlaces } from './useMatchingPlaces';

/** The choices in the Filters sheet, which reach the list on Apply. */
export function useFilterDraft() {
  const { filters: filtersStore } = useServices();
  const places = useAllPlaces();
  const [draft, setDraft] = useState(filtersStore.getState);

  const sorting = useMutation({
    mutationFn: async (isEnabled: boolean) => (isEnabled ? requestLocation('approximate') : null),
    onSuccess: (sortOrigin) => setDraft((current) => ({ ...current, sortOrigin })),
  });

  return {
    filters: draft.filters,
    activityTypes: useMemo(() => listActivityTypes(places), [places]),
    matchCount: useMemo(() => findMatchingPlaces(places, draft).length, [places, draft]),
    isSortedByDistance: sorting.isPending ? sorting.variables : draft.sortOrigin !== null,
    isLocating: sorting.isPending,
    locationError: sorting.error,
    setSortedByDistance: sorting.mutate,
    updateFilters: (changes: Partial<Filters>) =>
      setDraft((current) => ({ ...current, filters: { ...current.filters, ...changes } })),
    applyDraft: () => filtersStore.setState(draft),
    clearFilters: () => {
      filtersStore.clearFilters();
      setDraft(filtersStore.getState());
    },
  };
}
