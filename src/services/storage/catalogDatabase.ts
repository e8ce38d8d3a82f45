import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createCatalog, type Catalog } from '../../../domain/catalog';
import type { Place } from '../../../domain/place';

const DATABASE_NAME = 'catalog.db';

/** MIGRATIONS[n] upgrades from user_version n. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE places (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE sync_state (id INTEGER PRIMARY KEY CHECK (id = 1), cursor TEXT NOT NULL);`,
];

async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const pendingSql = MIGRATIONS.slice(row?.user_version).join('\n');
  if (pendingSql === '') return;
  // Every start reads the whole file, and large pages need fewer reads.
  await database.execAsync('PRAGMA page_size = 65536');
  await database.execAsync(
    `BEGIN; ${pendingSql} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT`,
  );
}

async function readCatalog(database: SQLiteDatabase): Promise<Catalog | null> {
  await migrateDatabase(database);
  const state = await database.getFirstAsync<{ cursor: string }>('SELECT cursor FROM sync_state');
  if (!state) return null;
  const rows = await database.getAllAsync<{ json: string }>('SELECT json FROM places');
  // Places were validated before they were written; validating again would delay every start.
  const places = rows.map((row) => JSON.parse(row.json) as Place);
  return createCatalog(places, state.cursor);
}

/** Applies changed places, removals and the cursor in one transaction. */
function writeCatalog(database: SQLiteDatabase, catalog: Catalog, stored: Catalog | null) {
  const changedPlaces = [...catalog.placesById.values()].filter(
    (place) => place !== stored?.placesById.get(place.id),
  );
  return database.withTransactionAsync(async () => {
    await database.runAsync(
      'DELETE FROM places WHERE id NOT IN (SELECT value FROM json_each(?))',
      JSON.stringify([...catalog.placesById.keys()]),
    );
    await database.runAsync(
      `REPLACE INTO places (id, json) SELECT value ->> 'id', value FROM json_each(?)`,
      JSON.stringify(changedPlaces),
    );
    await database.runAsync('REPLACE INTO sync_state (id, cursor) VALUES (1, ?)', catalog.cursor);
  });
}

export interface CatalogDatabase {
  /** The content at the time of opening. */
  initialCatalog: Catalog | null;
  /** Calls must not overlap. */
  saveCatalog: (catalog: Catalog) => Promise<void>;
}

export async function openCatalogDatabase(): Promise<CatalogDatabase> {
  let database = await openDatabaseAsync(DATABASE_NAME);
  let storedCatalog = await readCatalog(database).catch(async () => {
    // The file is corrupt. It holds only a copy of server data, so it is recreated.
    await database.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
    database = await openDatabaseAsync(DATABASE_NAME);
    return readCatalog(database);
  });

  return {
    initialCatalog: storedCatalog,
    async saveCatalog(catalog) {
      if (catalog === storedCatalog) return;
      await writeCatalog(database, catalog, storedCatalog);
      storedCatalog = catalog;
    },
  };
}
