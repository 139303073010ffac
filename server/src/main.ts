import pino from 'pino';

import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer';
import { createFileMediaStorage } from './adapters/mediaStorage';
import { createDatabaseSkyDataSource } from './adapters/skyDataSource';
import { buildServer } from './buildServer';
import { configSchema, parseConfig } from './config';
import { connectPool, createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { exitWithError } from './exitWithError';
import { startJobRunner } from './jobs/jobRunner';
import { createLogger } from './logger';

/** One write per line would cost each request a system call. pino flushes the buffer on exit. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 250 };

async function startServer(): Promise<void> {
  const config = parseConfig(configSchema, process.env);
  const logger = createLogger(pino.destination(LOG_BUFFER_OPTIONS));
  const mediaStorage = await createFileMediaStorage(config.MEDIA_DIRECTORY);
  const pool = await connectPool(config.DATABASE_URL, logger);
  await migrateDatabase(pool);

  const database = createDatabase(pool);
  const server = await buildServer({
    database,
    mediaStorage,
    skyDataSource: createDatabaseSkyDataSource(database),
    clock: systemClock,
    logger,
    society: { name: config.SOCIETY_NAME, contactEmail: config.SOCIETY_CONTACT_EMAIL },
    trustedProxies: config.TRUSTED_PROXIES,
    requestsPerMinutePerIp: config.REQUESTS_PER_MINUTE_PER_IP,
    corsOrigins: [],
  });
  const mailer = createSmtpMailer({
    smtpUrl: config.SMTP_URL,
    sender: { name: config.SOCIETY_NAME, address: config.MAIL_FROM },
    replyAddress: config.SOCIETY_CONTACT_EMAIL,
  });
  await server.listen({ host: config.HOST, port: config.PORT }).catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, { cause });
  });
  const jobRunner = startJobRunner({ pool, mailer, mediaStorage, logger });

  /** Lets requests and jobs in progress finish; the process then exits by itself. */
  async function stopServer(): Promise<void> {
    // `close` ends idle connections only; a busy one would stay open for the keep-alive timeout.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), jobRunner.stop()]);
    await pool.end();
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
}

await startServer().catch(exitWithError);
