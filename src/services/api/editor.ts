import { z } from 'zod';
import { editorPlaceSchema } from '../../../domain/place';
import type { PlaceRequest } from '../../../domain/placeInput';
import type { HttpClient } from './httpClient';

const LIST_TIMEOUT_MS = 60_000;

const placeListSchema = z
  .object({ places: z.array(editorPlaceSchema) })
  .transform((body) => body.places);

export function createEditorApi(http: HttpClient) {
  const requestPlace = (method: string, url: string, data?: PlaceRequest) =>
    http.requestJson(editorPlaceSchema, { method, url, data });

  return {
    fetchPlaces: () =>
      http.requestJson(placeListSchema, { url: '/editor/places', timeout: LIST_TIMEOUT_MS }),
    fetchPlace: (placeId: string) => requestPlace('GET', `/places/${placeId}`),
    createPlace: (fields: PlaceRequest) => requestPlace('POST', '/places', fields),
    updatePlace: (placeId: string, fields: PlaceRequest) =>
      requestPlace('PUT', `/places/${placeId}`, fields),
    publishPlace: (placeId: string) => requestPlace('POST', `/places/${placeId}/publish`),
    unpublishPlace: (placeId: string) => requestPlace('POST', `/places/${placeId}/unpublish`),
    deletePlace: (placeId: string) =>
      http.requestStatus(204, { method: 'DELETE', url: `/places/${placeId}` }),
  };
}
