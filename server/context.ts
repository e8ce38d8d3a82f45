import type { Logger } from 'pino';
import type { Catalog } from '../domain/catalog';
import type { ServerConfig } from './config';
import type { Database } from './db';
import type { Mailer } from './mailer';

/** Supplied by the entry point. */
export interface ServerDependencies {
  config: ServerConfig;
  mailer: Mailer;
  logger: Logger;
  clock: { now(): Date };
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  /** Includes every write committed before the call, on any instance. */
  readCatalog: () => Promise<Catalog>;
}
