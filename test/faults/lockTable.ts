import { connectClient } from '../../server/db';
import { waitUntil } from '../support/waitUntil';

/** Blocks writes to `tableName`, which holds a request in the middle of its transaction. */
export async function lockTable(databaseUrl, tableName) {
  const client = await connectClient(databaseUrl);
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  async function hasBlockedQuery() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }

  return { waitForBlockedQuery: () => waitUntil(hasBlockedQuery), release: () => client.end() };
}
