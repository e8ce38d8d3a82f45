import { ConfigError, databaseConfigSchema, parseConfig } from '../server/config';
import { createDatabaseIfMissing, runSql } from './postgres';

/**
 * Refuses a database that may be in production. The dev_seeds table marks one that was first seen
 * without the app's tables. Returns the database name.
 */
export async function claimDevDatabase(url: string): Promise<string> {
  const [database] = await runSql<{ name: string; isUnused: boolean; isClaimed: boolean }>(
    url,
    `SELECT current_database() AS name,
            to_regclass('profiles') IS NULL AS "isUnused",
            to_regclass('dev_seeds') IS NOT NULL AS "isClaimed"`,
  );
  if (!database || !(database.name.endsWith('_dev') || database.isUnused || database.isClaimed)) {
    throw new ConfigError(
      `Database "${database?.name}" may be in production. Set DATABASE_URL to an empty database or one named *_dev.`,
    );
  }
  await runSql(url, 'CREATE TABLE IF NOT EXISTS dev_seeds (name text PRIMARY KEY)');
  return database.name;
}

export async function openDevDatabase(defaultName: string) {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema.partial(), process.env);
  const url = DATABASE_URL ?? (await createDatabaseIfMissing(defaultName));
  const name = await claimDevDatabase(url);

  /** Skips `seed` when it has already completed in this database. */
  async function runOnce(seedName: string, seed: () => Promise<void>) {
    const rows = await runSql(url, 'SELECT FROM dev_seeds WHERE name = $1', [seedName]);
    if (rows.length > 0) return;
    await seed();
    await runSql(url, 'INSERT INTO dev_seeds (name) VALUES ($1)', [seedName]);
  }

  return { name, url, runOnce };
}
