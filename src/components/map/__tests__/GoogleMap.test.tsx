import { fireEvent, render, screen } from '@testing-library/react-native';
import { COUNTRY_BOUNDS } from '../../../../domain/geo';
import '../../../i18n';
import { GoogleMap } from '../GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const buildMarker = (id, lat) => ({ id: String(id), label: `מקום ${id}`, point: { lat, lng: 35 } });
const getMapView = () => screen.UNSAFE_getByType('MapView');

function renderMap(props) {
  const nativeMap = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
  const handlers = { onMarkerPress: jest.fn(), onMapPress: jest.fn() };
  render(
    <GoogleMap
      bounds={COUNTRY_BOUNDS}
      insets={{ top: 0, bottom: 0 }}
      markers={[]}
      selectedId={null}
      {...handlers}
      {...props}
    />,
    { createNodeMock: () => nativeMap },
  );
  return { ...nativeMap, ...handlers };
}

test('uses the Google provider', () => {
  renderMap();
  expect(getMapView().props.provider).toBe('google');
});

test('fits the bounds once the map is ready', () => {
  const { animateToRegion } = renderMap({ bounds: { south: 31, north: 33, west: 34, east: 35 } });
  fireEvent(getMapView(), 'mapReady');
  expect(animateToRegion).toHaveBeenCalledWith({
    latitude: 32,
    longitude: 34.5,
    latitudeDelta: 2,
    longitudeDelta: 1,
  });
});

test('clusters 450 places into few native markers', () => {
  renderMap({
    markers: Array.from({ length: 450 }, (_, index) => buildMarker(index, 30 + index / 150)),
  });
  expect(screen.UNSAFE_getAllByType('Marker').length).toBeLessThan(20);
});

test('a marker that comes into view is added after the existing ones', () => {
  renderMap({ markers: [buildMarker('a', 30), buildMarker('b', 33)] });
  for (const longitudeDelta of [0.1, 8]) {
    fireEvent(getMapView(), 'regionChangeComplete', {
      latitude: 33,
      longitude: 35,
      longitudeDelta,
    });
  }
  const labels = screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['מקום b', 'מקום a']);
});

test('a marker press reports its id', () => {
  const { onMarkerPress } = renderMap({ markers: [buildMarker('a', 30), buildMarker('b', 33)] });
  fireEvent.press(screen.getByLabelText('מקום b'));
  expect(onMarkerPress).toHaveBeenCalledWith('b');
});

test('a press on markers at one point selects the next one', () => {
  const { onMarkerPress } = renderMap({
    markers: [buildMarker('a', 32), buildMarker('b', 32)],
    selectedId: 'a',
  });
  fireEvent.press(screen.getByLabelText('שני מקומות'));
  expect(onMarkerPress).toHaveBeenCalledWith('b');
});

test.each([
  ['press', [[{ lat: 32, lng: 35 }]]],
  ['marker-press', []],
])('a native %s event calls onMapPress with %j', (action, expectedCalls) => {
  const { onMapPress } = renderMap();
  fireEvent.press(getMapView(), {
    nativeEvent: { action, coordinate: { latitude: 32, longitude: 35 } },
  });
  expect(onMapPress.mock.calls).toEqual(expectedCalls);
});
