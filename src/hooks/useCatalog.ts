import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';

// Every screen shares these queries. They refetch on foreground, on reconnect and on request.
const CATALOG_QUERY_OPTIONS = {
  gcTime: Infinity,
  structuralSharing: false,
  refetchOnMount: false,
  retryOnMount: false,
};

/** `catalog` comes from SQLite first, and is null until one load has succeeded on this device. */
export function useCatalog() {
  const { catalogRepository } = useServices();
  const cached = useQuery({
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['catalog', 'cached'],
    queryFn: catalogRepository.readCachedCatalog,
    staleTime: 'static',
  });
  const synced = useQuery({
    ...CATALOG_QUERY_OPTIONS,
    queryKey: ['catalog', 'synced'],
    queryFn: catalogRepository.syncCatalog,
  });

  return {
    catalog: synced.data ?? cached.data ?? null,
    isCacheRead: cached.isSuccess,
    error: synced.error,
    refreshCatalog: synced.refetch,
  };
}

/** Falls back to the API, because a link can arrive before the catalog has the place. */
export function usePlace(placeId: string) {
  const { api } = useServices();
  const { catalog, isCacheRead } = useCatalog();
  const cachedPlace = catalog?.placesById.get(placeId);
  const fetched = useQuery({
    // With the cursor in the key, a newer catalog supersedes the fetched copy.
    queryKey: ['place', placeId, catalog?.cursor],
    queryFn: () => api.catalog.fetchPlace(placeId),
    enabled: isCacheRead && !cachedPlace,
    gcTime: 0,
  });

  return { place: cachedPlace ?? fetched.data, error: fetched.error, refetch: fetched.refetch };
}
