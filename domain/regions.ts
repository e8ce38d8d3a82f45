import { getDistanceKm, type Bounds, type Point } from './geo';
import { REGION_OUTLINES } from './regionOutlines';

export const REGIONS = ['north', 'haifa', 'center', 'jerusalem', 'south', 'eilat'] as const;
export type Region = (typeof REGIONS)[number];

/** Covers the coarseness of the outlines, beaches and border roads. */
const COUNTRY_MARGIN_KM = 20;

type Segment = [start: Point, end: Point];

function listSegments(region: Region): Segment[] {
  const outline = REGION_OUTLINES[region];
  return outline.map((end, index) => [outline.at(index - 1) ?? end, end]);
}

/** Ray casting: a ray going east from an interior point crosses an odd number of segments. */
function isInRegion(point: Point, region: Region): boolean {
  const crossedSegments = listSegments(region).filter(([start, end]) => {
    const isStartNorth = start.lat > point.lat;
    const isEndNorth = end.lat > point.lat;
    if (isStartNorth === isEndNorth) return false;
    const fraction = (point.lat - start.lat) / (end.lat - start.lat);
    return point.lng < start.lng + fraction * (end.lng - start.lng);
  });
  return crossedSegments.length % 2 === 1;
}

function projectOntoSegment(point: Point, [start, end]: Segment): Point {
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const squaredLength = latSpan ** 2 + lngSpan ** 2;
  if (squaredLength === 0) return start;
  const dotProduct = (point.lat - start.lat) * latSpan + (point.lng - start.lng) * lngSpan;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * latSpan, lng: start.lng + fraction * lngSpan };
}

function getDistanceToRegionKm(point: Point, region: Region): number {
  const projections = listSegments(region).map((segment) => projectOntoSegment(point, segment));
  return Math.min(...projections.map((projection) => getDistanceKm(point, projection)));
}

/** Returns the region that contains `point`, or else the nearest one. */
export function findRegion(point: Point): Region {
  return (
    REGIONS.find((region) => isInRegion(point, region)) ??
    REGIONS.reduce((nearest, region) =>
      getDistanceToRegionKm(point, region) < getDistanceToRegionKm(point, nearest)
        ? region
        : nearest,
    )
  );
}

export function getRegionBounds(region: Region): Bounds {
  const latitudes = REGION_OUTLINES[region].map((point) => point.lat);
  const longitudes = REGION_OUTLINES[region].map((point) => point.lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

export function isInCountry(point: Point): boolean {
  const isOnGlobe = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  const isNearRegion = (region: Region) =>
    isInRegion(point, region) || getDistanceToRegionKm(point, region) <= COUNTRY_MARGIN_KM;
  return isOnGlobe && REGIONS.some(isNearRegion);
}

export type PointError = 'swapped' | 'outside_country';

export function findPointError(point: Point): PointError | null {
  if (isInCountry(point)) return null;
  return isInCountry({ lat: point.lng, lng: point.lat }) ? 'swapped' : 'outside_country';
}
