import { buildDatabaseUrl, runSql } from '../dev/postgres';
import { runCommand } from '../server/runCommand';
import { findChromium } from './support/chromium';

await runCommand(async () => {
  await runSql(buildDatabaseUrl('postgres'), 'SELECT 1');
  findChromium();
});
