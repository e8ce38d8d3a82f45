import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import pg from 'pg';
import { listFavoritePlaceIds } from '../../test/support/apiDriver';
import { setUpServer } from '../../test/support/setUpServer';

const server = setUpServer();
let placeIds;

beforeAll(async () => {
  const rows = await server.db.query(
    `INSERT INTO places (id, type, name, status, updated_at, fields_saved_at)
     SELECT gen_random_uuid(), 'park', 'פארק', 'unpublished', now(), now()
     FROM generate_series(1, 450) RETURNING id`,
  );
  placeIds = rows.map((row) => row.id).sort();
});

afterEach(() => jest.restoreAllMocks());

function mergePlaces(member, ids) {
  const createdAt = new Date().toISOString();
  const favorites = ids.map((placeId) => ({ id: randomUUID(), placeId, createdAt }));
  return member.post('/favorites/merge').send({ favorites });
}

test('simultaneous merges leave one entry per place', async () => {
  const member = await server.signIn();
  const orders = [placeIds, placeIds.toReversed(), placeIds, placeIds.toReversed()];
  await Promise.all(orders.map((ids) => mergePlaces(member, ids).expect(200)));
  expect((await listFavoritePlaceIds(member)).sort()).toEqual(placeIds);
});

test.each([1, 450])('merging %i hearts takes six queries', async (heartCount) => {
  const member = await server.signIn();
  const querySpy = jest.spyOn(pg.Client.prototype, 'query');
  await mergePlaces(member, placeIds.slice(0, heartCount)).expect(200);
  expect(querySpy).toHaveBeenCalledTimes(6);
});

test.each([
  [5000, 200],
  [5001, 400],
])('a merge of %i hearts gets %i', async (heartCount, status) => {
  await mergePlaces(await server.signIn(), Array(heartCount).fill(placeIds[0])).expect(status);
});
