import { z } from 'zod';
import { placeSchema, type Place } from './place';
import { instantSchema } from './primitives';

/** The published places as of `cursor`, the time of the last catalog write. */
export interface Catalog {
  cursor: string;
  placesById: ReadonlyMap<string, Place>;
}

export const catalogQuerySchema = z.object({
  updatedSince: z.preprocess((value) => value || undefined, instantSchema.optional()),
});

export const catalogDeltaSchema = z.object({
  places: z.array(placeSchema),
  /** `updatedAt` by id for every published place. Omitted when nothing has changed. */
  versions: z.record(z.string(), z.string()).optional(),
  cursor: instantSchema,
});
export type CatalogDelta = z.infer<typeof catalogDeltaSchema>;

export function createCatalog(places: Place[], cursor: string): Catalog {
  return { cursor, placesById: new Map(places.map((place) => [place.id, place])) };
}

const sortedPlacesCache = new WeakMap<Catalog, Place[]>();

/** Hebrew code points are in alphabetical order, so no collator is needed. */
export function listPlacesByName(catalog: Catalog): Place[] {
  const places =
    sortedPlacesCache.get(catalog) ??
    [...catalog.placesById.values()].sort((first, second) => {
      if (first.name === second.name) return first.id < second.id ? -1 : 1;
      return first.name < second.name ? -1 : 1;
    });
  sortedPlacesCache.set(catalog, places);
  return places;
}

export function createDelta({ cursor, placesById }: Catalog, updatedSince = ''): CatalogDelta {
  if (updatedSince === cursor) return { places: [], cursor };
  const places = [...placesById.values()];
  return {
    places: places.filter((place) => place.updatedAt > updatedSince),
    versions: Object.fromEntries(places.map((place) => [place.id, place.updatedAt])),
    cursor,
  };
}

/** Returns null when the result differs from `delta.versions`, as after a database restore. */
export function applyDelta(catalog: Catalog, delta: CatalogDelta): Catalog | null {
  if (!delta.versions) return catalog;

  const changedPlacesById = createCatalog(delta.places, delta.cursor).placesById;
  const places: Place[] = [];
  for (const [id, updatedAt] of Object.entries(delta.versions)) {
    const place = changedPlacesById.get(id) ?? catalog.placesById.get(id);
    if (place?.updatedAt !== updatedAt) return null;
    places.push(place);
  }
  return createCatalog(places, delta.cursor);
}
