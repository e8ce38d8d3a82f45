import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { listPlacesByName } from '../../domain/catalog';
import { countSheetFilters, filterPlaces } from '../../domain/filters';
import { sortByDistance } from '../../domain/nearby';
import type { Place } from '../../domain/place';
import { indexPlace, searchPlaces } from '../../domain/search';
import { useServices } from '../contexts/ServicesContext';
import type { FiltersState } from '../stores/filtersStore';
import { useCatalog } from './useCatalog';

const INDEX_START_DELAY_MS = 500;
const INDEX_BATCH_SIZE = 10;

export function useAllPlaces(): Place[] {
  const { catalog } = useCatalog();
  return useMemo(() => (catalog ? listPlacesByName(catalog) : []), [catalog]);
}

export function findMatchingPlaces(places: Place[], { query, filters, sortOrigin }: FiltersState) {
  const matches = filterPlaces(searchPlaces(places, query), filters);
  return sortOrigin ? sortByDistance(matches, sortOrigin).map(({ place }) => place) : matches;
}

/** The places that Home and Map show. */
export function useMatchingPlaces() {
  const allPlaces = useAllPlaces();
  // Deferred, so that a keystroke is drawn before the list is.
  const state = useDeferredValue(useStore(useServices().filters));
  const { query, filters, sortOrigin } = state;

  return {
    places: useMemo(() => findMatchingPlaces(allPlaces, state), [allPlaces, state]),
    isFiltered: query !== '' || filters.category !== null || countSheetFilters(filters) > 0,
    sortOrigin,
  };
}

/** Builds the search index in small batches after the first screen is drawn. */
export function useSearchIndexing(): void {
  const places = useAllPlaces();

  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0), INDEX_START_DELAY_MS);
    function indexBatch(startIndex: number) {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      places.slice(startIndex, endIndex).forEach(indexPlace);
      if (endIndex < places.length) timer = setTimeout(() => indexBatch(endIndex), 0);
    }
    return () => clearTimeout(timer);
  }, [places]);
}
