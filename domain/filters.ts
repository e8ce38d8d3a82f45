import type { Place, PlaceType, Season, Tag } from './place';
import type { Region } from './regions';
import { dedupeSpellings, normalizeHebrew } from './text';

/** Each category is a place type or a tag; `venue` covers beaches and experiences. */
export const CATEGORIES = [
  'trail',
  'water',
  'stroller',
  'dogs',
  'park',
  'venue',
  'loop',
  'challenging',
  'spring',
] as const satisfies (PlaceType | Tag | 'venue')[];
export type Category = (typeof CATEGORIES)[number];

export const FEATURES = ['water', 'barbecue', 'free', 'stroller'] as const;
export type Feature = (typeof FEATURES)[number];

export interface Filters {
  category: Category | null;
  region: Region | null;
  seasons: Season[];
  activityType: string | null;
  features: Feature[];
}

export const EMPTY_FILTERS: Filters = {
  category: null,
  region: null,
  seasons: [],
  activityType: null,
  features: [],
};

function hasAttribute(place: Place, attribute: Category | Feature): boolean {
  switch (attribute) {
    case 'trail':
    case 'park':
    case 'venue':
      return place[attribute] !== null;
    case 'barbecue':
      return place.park?.barbecueAllowed === true;
    case 'free':
      return place.type === 'park' || place.venue?.costNis === 0;
    default:
      return place.tags.includes(attribute);
  }
}

/** A place without seasons matches every season. */
function matchesSeasons(place: Place, seasons: Season[]): boolean {
  if (seasons.length === 0 || place.seasons.length === 0) return true;
  return seasons.some((season) => place.seasons.includes(season));
}

function filterByActivityType(places: Place[], activityType: string): Place[] {
  const key = normalizeHebrew(activityType);
  const spellings = [...new Set(places.flatMap((place) => place.activityTypes))].filter(
    (spelling) => normalizeHebrew(spelling) === key,
  );
  return places.filter((place) => place.activityTypes.some((value) => spellings.includes(value)));
}

export function filterPlaces(places: Place[], filters: Filters): Place[] {
  const { category, region, seasons, activityType, features } = filters;
  const matches = places.filter(
    (place) =>
      (category === null || hasAttribute(place, category)) &&
      (region === null || place.region === region) &&
      matchesSeasons(place, seasons) &&
      features.every((feature) => hasAttribute(place, feature)),
  );
  return activityType === null ? matches : filterByActivityType(matches, activityType);
}

/** Counts the choices made in the Filters sheet, which has no category control. */
export function countSheetFilters({ region, seasons, activityType, features }: Filters): number {
  return [region, activityType, ...seasons, ...features].filter((value) => value !== null).length;
}

export function listActivityTypes(places: Pick<Place, 'activityTypes'>[]): string[] {
  return dedupeSpellings(places.flatMap((place) => place.activityTypes)).sort();
}
