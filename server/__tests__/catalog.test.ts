import { applyDelta, createCatalog } from '../../domain/catalog';
import { buildPlaceRequest } from '../../test/support/placeFixtures';
import { setUpServer } from '../../test/support/setUpServer';

const server = setUpServer();

test('a client that polls during simultaneous edits misses none', async () => {
  const places = await Promise.all([1, 2, 3, 4, 5].map(() => server.publishPlace()));
  let catalog = createCatalog([], '');
  async function pollCatalog() {
    const { body } = await server.visitor.get('/places').query({ updatedSince: catalog.cursor });
    catalog = applyDelta(catalog, body);
    expect(catalog).not.toBeNull();
  }

  const edits = places.map(async ({ id }) => {
    for (let version = 1; version <= 8; version++) {
      await server.editor.put(`/places/${id}`).send(buildPlaceRequest({ name: `גרסה ${version}` }));
    }
  });
  for (let pollCount = 0; pollCount < 30; pollCount++) await pollCatalog();
  await Promise.all(edits);
  await pollCatalog();

  const names = [...catalog.placesById.values()].map((place) => place.name);
  expect(names).toEqual(Array(5).fill('גרסה 8'));
});

test('the gzip and identity encodings hold the same catalog', async () => {
  await server.publishPlace();
  const gzip = await server.visitor.get('/places').expect('Content-Encoding', 'gzip');
  const identity = await server.visitor.get('/places').set('Accept-Encoding', 'identity');
  expect(identity.headers['content-encoding']).toBeUndefined();
  expect(identity.body).toEqual(gzip.body);
});

describe('the database rejects values outside the ranges', () => {
  beforeAll(() =>
    Promise.all(['trail', 'park', 'beach'].map((type) => server.createDraft({ type }))),
  );

  test.each([
    `UPDATE places SET name = 'א'`,
    `UPDATE places SET seasons = '{monsoon}'`,
    'UPDATE places SET trailhead_lat = NULL',
    'UPDATE check_results SET duration_min = 721',
    'UPDATE trail_info SET length_km = 0.09',
    'UPDATE park_info SET cleanliness = 6',
    'UPDATE venue_info SET cost_nis = -1',
    `UPDATE venue_info SET opening_hours = '[{"day": 7}]'`,
  ])('%s', async (sql) => {
    await expect(server.db.query(sql)).rejects.toThrow('violates check constraint');
  });
});
