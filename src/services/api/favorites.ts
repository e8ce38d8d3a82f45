import { z } from 'zod';
import { favoriteSchema, type Heart } from '../../../domain/favorites';
import type { HttpClient } from './httpClient';

const favoriteListSchema = z
  .object({ favorites: z.array(favoriteSchema) })
  .transform((body) => body.favorites);

export function createFavoritesApi(http: HttpClient) {
  return {
    fetchFavorites: () => http.requestJson(favoriteListSchema, { url: '/favorites' }),
    addHeart: ({ id, placeId, createdAt }: Heart) =>
      http.requestStatus(204, {
        method: 'PUT',
        url: `/favorites/${placeId}`,
        data: { id, createdAt },
      }),
    removeHearts: (placeId: string, heartIds: string[]) =>
      http.requestStatus(204, {
        method: 'DELETE',
        url: `/favorites/${placeId}`,
        params: { ids: heartIds.join(',') },
      }),
    mergeHearts: (hearts: Heart[]) =>
      http.requestJson(favoriteListSchema, {
        method: 'POST',
        url: '/favorites/merge',
        data: {
          favorites: hearts.map(({ id, placeId, createdAt }) => ({ id, placeId, createdAt })),
        },
      }),
  };
}
