import dotenv from 'dotenv';
import { parseConfig, serverConfigSchema } from './config';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { runCommand, waitForStopSignal } from './runCommand';
import { startServer } from './startServer';

await runCommand(async () => {
  dotenv.config({ quiet: true });
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger();
  const stopSignal = waitForStopSignal();
  const server = await startServer({
    config,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: { now: () => new Date() },
  });
  logger.info({ host: config.HOST, port: config.PORT }, 'Server started');

  await stopSignal;
  await server.stop();
  logger.info('Server stopped');
});
