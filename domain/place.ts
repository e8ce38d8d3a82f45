import { z } from 'zod';
import type { Point } from './geo';
import { mediaSchema } from './media';
import {
  checkResultSchema,
  parkInfoSchema,
  trailInfoSchema,
  venueInfoSchema,
} from './placeRecords';
import { idSchema } from './primitives';
import { REGIONS } from './regions';

export const PLACE_TYPES = ['trail', 'park', 'beach', 'experience'] as const;
export const PLACE_STATUSES = ['draft', 'published', 'unpublished'] as const;
export const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
/** The `spring` tag is a water source, not the season. */
export const TAGS = ['water', 'dogs', 'stroller', 'loop', 'challenging', 'spring'] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];
export type PlaceStatus = (typeof PLACE_STATUSES)[number];
export type Season = (typeof SEASONS)[number];
export type Tag = (typeof TAGS)[number];

export const RECORD_KEY_BY_TYPE = {
  trail: 'trail',
  park: 'park',
  beach: 'venue',
  experience: 'venue',
} as const;

/** A published place, as visitors receive it. */
export const placeSchema = z.object({
  id: idSchema,
  type: z.enum(PLACE_TYPES),
  name: z.string(),
  description: z.string(),
  region: z.enum(REGIONS),
  seasons: z.array(z.enum(SEASONS)),
  activityTypes: z.array(z.string()),
  tags: z.array(z.enum(TAGS)),
  lat: z.number(),
  lng: z.number(),
  trailheadLat: z.number(),
  trailheadLng: z.number(),
  address: z.string(),
  status: z.enum(PLACE_STATUSES),
  updatedAt: z.string(),
  check: checkResultSchema,
  trail: trailInfoSchema.nullable(),
  park: parkInfoSchema.nullable(),
  venue: venueInfoSchema.nullable(),
  media: z.array(mediaSchema),
});
export type Place = z.infer<typeof placeSchema>;

/** A place of any status, as editors receive it. */
export const editorPlaceSchema = placeSchema.extend({
  region: z.enum(REGIONS).nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  trailheadLat: z.number().nullable(),
  trailheadLng: z.number().nullable(),
  check: checkResultSchema.extend({ checkedBy: idSchema.nullable() }).nullable(),
  createdBy: idSchema.nullable(),
});
export type EditorPlace = z.infer<typeof editorPlaceSchema>;

/** Strips the editor-only fields. An unset center reads as the trailhead. */
export function toPublicPlace(place: EditorPlace): Place {
  return placeSchema.parse({
    ...place,
    lat: place.lat ?? place.trailheadLat,
    lng: place.lng ?? place.trailheadLng,
  });
}

export function getTrailhead(place: Pick<Place, 'trailheadLat' | 'trailheadLng'>): Point {
  return { lat: place.trailheadLat, lng: place.trailheadLng };
}
