import { buildPlace, offsetLatitude } from '../../test/support/placeFixtures';
import { findNearbyPlaces } from '../nearby';

function findNearbyDistances(distancesKm) {
  const origin = buildPlace({ lat: 31, lng: 35 });
  const others = distancesKm.map((distance) =>
    buildPlace({ trailheadLat: offsetLatitude(distance) }),
  );
  const nearby = findNearbyPlaces(origin, [origin, ...others]);
  return nearby.map(({ distanceKm }) => Number(distanceKm.toFixed(1)));
}

test('lists the other trailheads within 15 km, nearest first', () => {
  expect(findNearbyDistances([14.9, 15.1, 5, 20])).toEqual([5, 14.9]);
});

test('lists the ten nearest places at most', () => {
  const distances = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  expect(findNearbyDistances([11, ...distances])).toEqual(distances);
});
