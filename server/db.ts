import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError } from './config';
import { HttpError } from './errors';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
/**
 * Errors that a retry resolves: a lost connection (08), a deadlock (40), exhausted resources (53),
 * a shutdown (57), or a referenced row that was deleted during the request (23503).
 */
const TRANSIENT_SQL_STATE = /^(08|40|53|57|23503)/;

export interface Queryable {
  /** `sql` must be a constant: each distinct text becomes a prepared statement. */
  query<Row = never>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(
    task: (transaction: Queryable) => Promise<Result>,
    isolationLevel?: 'READ COMMITTED' | 'REPEATABLE READ',
  ): Promise<Result>;
  close(): Promise<void>;
}

export async function queryOptionalRow<Row>(db: Queryable, sql: string, values?: unknown[]) {
  const rows = await db.query<Row>(sql, values);
  if (rows.length > 1) throw new Error(`Expected at most 1 row, received ${rows.length}: ${sql}`);
  return rows[0];
}

export async function queryRow<Row>(db: Queryable, sql: string, values?: unknown[]) {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected 1 row, received 0: ${sql}`);
  return row;
}

// Values are converted to their JSON types here and nowhere else.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function throwUnavailable(cause: unknown): never {
  throw new HttpError('database_unavailable', 'The database is unavailable', { cause });
}

function wrapClient(client: pg.PoolClient): Queryable {
  return {
    async query<Row>(text: string, values?: unknown[]) {
      try {
        const result = await client.query({ name: getStatementName(text), text, values });
        return result.rows as Row[];
      } catch (error) {
        const isQueryError =
          error instanceof pg.DatabaseError && !TRANSIENT_SQL_STATE.test(error.code ?? '');
        if (isQueryError) throw error;
        throwUnavailable(error);
      }
    },
  };
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    options: '-c TimeZone=UTC',
    types,
  });
  // A dropped connection fails its query and leaves the pool. Without these listeners, its
  // "error" event would also terminate the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function runWithClient<Result>(task: (client: Queryable) => Promise<Result>) {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;
    try {
      return await task(wrapClient(client));
    } catch (error) {
      isBroken = error instanceof HttpError && error.code === 'database_unavailable';
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    query: (sql, values) => runWithClient((client) => client.query(sql, values)),
    runTransaction: (task, isolationLevel = 'READ COMMITTED') =>
      runWithClient(async (client) => {
        await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
        try {
          const result = await task(client);
          await client.query('COMMIT');
          return result;
        } catch (error) {
          await client.query('ROLLBACK');
          throw error;
        }
      }),
    close: () => pool.end(),
  };
}

/** Opens one connection, or throws a one-line ConfigError. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it or set DATABASE_URL.`,
    );
  });
  return client;
}

/** Instances that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dbClient = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await dbClient.end();
  }
}
