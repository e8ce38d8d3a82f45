import { parseConfig, serverConfigSchema } from '../../server/config';
import { createLogger } from '../../server/logger';
import { createSmtpMailer } from '../../server/mailer';
import { grantEditorRole } from '../../server/services/profiles';
import { startServer } from '../../server/startServer';
import { createApiDriver } from './apiDriver';
import { createServerEnvironment } from './serverEnvironment';
import { createTestClock } from './testClock';

/** Starts the real server in this process, on PostgreSQL and SMTP, with an adjustable clock. */
export async function startTestServer(extraSettings = {}) {
  const { settings, smtp, destroy } = await createServerEnvironment();
  const config = parseConfig(serverConfigSchema, { ...settings, ...extraSettings });
  const clock = createTestClock();
  const logLines = [];
  const server = await startServer({
    config,
    clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    logger: createLogger({ write: (line) => logLines.push(line) }),
  });
  const { db } = server.context;

  const driver = await createApiDriver({
    url: settings.PUBLIC_URL,
    readCode: smtp.readCode,
    grantEditorRole: (email) => grantEditorRole(db, email),
  });

  async function stop() {
    const stopping = server.stop();
    server.httpServer.closeAllConnections();
    await stopping;
    await destroy();
  }

  return { ...driver, context: server.context, settings, db, clock, smtp, logLines, stop };
}
