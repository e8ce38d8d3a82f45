import { migrateDatabase } from '../../server/db';
import { createServerEnvironment } from '../../test/support/serverEnvironment';
import { claimDevDatabase } from '../devDatabase';

let environment;
let databaseUrl;

beforeEach(async () => {
  environment = await createServerEnvironment();
  databaseUrl = environment.settings.DATABASE_URL;
});

afterEach(() => environment.destroy());

test('a database that the production server migrated is refused', async () => {
  await migrateDatabase(databaseUrl);
  await expect(claimDevDatabase(databaseUrl)).rejects.toThrow('may be in production');
});

test('a database that was first seen empty stays accepted', async () => {
  const databaseName = await claimDevDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  expect(await claimDevDatabase(databaseUrl)).toBe(databaseName);
});
