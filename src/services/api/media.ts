import { MINUTE_MS } from '../../../domain/calendar';
import { mediaSchema, type MediaUpdate, type MediaUpload } from '../../../domain/media';
import type { HttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function createMediaApi(http: HttpClient) {
  return {
    uploadMedia(
      placeId: string,
      fields: Required<MediaUpload>,
      file: Blob,
      { signal, onProgress }: { signal?: AbortSignal; onProgress: (fraction: number) => void },
    ) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', file);
      return http.requestJson(mediaSchema, {
        method: 'POST',
        url: `/places/${placeId}/media`,
        data: form,
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
    },
    updateMedia: (placeId: string, mediaId: string, data: MediaUpdate) =>
      http.requestJson(mediaSchema, {
        method: 'PATCH',
        url: `/places/${placeId}/media/${mediaId}`,
        data,
      }),
    deleteMedia: (placeId: string, mediaId: string) =>
      http.requestStatus(204, { method: 'DELETE', url: `/places/${placeId}/media/${mediaId}` }),
  };
}
