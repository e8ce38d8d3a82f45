export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371;

export const COUNTRY_BOUNDS: Bounds = { south: 29.4, west: 34.15, north: 33.42, east: 35.95 };

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Haversine distance. */
export function getDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function toPoint(lat: number | null, lng: number | null): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Latitude first, rounded to six decimals (about 0.1 m). */
export function formatPoint({ lat, lng }: Point, separator = ', '): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(separator);
}
