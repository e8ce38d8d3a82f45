import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/postgres';
import { findFreePort } from './network';
import { startSmtpServer } from './smtpServer';

/** Creates a temporary database, media directory and SMTP server, and the settings for them. */
export async function createServerEnvironment() {
  const databaseName = `shvilon_test_${randomBytes(8).toString('hex')}`;
  const smtp = await startSmtpServer();
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: await createDatabaseIfMissing(databaseName),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Shvilon <hello@shvilon.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    // The leading dot covers Express's refusal to send files from dot directories.
    MEDIA_DIR: await fs.mkdtemp(path.join(tmpdir(), '.shvilon-media-')),
  };

  async function destroy() {
    await smtp.stop();
    await dropDatabase(databaseName);
    await fs.rm(settings.MEDIA_DIR, { recursive: true, force: true });
  }

  return { settings, smtp, destroy };
}
