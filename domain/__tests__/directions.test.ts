import fc from 'fast-check';
import { buildDirectionsChain, buildWebDirectionsUrls, DRIVING_APPS } from '../directions';
import { COUNTRY_BOUNDS, getDistanceKm } from '../geo';

test('every URL is plain ASCII and holds the trailhead within a meter, latitude first', () => {
  const { south, west, north, east } = COUNTRY_BOUNDS;
  const scenario = fc.record({
    trailhead: fc.record({
      lat: fc.double({ min: south, max: north, noNaN: true }),
      lng: fc.double({ min: west, max: east, noNaN: true }),
    }),
    platform: fc.record({
      os: fc.constantFrom('ios', 'android'),
      version: fc.constantFrom('17.5', '26.0'),
    }),
    defaultApp: fc.constantFrom(...DRIVING_APPS),
  });

  fc.assert(
    fc.property(scenario, ({ trailhead, platform, defaultApp }) => {
      const appUrls = buildDirectionsChain(trailhead, platform, defaultApp).map((link) => link.url);
      for (const url of [...appUrls, ...Object.values(buildWebDirectionsUrls(trailhead))]) {
        expect(url).toMatch(/^[\w.:/?=&,%]+$/);
        const [, lat, lng] = url.match(/=([\d.]+)(?:,|%2C)([\d.]+)/).map(Number);
        expect(getDistanceKm(trailhead, { lat, lng })).toBeLessThan(0.001);
      }
    }),
  );
});

test.each([
  ['15.1', 'https://maps.apple.com/?daddr=32.5,35.1&dirflg=d'],
  ['18.3.2', 'https://maps.apple.com/?daddr=32.5,35.1&dirflg=d'],
  ['18.4', 'https://maps.apple.com/directions?destination=32.5,35.1&mode=driving'],
  ['18.10', 'https://maps.apple.com/directions?destination=32.5,35.1&mode=driving'],
  ['26', 'https://maps.apple.com/directions?destination=32.5,35.1&mode=driving'],
])('Apple Maps on iOS %s opens %s', (version, expectedUrl) => {
  const [link] = buildDirectionsChain({ lat: 32.5, lng: 35.1 }, { os: 'ios', version }, 'apple');
  expect(link.url).toBe(expectedUrl);
});
