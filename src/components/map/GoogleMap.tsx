import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { Bounds, Point } from '../../../domain/geo';
import type { MapViewProps } from '../../services/device/types';
import { Column } from '../ui/Flex';
import { fitCamera, getCenter, getZoom, type Camera } from './camera';
import { PinView } from './PinView';
import { usePins, type Pin } from './usePins';
import { ZoomButtons } from './ZoomButtons';

const MARKER_RENDER_MS = 500;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function PinMarker({ pin }: { pin: Pin }) {
  // Tracking rasterizes the marker's view on every frame, so it stops once the view is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={toLatLng(pin.point)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={isTracking}
      onPress={pin.onPress}
    >
      <PinView markerCount={pin.markerCount} isSelected={pin.isSelected} />
    </Marker>
  );
}

/** Adds new markers only at the end: on Android, react-native-maps 1.27 overwrites on an insert. */
function PinMarkers({ pins }: { pins: Pin[] }) {
  const [renderedKeys, setRenderedKeys] = useState<string[]>([]);
  // The selection is part of the key, so that a changed marker is rasterized again.
  const pinsByKey = new Map(pins.map((pin) => [`${pin.key} ${pin.isSelected}`, pin]));
  const keys = [
    ...new Set([...renderedKeys.filter((key) => pinsByKey.has(key)), ...pinsByKey.keys()]),
  ];
  if (keys.join() !== renderedKeys.join()) setRenderedKeys(keys);

  return keys.map((key) => {
    const pin = pinsByKey.get(key);
    return pin && <PinMarker key={key} pin={pin} />;
  });
}

export function GoogleMap(props: MapViewProps) {
  const { bounds, insets, onMapPress } = props;
  const size = useWindowDimensions();
  const [mapView, setMapView] = useState<MapView | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [camera, setCamera] = useState(() => fitCamera(bounds, size));

  const moveCamera = ({ center, zoom }: Camera) =>
    mapView?.animateCamera({ center: toLatLng(center), zoom });
  const pins = usePins(props, camera, size, moveCamera);

  useEffect(() => {
    if (isReady) mapView?.animateToRegion(toRegion(bounds));
  }, [bounds, isReady, mapView]);

  return (
    <Column fills>
      <MapView
        ref={setMapView}
        provider={PROVIDER_GOOGLE}
        initialRegion={toRegion(bounds)}
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) =>
          setCamera({
            center: fromLatLng(region),
            zoom: getZoom(region.longitudeDelta, size.width),
          })
        }
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onMapPress(fromLatLng(nativeEvent.coordinate));
        }}
        onPoiClick={({ nativeEvent }) => onMapPress(fromLatLng(nativeEvent.coordinate))}
        style={StyleSheet.absoluteFill}
      >
        <PinMarkers pins={pins} />
      </MapView>
      <ZoomButtons
        top={insets.top}
        onZoom={(change) => mapView?.animateCamera({ zoom: camera.zoom + change })}
      />
    </Column>
  );
}
