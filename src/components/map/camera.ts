import type { Bounds, Point } from '../../../domain/geo';

const TILE_SIZE = 256;
const MIN_ZOOM = 5.5;
export const MAX_ZOOM = 18;
/** cos(31.5°). Israel is small enough for an equirectangular projection. */
const LONGITUDE_SCALE = 0.853;

export interface Camera {
  center: Point;
  zoom: number;
}

/** Pixels from the center of the viewport. `y` grows downward. */
export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

function getPixelsPerDegree(zoom: number): Offset {
  const x = (TILE_SIZE * 2 ** zoom) / 360;
  return { x, y: x / LONGITUDE_SCALE };
}

export function getZoom(longitudeSpan: number, width: number): number {
  return Math.log2((width * 360) / (longitudeSpan * TILE_SIZE));
}

const clampZoom = (zoom: number) => Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);

export function projectPoint({ center, zoom }: Camera, point: Point): Offset {
  const scale = getPixelsPerDegree(zoom);
  return { x: (point.lng - center.lng) * scale.x, y: (center.lat - point.lat) * scale.y };
}

export function unprojectOffset({ center, zoom }: Camera, offset: Offset): Point {
  const scale = getPixelsPerDegree(zoom);
  return { lat: center.lat - offset.y / scale.y, lng: center.lng + offset.x / scale.x };
}

export function panCamera(camera: Camera, { x, y }: Offset): Camera {
  return { ...camera, center: unprojectOffset(camera, { x: -x, y: -y }) };
}

/** Keeps the point under `focus` in position. */
export function zoomCamera(camera: Camera, zoomChange: number, focus: Offset = { x: 0, y: 0 }) {
  const center = unprojectOffset(camera, focus);
  return panCamera({ center, zoom: clampZoom(camera.zoom + zoomChange) }, focus);
}

export function getCenter({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function fitCamera(bounds: Bounds, { width, height }: Size): Camera {
  const zoom = Math.min(
    getZoom(bounds.east - bounds.west, Math.max(width, 1)),
    getZoom((bounds.north - bounds.south) / LONGITUDE_SCALE, Math.max(height, 1)),
  );
  return { center: getCenter(bounds), zoom: clampZoom(zoom) };
}

export function getVisibleBounds(camera: Camera, { width, height }: Size): Bounds {
  const northWest = unprojectOffset(camera, { x: -width / 2, y: -height / 2 });
  const southEast = unprojectOffset(camera, { x: width / 2, y: height / 2 });
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}
