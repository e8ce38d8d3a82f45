import dotenv from 'dotenv';
import { emailSchema } from '../domain/account';
import { ConfigError, databaseConfigSchema, parseConfig } from './config';
import { connectDatabase, migrateDatabase, type Database } from './db';
import { runCommand } from './runCommand';
import { grantEditorRole, listEditorEmails, revokeEditorRole } from './services/profiles';

const USAGE = 'Usage: npm run editors -- add|remove|list [EMAIL]';

/** Returns the action for the command-line arguments. The action returns the text to print. */
function parseAction([actionName, address, ...extraArguments]: string[]): (
  db: Database,
) => Promise<string> {
  if (extraArguments.length > 0) throw new ConfigError(USAGE);
  if (actionName === 'list') return async (db) => (await listEditorEmails(db)).join('\n');
  if (!address || (actionName !== 'add' && actionName !== 'remove')) throw new ConfigError(USAGE);

  const email = emailSchema.safeParse(address).data;
  if (!email) throw new ConfigError(`EMAIL "${address}" is not an e-mail address`);

  return async (db) => {
    if (actionName === 'add') {
      await grantEditorRole(db, email);
      return `${email} is an editor`;
    }
    if (!(await revokeEditorRole(db, email))) throw new ConfigError(`${email} is not an editor`);
    return `${email} is no longer an editor`;
  };
}

await runCommand(async () => {
  const runAction = parseAction(process.argv.slice(2));
  dotenv.config({ quiet: true });
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  await migrateDatabase(DATABASE_URL);
  const db = connectDatabase(DATABASE_URL);
  console.log(await runAction(db));
  await db.close();
});
