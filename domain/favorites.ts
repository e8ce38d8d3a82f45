import { z } from 'zod';
import { idSchema, instantSchema } from './primitives';

export const MAX_MERGE_HEART_COUNT = 5000;
/** Keeps the `ids` query parameter under the URL limits of common proxies. */
export const MAX_REMOVAL_HEART_COUNT = 100;

/** One tap on a place's heart button. A place is a favorite while it has a live heart. */
export const heartSchema = z.object({ id: idSchema, placeId: idSchema, createdAt: instantSchema });
export type Heart = z.infer<typeof heartSchema>;

export const heartRequestSchema = heartSchema.omit({ placeId: true }).partial();

export const mergeRequestSchema = z.object({
  favorites: z.array(z.unknown()).max(MAX_MERGE_HEART_COUNT).pipe(z.array(heartSchema)),
});

export const removalQuerySchema = z.object({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema))
    .optional(),
});

export const favoriteSchema = z.object({
  placeId: idSchema,
  createdAt: z.string(),
  heartIds: z.array(idSchema),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** Groups hearts into one favorite per place, newest first. */
export function groupHearts(hearts: Heart[]): Favorite[] {
  const favoritesByPlaceId = new Map<string, Favorite>();
  for (const { id, placeId, createdAt } of hearts) {
    const favorite = favoritesByPlaceId.get(placeId) ?? { placeId, createdAt, heartIds: [] };
    if (createdAt < favorite.createdAt) favorite.createdAt = createdAt;
    favorite.heartIds.push(id);
    favoritesByPlaceId.set(placeId, favorite);
  }
  return [...favoritesByPlaceId.values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      (first.placeId < second.placeId ? -1 : 1),
  );
}
