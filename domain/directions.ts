// URLs carry coordinates only: given a name, these apps search for it. See docs/navigation.md.
import { formatPoint, type Point } from './geo';

export const DRIVING_APPS = ['waze', 'google', 'apple'] as const;
export type DrivingApp = (typeof DRIVING_APPS)[number];

export interface DevicePlatform {
  os: 'ios' | 'android';
  version: string;
}

export interface DirectionsLink {
  /** `system` is any Android app that handles `geo:`; `web` is the browser. */
  target: DrivingApp | 'system' | 'web';
  url: string;
}

export function listDrivingApps({ os }: DevicePlatform): DrivingApp[] {
  return DRIVING_APPS.filter((app) => app !== 'apple' || os === 'ios');
}

/** https URLs, for web pages and messages. They open in a browser when the app is missing. */
export function buildWebDirectionsUrls(point: Point) {
  const coordinates = formatPoint(point, '%2C');
  return {
    waze: `https://waze.com/ul?ll=${coordinates}&navigate=yes`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving`,
  };
}

function supportsUnifiedMapsUrls(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

function buildUrl(target: DirectionsLink['target'], point: Point, platform: DevicePlatform) {
  const coordinates = formatPoint(point, ',');
  switch (target) {
    case 'waze':
      return `waze://?ll=${coordinates}&navigate=yes`;
    case 'google':
      return platform.os === 'ios'
        ? `comgooglemaps://?daddr=${coordinates}&directionsmode=driving`
        : `google.navigation:q=${coordinates}&mode=d`;
    case 'apple':
      return supportsUnifiedMapsUrls(platform.version)
        ? `https://maps.apple.com/directions?destination=${coordinates}&mode=driving`
        : `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`;
    case 'system':
      return `geo:${coordinates}?q=${coordinates}`;
    case 'web':
      return buildWebDirectionsUrls(point).google;
  }
}

const FALLBACK_TARGETS = {
  ios: ['waze', 'apple', 'web'],
  android: ['waze', 'google', 'system', 'web'],
} as const;

/** Lists the links that Navigate tries, in order. */
export function buildDirectionsChain(
  point: Point,
  platform: DevicePlatform,
  defaultApp: DrivingApp,
): DirectionsLink[] {
  const preferredApps = listDrivingApps(platform).filter((app) => app === defaultApp);
  const targets = new Set([...preferredApps, ...FALLBACK_TARGETS[platform.os]]);
  return [...targets].map((target) => ({ target, url: buildUrl(target, point, platform) }));
}

/** Lists the links for an explicit choice, which never opens a different provider. */
export function buildAppLinks(
  point: Point,
  platform: DevicePlatform,
  app: DrivingApp,
): DirectionsLink[] {
  const targets = app === 'google' ? (['google', 'web'] as const) : [app];
  return targets.map((target) => ({ target, url: buildUrl(target, point, platform) }));
}
