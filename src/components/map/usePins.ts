import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import type { Point } from '../../../domain/geo';
import type { MapMarker, MapViewProps } from '../../services/device/types';
import { getVisibleBounds, MAX_ZOOM, type Camera, type Size } from './camera';

const CLUSTER_OPTIONS = { radius: 38, extent: 256, maxZoom: MAX_ZOOM };
/** Pins this far outside the viewport are rendered, so that they do not pop in at its edge. */
const OVERSCAN_PIXELS = 120;

/** A marker, or a cluster of markers that would overlap. */
export interface Pin {
  key: string;
  label: string;
  point: Point;
  markerCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function createIndex(markers: MapMarker[]) {
  return new Supercluster<MapMarker, object>(CLUSTER_OPTIONS).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.point.lng, marker.point.lat] },
    })),
  );
}

export function usePins(
  { markers, selectedId, onMarkerPress }: MapViewProps,
  camera: Camera,
  size: Size,
  moveCamera: (camera: Camera) => void,
): Pin[] {
  const { t } = useTranslation();
  const index = useMemo(() => createIndex(markers), [markers]);

  function expandCluster(clusterId: number, center: Point) {
    const zoom = index.getClusterExpansionZoom(clusterId);
    if (zoom <= MAX_ZOOM) return moveCamera({ center, zoom: zoom + 0.5 });
    // Markers at one point never separate, so each press selects the next one.
    const ids = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id);
    const nextId = ids[(ids.indexOf(selectedId ?? '') + 1) % ids.length];
    if (nextId) onMarkerPress?.(nextId);
  }

  const { west, south, east, north } = getVisibleBounds(camera, {
    width: size.width + OVERSCAN_PIXELS,
    height: size.height + OVERSCAN_PIXELS,
  });
  return index
    .getClusters([west, south, east, north], camera.zoom)
    .map(({ geometry, properties }) => {
      if ('cluster' in properties) {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const { cluster_id: clusterId, point_count: markerCount } = properties;
        return {
          key: `${lat} ${lng} ${markerCount}`,
          label: t('common.placeCount', { count: markerCount }),
          point: { lat, lng },
          markerCount,
          isSelected: false,
          onPress: () => expandCluster(clusterId, { lat, lng }),
        };
      }
      const { id, label, point } = properties;
      return {
        key: id,
        label,
        point,
        markerCount: 1,
        isSelected: id === selectedId,
        onPress: () => onMarkerPress?.(id),
      };
    });
}
