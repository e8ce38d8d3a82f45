import { randomUUID } from 'node:crypto';
import { RECORD_KEY_BY_TYPE, toPublicPlace } from '../../domain/place';
import { placeInputSchema } from '../../domain/placeInput';

const KM_PER_LATITUDE_DEGREE = 111.195;

export const TRAILHEAD = { lat: 32.0853, lng: 34.8818 };

export const CHECK = {
  difficulty: 'easy',
  shade: 'partial',
  durationMin: 90,
  strollerAccessible: false,
  checkedAt: '2027-01-01',
};

export const RECORDS = {
  trail: { lengthKm: 3.5, isLoop: false },
  park: { facilities: ['playground', 'toilets'], cleanliness: 4, barbecueAllowed: true },
  venue: { openingHours: [], costNis: 25, tips: ['כדאי להגיע מוקדם'] },
};

/** Returns the latitude that is `distanceKm` north of TRAILHEAD. */
export function offsetLatitude(distanceKm) {
  return TRAILHEAD.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
}

/** Returns the fields of a beach that opens from `open` to `close` on each of `days`. */
export function buildVenueFields(days, open, close) {
  const openingHours = days.map((day) => ({ day, open, close }));
  return { type: 'beach', venue: { ...RECORDS.venue, openingHours } };
}

/** Returns a request that lacks only a photo to be publishable. */
export function buildPlaceRequest({ type = 'trail', ...fields } = {}) {
  const recordKey = RECORD_KEY_BY_TYPE[type];
  return {
    type,
    name: 'נחל הבדיקה',
    description: 'שביל מוצל לאורך הערוץ.',
    address: 'חניון הכניסה',
    trailheadLat: TRAILHEAD.lat,
    trailheadLng: TRAILHEAD.lng,
    check: CHECK,
    [recordKey]: RECORDS[recordKey],
    ...fields,
  };
}

export function buildPlace({
  id = randomUUID(),
  updatedAt = '2027-01-01T00:00:00.000Z',
  media = [],
  ...fields
} = {}) {
  const input = placeInputSchema.parse(buildPlaceRequest(fields));
  return toPublicPlace({ ...input, id, updatedAt, media, status: 'published' });
}
