import { getDistanceKm, type Point } from './geo';
import { getTrailhead, type Place } from './place';

const NEARBY_RADIUS_KM = 15;
const MAX_NEARBY_COUNT = 10;
const MIN_KM_PER_LATITUDE_DEGREE = 111;

export interface PlaceDistance {
  place: Place;
  distanceKm: number;
}

export function sortByDistance(places: Place[], origin: Point): PlaceDistance[] {
  return places
    .map((place) => ({ place, distanceKm: getDistanceKm(origin, getTrailhead(place)) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Measures from trailhead to trailhead. */
export function findNearbyPlaces(origin: Place, places: Place[]): PlaceDistance[] {
  // The latitude test spares most of the catalog the trigonometry.
  const maxLatitudeDifference = NEARBY_RADIUS_KM / MIN_KM_PER_LATITUDE_DEGREE;
  const candidates = places.filter(
    (place) =>
      Math.abs(place.trailheadLat - origin.trailheadLat) <= maxLatitudeDifference &&
      place.id !== origin.id,
  );
  return sortByDistance(candidates, getTrailhead(origin))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .slice(0, MAX_NEARBY_COUNT);
}
