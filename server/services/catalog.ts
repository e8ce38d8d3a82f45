import { createCatalog, type Catalog } from '../../domain/catalog';
import { coalesceCalls } from '../../domain/coalesceCalls';
import type { Place } from '../../domain/place';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import { queryRow, type Database, type Queryable } from '../db';
import { requireFound } from '../errors';
import { readPublicPlaces } from './placeReads';

async function readCursor(db: Queryable): Promise<string> {
  const row = await queryRow<{ cursor: string }>(
    db,
    'SELECT updated_at AS cursor FROM catalog_clock',
  );
  return row.cursor;
}

/** Reads only the places whose version differs from the one in `cached`. */
async function reloadCatalog(
  snapshot: Queryable,
  config: ServerConfig,
  cached: Catalog,
): Promise<Catalog> {
  const cursor = await readCursor(snapshot);
  const versions = await snapshot.query<Pick<Place, 'id' | 'updatedAt'>>(
    `SELECT id, updated_at AS "updatedAt" FROM places WHERE status = 'published'`,
  );
  const unchangedPlaces: Place[] = [];
  const changedIds: string[] = [];
  for (const { id, updatedAt } of versions) {
    const place = cached.placesById.get(id);
    if (place?.updatedAt === updatedAt) unchangedPlaces.push(place);
    else changedIds.push(id);
  }
  const changedPlaces = await readPublicPlaces(snapshot, config, changedIds);
  return createCatalog([...unchangedPlaces, ...changedPlaces], cursor);
}

/** Caches the published places, and validates the cache against catalog_clock on every call. */
export function createCatalogReader(db: Database, config: ServerConfig): () => Promise<Catalog> {
  let catalog = createCatalog([], '');
  return coalesceCalls(async () => {
    if ((await readCursor(db)) !== catalog.cursor) {
      catalog = await db.runTransaction(
        (snapshot) => reloadCatalog(snapshot, config, catalog),
        'REPEATABLE READ',
      );
    }
    return catalog;
  });
}

export async function readPublishedPlace(context: ServerContext, placeId: string): Promise<Place> {
  const { placesById } = await context.readCatalog();
  return requireFound(placesById.get(placeId), 'Place');
}
