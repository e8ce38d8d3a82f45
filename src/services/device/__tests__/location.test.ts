import * as Location from 'expo-location';
import { readLocationIfGranted, requestLocation } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const TEL_AVIV = { latitude: 32.08, longitude: 34.78 };

function mockDevice(permission, coords = TEL_AVIV) {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
}

afterEach(() => jest.useRealTimers());

test.each([
  ['denied', { granted: false }, TEL_AVIV],
  ['imprecise', { granted: true, ios: { accuracy: 'reduced' } }, TEL_AVIV],
  ['imprecise', { granted: true, android: { accuracy: 'coarse' } }, TEL_AVIV],
  ['disrupted', { granted: true }, { latitude: 33.82, longitude: 35.49 }],
  ['disrupted', { granted: true }, { latitude: 31.72, longitude: 35.99 }],
])('a precise request fails as %s with %j at %j', async (reason, permission, coords) => {
  mockDevice(permission, coords);
  await expect(requestLocation('precise')).rejects.toMatchObject({ reason });
});

test('an approximate request accepts reduced accuracy', async () => {
  mockDevice({ granted: true, ios: { accuracy: 'reduced' } });
  expect(await requestLocation('approximate')).toEqual({ lat: 32.08, lng: 34.78 });
});

test('a position that never arrives times out', async () => {
  mockDevice({ granted: true });
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const errorPromise = requestLocation('precise').catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await errorPromise).toMatchObject({ reason: 'unavailable' });
});

test('readLocationIfGranted never asks for permission', async () => {
  mockDevice({ granted: false });
  expect(await readLocationIfGranted()).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
