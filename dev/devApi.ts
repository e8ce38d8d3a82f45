import { randomBytes } from 'node:crypto';
import { homedir } from 'node:os';
import path from 'node:path';
import { parseConfig, serverConfigSchema } from '../server/config';
import { createLogger } from '../server/logger';
import type { Mailer } from '../server/mailer';
import { grantEditorRole } from '../server/services/profiles';
import { createSession } from '../server/services/sessions';
import { startServer } from '../server/startServer';

export const EDITOR_EMAIL = 'editor@shvilon.test';
export const MEMBER_EMAIL = 'member@shvilon.test';

const terminalMailer: Mailer = {
  sendMail: async ({ to, text }) => console.log(`Mail to ${to}: ${text.replace(/\s+/g, ' ')}`),
};

export async function startDevApi(
  database: { name: string; url: string },
  port: number,
  appPort: number,
) {
  const config = parseConfig(serverConfigSchema, {
    // Outside the clone, because every clone on a machine shares the database.
    MEDIA_DIR: path.join(homedir(), '.shvilon-dev', database.name),
    PUBLIC_URL: `http://localhost:${port}`,
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    ALLOWED_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    // Required by the schema, but unused by terminalMailer.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: EDITOR_EMAIL,
  });
  const { context, stop } = await startServer({
    config,
    mailer: terminalMailer,
    logger: createLogger(),
    clock: { now: () => new Date() },
  });
  await grantEditorRole(context.db, EDITOR_EMAIL);

  return {
    url: `http://localhost:${port}`,
    createEditorToken: async () => (await createSession(context.db, EDITOR_EMAIL)).token,
    stop,
  };
}
