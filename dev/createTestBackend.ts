import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Mail } from '../server/src/adapters/mailer';
import { runDueJobs } from '../server/src/jobs/jobRunner';
import { createLogger } from '../server/src/logger';
import { type Backend, createBackend } from './createBackend';
import { createTemporaryDatabase } from './database/temporaryDatabase';
import { FakeClock } from './fakes/FakeClock';
import { FakeMailer } from './fakes/FakeMailer';

export type TestBackend = Backend & {
  clock: FakeClock;
  mailer: FakeMailer;
  logger: Logger;
  logLines: string[];
  databaseUrl: string;
  mediaDirectory: string;
  /** Runs the queued jobs (mail and file deletion) and returns every mail sent since `reset`. */
  runJobs(): Promise<Mail[]>;
  /** Empties every table and the media directory, and restores each stand-in's defaults. */
  reset(): Promise<void>;
  close(): Promise<void>;
};

/** Builds the real server on a database and a media directory of its own. */
export async function createTestBackend(): Promise<TestBackend> {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'atiya-test-media-'));
  const clock = new FakeClock();
  const mailer = new FakeMailer();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const backend = await createBackend({ databaseUrl, mediaDirectory, clock, logger });
  const { database, pool, mediaStorage, skyDataSource } = backend;

  const tables = await database.introspection.getTables();
  const tableNames = tables
    .filter((table) => table.schema === 'public' && !table.isView)
    .map((table) => sql.table(table.name));

  return {
    ...backend,
    clock,
    mailer,
    logger,
    logLines,
    databaseUrl,
    mediaDirectory,
    async runJobs() {
      await runDueJobs({ pool, mailer, mediaStorage, logger });
      return mailer.sentMails;
    },
    async reset() {
      await sql`truncate ${sql.join(tableNames)} restart identity`.execute(database);
      await Promise.all((await readdir(mediaDirectory)).map(mediaStorage.deleteFile));
      clock.setNow(null);
      logLines.length = 0;
      mailer.sentMails = [];
      mailer.isFailing = false;
      skyDataSource.isFailing = false;
      skyDataSource.hasSampleData = false;
    },
    async close() {
      await backend.server.close();
      await pool.end();
      await drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
