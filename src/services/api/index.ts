import { z } from 'zod';
import { createAccountApi } from './account';
import { createCatalogApi } from './catalog';
import { createCrowdApi } from './crowd';
import { createEditorApi } from './editor';
import { createFavoritesApi } from './favorites';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createMediaApi } from './media';

const healthSchema = z.object({ status: z.literal('ok') });

export function createApi(options: HttpClientOptions) {
  const http = createHttpClient(options);
  return {
    account: createAccountApi(http),
    catalog: createCatalogApi(http),
    crowd: createCrowdApi(http),
    editor: createEditorApi(http),
    favorites: createFavoritesApi(http),
    media: createMediaApi(http),
    checkHealth: () => http.requestJson(healthSchema, { url: '/health', isPublic: true }),
  };
}

export type Api = ReturnType<typeof createApi>;
