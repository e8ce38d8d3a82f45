import { CATEGORIES, EMPTY_FILTERS, filterPlaces } from '../../domain/filters';
import { REGIONS } from '../../domain/regions';
import { buildPlace } from '../../test/support/placeFixtures';
import { listBuiltInSamples } from '../samples/builtInSamples';

const places = listBuiltInSamples().map((sample) => buildPlace(sample.place));

test.each([
  ...REGIONS.map((region) => ({ region })),
  ...CATEGORIES.map((category) => ({ category })),
])('the samples cover %j', (filters) => {
  expect(filterPlaces(places, { ...EMPTY_FILTERS, ...filters })).not.toEqual([]);
});

test('every sample is marked as a sample and has no check date', () => {
  for (const place of places) {
    expect(place).toMatchObject({
      description: expect.stringContaining('מקום לדוגמה'),
      check: { checkedAt: null },
    });
  }
});
