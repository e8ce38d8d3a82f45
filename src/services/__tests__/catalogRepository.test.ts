import { createCatalog, createDelta } from '../../../domain/catalog';
import { buildPlace } from '../../../test/support/placeFixtures';
import { createCatalogRepository } from '../catalogRepository';

const OLD_PLACE = buildPlace({ name: 'לפני הגיבוי', updatedAt: '2027-01-01T00:00:00.000Z' });
const NEW_PLACE = { ...OLD_PLACE, name: 'אחרי הגיבוי', updatedAt: '2027-01-02T00:00:00.000Z' };
const SERVER_CATALOG = createCatalog([OLD_PLACE], OLD_PLACE.updatedAt);

function createRepository(openDatabase) {
  const api = { fetchDelta: async (updatedSince) => createDelta(SERVER_CATALOG, updatedSince) };
  return createCatalogRepository({ api, openDatabase, reportError() {} });
}

const rejectAsDiskFull = () => Promise.reject(new Error('Disk full'));

test('a cache that is newer than a restored server is reloaded', async () => {
  const initialCatalog = createCatalog([NEW_PLACE], NEW_PLACE.updatedAt);
  const repository = createRepository(async () => ({ initialCatalog, async saveCatalog() {} }));
  expect(await repository.syncCatalog()).toEqual(SERVER_CATALOG);
});

test.each([
  ['open', rejectAsDiskFull],
  ['save', async () => ({ initialCatalog: null, saveCatalog: rejectAsDiskFull })],
])('the catalog loads when SQLite fails to %s', async (_operation, openDatabase) => {
  expect(await createRepository(openDatabase).syncCatalog()).toEqual(SERVER_CATALOG);
});
