import { once } from 'node:events';
import { MINUTE_MS } from '../domain/calendar';
import { createApp } from './app';
import { ConfigError } from './config';
import type { ServerDependencies } from './context';
import { connectDatabase, migrateDatabase } from './db';
import { createCatalogReader } from './services/catalog';
import { prepareMediaDirectory } from './services/mediaStorage';
import { purgeExpiredData } from './services/purge';

const PURGE_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Migrates the database and serves until `stop` is called. */
export async function startServer(dependencies: ServerDependencies) {
  const { config, logger } = dependencies;
  await prepareMediaDirectory(config.MEDIA_DIR);
  await migrateDatabase(config.DATABASE_URL);

  const db = connectDatabase(config.DATABASE_URL);
  const context = { ...dependencies, db, readCatalog: createCatalogReader(db, config) };
  const httpServer = createApp(context).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new ConfigError(`${error.message}. Set PORT or HOST.`);
  });

  const runPurge = () =>
    purgeExpiredData(context).catch((error: unknown) => logger.error({ error }, 'Purge failed'));
  await runPurge();
  const purgeTimer = setInterval(() => void runPurge(), PURGE_INTERVAL_MS);

  /** Lets requests in progress finish, for up to SHUTDOWN_TIMEOUT_MS. */
  async function stop() {
    clearInterval(purgeTimer);
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    await db.close();
  }

  return { context, httpServer, stop };
}
