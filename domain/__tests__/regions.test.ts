import { placeInputSchema } from '../placeInput';
import { findRegion } from '../regions';

test.each([
  ['Kiryat Shmona', 33.21, 35.57, 'north'],
  ['Akko', 32.93, 35.08, 'north'],
  ['Yokneam', 32.65, 35.1, 'north'],
  ['Haifa', 32.8, 34.99, 'haifa'],
  ['Hadera', 32.44, 34.92, 'haifa'],
  ['Netanya', 32.32, 34.86, 'center'],
  ['the sea off Tel Aviv', 32.09, 34.7, 'center'],
  ['Modiin', 31.9, 35.01, 'center'],
  ['Beit Shemesh', 31.75, 34.99, 'jerusalem'],
  ['Ashdod', 31.8, 34.65, 'south'],
  ['Mitzpe Ramon', 30.61, 34.8, 'south'],
  ['Timna', 29.79, 34.99, 'eilat'],
])('%s (%f, %f) is in %s', (_name, lat, lng, region) => {
  expect(findRegion({ lat, lng })).toBe(region);
});

const DRAFT = { name: 'תמנע', type: 'park', trailheadLat: 29.79, trailheadLng: 34.99 };

test('a missing region is filled from the trailhead', () => {
  expect(placeInputSchema.parse(DRAFT).region).toBe('eilat');
});

test("an editor's region overrides the outline", () => {
  expect(placeInputSchema.parse({ ...DRAFT, region: 'south' }).region).toBe('south');
});

test('swapped coordinates are refused with a hint', () => {
  const swapped = { ...DRAFT, trailheadLat: 34.99, trailheadLng: 29.79 };
  expect(() => placeInputSchema.parse(swapped)).toThrow('look swapped');
});
