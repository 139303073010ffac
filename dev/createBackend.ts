import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Clock } from '../server/src/adapters/clock';
import { createFileMediaStorage, type MediaStorage } from '../server/src/adapters/mediaStorage';
import { createDatabaseSkyDataSource } from '../server/src/adapters/skyDataSource';
import { buildServer } from '../server/src/buildServer';
import { connectPool, createDatabase, type Database } from '../server/src/database/connection';
import { migrateDatabase } from '../server/src/database/migrateDatabase';
import { FakeSkyDataSource } from './fakes/FakeSkyDataSource';

type BackendOptions = { databaseUrl: string; mediaDirectory: string; clock: Clock; logger: Logger };

export type Backend = {
  server: FastifyInstance;
  pool: pg.Pool;
  /** Bypasses row-level security. */
  database: Database;
  mediaStorage: MediaStorage;
  skyDataSource: FakeSkyDataSource;
  clock: Clock;
};

/** Migrates the database and builds the real server on it, with a stand-in for sky data. */
export async function createBackend({
  databaseUrl,
  mediaDirectory,
  clock,
  logger,
}: BackendOptions): Promise<Backend> {
  const pool = await connectPool(databaseUrl, logger);
  await migrateDatabase(pool);
  const database = createDatabase(pool);
  const mediaStorage = await createFileMediaStorage(mediaDirectory);
  const skyDataSource = new FakeSkyDataSource(createDatabaseSkyDataSource(database));
  const server = await buildServer({
    database,
    mediaStorage,
    skyDataSource,
    clock,
    logger,
    society: { name: 'Sample Astronomy Society', contactEmail: 'society@example.org' },
    trustedProxies: [],
    requestsPerMinutePerIp: 30_000,
    corsOrigins: [/^http:\/\//],
  });
  return { server, pool, database, mediaStorage, skyDataSource, clock };
}
