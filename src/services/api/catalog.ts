import { catalogDeltaSchema } from '../../../domain/catalog';
import { placeSchema } from '../../../domain/place';
import type { HttpClient } from './httpClient';

const CATALOG_TIMEOUT_MS = 30_000;

export function createCatalogApi(http: HttpClient) {
  return {
    /** Without `updatedSince`, returns the whole catalog. */
    fetchDelta: (updatedSince?: string) =>
      http.requestJson(catalogDeltaSchema, {
        url: '/places',
        params: { updatedSince },
        timeout: CATALOG_TIMEOUT_MS,
        isPublic: true,
      }),
    fetchPlace: (placeId: string) =>
      http.requestJson(placeSchema, { url: `/places/${placeId}`, isPublic: true }),
  };
}
