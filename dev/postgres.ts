import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { z } from 'zod';
import { databaseConfigSchema, parseConfig } from '../server/config';
import { connectClient } from '../server/db';

// Linux packages accept the OS user without a password only on this socket.
const SOCKET_DIRECTORY = '/var/run/postgresql';

const settingsSchema = databaseConfigSchema
  .extend({ PGHOST: z.string(), PGUSER: z.string() })
  .partial();

/** Returns the URL of `databaseName` on the server in DATABASE_URL, or on the local server. */
export function buildDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGUSER } = parseConfig(settingsSchema, process.env);
  const localQuery = new URLSearchParams({
    host: PGHOST ?? (existsSync(SOCKET_DIRECTORY) ? SOCKET_DIRECTORY : 'localhost'),
    user: PGUSER ?? userInfo().username,
  });
  const url = new URL(DATABASE_URL ?? `postgres:///?${localQuery}`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runSql<Row>(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(sql, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

/** Returns the URL of the database. */
export async function createDatabaseIfMissing(databaseName: string): Promise<string> {
  const adminUrl = buildDatabaseUrl('postgres');
  const rows = await runSql(adminUrl, 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rows.length === 0) {
    const identifier = pg.escapeIdentifier(databaseName);
    await runSql(adminUrl, `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const identifier = pg.escapeIdentifier(databaseName);
  await runSql(buildDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
