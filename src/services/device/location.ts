import * as Location from 'expo-location';
import type { Point } from '../../../domain/geo';
import { isInCountry } from '../../../domain/regions';

/** getCurrentPositionAsync has no timeout of its own. */
const POSITION_TIMEOUT_MS = 15_000;

type LocationErrorReason = 'denied' | 'imprecise' | 'disrupted' | 'unavailable';

export class LocationError extends Error {
  readonly reason: LocationErrorReason;

  constructor(reason: LocationErrorReason) {
    super(`Location request failed: ${reason}`);
    this.reason = reason;
  }
}

async function readPosition(options: Location.LocationOptions): Promise<Point> {
  const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
    const rejectAsUnavailable = () => reject(new LocationError('unavailable'));
    const timer = setTimeout(rejectAsUnavailable, POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(options)
      .then(resolve, rejectAsUnavailable)
      .finally(() => clearTimeout(timer));
  });
  const point = { lat: coords.latitude, lng: coords.longitude };
  // GPS spoofing moves Israeli phones to Beirut, Cairo or Amman.
  if (!isInCountry(point)) throw new LocationError('disrupted');
  return point;
}

/** Asks for permission when needed. Rejects with a LocationError. */
export async function requestLocation(precision: 'precise' | 'approximate'): Promise<Point> {
  const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new LocationError('denied');
  if (precision === 'approximate') return readPosition({ accuracy: Location.Accuracy.Balanced });

  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    throw new LocationError('imprecise');
  }
  return readPosition({ accuracy: Location.Accuracy.High });
}

/** Never shows a system prompt. */
export async function readLocationIfGranted(): Promise<Point | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? readPosition({ mayShowUserSettingsDialog: false }).catch(() => null) : null;
}
