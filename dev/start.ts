import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';

import { systemClock } from '../server/src/adapters/clock';
import type { Mailer } from '../server/src/adapters/mailer';
import { exitWithError } from '../server/src/exitWithError';
import { startJobRunner } from '../server/src/jobs/jobRunner';
import { createLogger } from '../server/src/logger';
import { createBackend } from './createBackend';
import { createDatabaseIfMissing } from './database/createDatabaseIfMissing';
import { DEVELOPMENT_DATABASE_URL } from './database/databaseUrl';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from './expoCli';
import { loadFixtures } from './fixtures/loadFixtures';
import { APPROVED_APPLICANT_EMAIL, TEST_EMAILS, TEST_PASSWORD } from './fixtures/testLogins';

const consoleMailer: Mailer = {
  async sendMail({ recipient, subject, body }) {
    console.log(`\n--- Mail to ${recipient}: ${subject}\n${body}\n---`);
  },
};

/** Returns the port in the environment variable `variableName`, after checking that it is free. */
async function requireFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const listener = createServer().listen(port);
  await once(listener, 'listening').catch((cause: unknown) => {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
      { cause },
    );
  });
  await once(listener.close(), 'close');
  return port;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (lanInterface === undefined) console.warn('No network found: a phone cannot connect.');
  return lanInterface?.address ?? '127.0.0.1';
}

async function startDevelopment(): Promise<void> {
  const apiPort = await requireFreePort('PORT', 3000);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  const previewPort = await requireFreePort('PREVIEW_PORT', 8082);
  await createDatabaseIfMissing();

  const logger = createLogger(process.stderr).child({}, { level: 'warn' });
  const databaseHash = createHash('sha256').update(DEVELOPMENT_DATABASE_URL).digest('hex');
  const backend = await createBackend({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    mediaDirectory: join(tmpdir(), `atiya-media-${databaseHash.slice(0, 8)}`),
    clock: systemClock,
    logger,
  });
  await loadFixtures(backend);
  backend.skyDataSource.isFailing = process.argv.includes('--fail-sky-data');
  await backend.server.listen({ host: '0.0.0.0', port: apiPort });
  const jobRunner = startJobRunner({ ...backend, mailer: consoleMailer, logger });

  const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
  const bundlers = [
    spawnExpo({
      directory: PREVIEW_DIRECTORY,
      args: ['start', '--localhost', '--port', String(previewPort)],
      environment: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
    }),
    spawnExpo({
      directory: MOBILE_DIRECTORY,
      args: ['start', '--go', '--port', String(metroPort)],
      environment: {
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    }),
  ];

  console.log(`
Atiya is running. Ctrl-C stops it.

  Browser preview  http://localhost:${previewPort} (the first load takes a minute)
  Phone            open exp://${lanAddress}:${metroPort} in Expo Go, on the same Wi-Fi
  API              http://${lanAddress}:${apiPort}

  Test logins      ${Object.values(TEST_EMAILS).join(', ')}
  Password         ${TEST_PASSWORD}
  To try sign-up   ${APPROVED_APPLICANT_EMAIL}

The sky is real. Members, events, the forecast and the ISS orbit are samples.
Each email is printed here as it is sent.`);

  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...bundlers.map((bundler) => once(bundler, 'exit')),
  ]);
  for (const bundler of bundlers) bundler.kill();
  await Promise.all([backend.server.close(), jobRunner.stop()]);
  await backend.pool.end();
}

await startDevelopment().catch(exitWithError);
