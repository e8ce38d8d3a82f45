import { applyDelta, createCatalog, type Catalog } from '../../domain/catalog';
import { coalesceCalls } from '../../domain/coalesceCalls';
import type { Api } from './api';
import type { CatalogDatabase } from './storage/catalogDatabase';

interface CatalogRepositoryOptions {
  api: Api['catalog'];
  openDatabase: () => Promise<CatalogDatabase>;
  reportError: (error: Error) => void;
}

/** Syncs the catalog into SQLite. When SQLite fails, the catalog is kept in memory only. */
export function createCatalogRepository({
  api,
  openDatabase,
  reportError,
}: CatalogRepositoryOptions) {
  const databasePromise = openDatabase().catch(reportError);
  let syncedCatalog: Catalog | null = null;

  async function readCachedCatalog(): Promise<Catalog | null> {
    return syncedCatalog ?? (await databasePromise)?.initialCatalog ?? null;
  }

  async function fetchCatalog(cached: Catalog | null): Promise<Catalog> {
    const updated = cached && applyDelta(cached, await api.fetchDelta(cached.cursor));
    if (updated) return updated;
    const { places, cursor } = await api.fetchDelta();
    return createCatalog(places, cursor);
  }

  const syncCatalog = coalesceCalls(async () => {
    syncedCatalog = await fetchCatalog(await readCachedCatalog());
    await (await databasePromise)?.saveCatalog(syncedCatalog).catch(reportError);
    return syncedCatalog;
  });

  return { readCachedCatalog, syncCatalog };
}
