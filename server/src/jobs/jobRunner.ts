import { setTimeout } from 'node:timers/promises';

import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import * as z from 'zod';

import type { Mailer } from '../adapters/mailer';
import type { MediaStorage } from '../adapters/mediaStorage';
import { createDatabase } from '../database/connection';
import { deleteImage } from '../media/imageFiles';
import { sendQueuedMail } from './mailQueue';
import { runMaintenance } from './maintenance';

type JobDependencies = {
  pool: pg.Pool;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  logger: Logger;
};

type JobRunner = { stop(): Promise<void> };

const RESTART_DELAY_MS = 1000;

const sendMailPayloadSchema = z.object({ mailId: z.string() });
const deleteImagePayloadSchema = z.object({ storagePath: z.string() });

function createRunnerOptions({
  pool,
  mailer,
  mediaStorage,
  logger,
}: JobDependencies): RunnerOptions {
  const database = createDatabase(pool);

  // The queue stores a failed job's message, and an SMTP error quotes the recipient's address.
  function redactError(error: unknown): never {
    logger.warn({ err: error }, 'Job failed and will be retried');
    throw new Error('Job failed; see the server log');
  }

  return {
    pgPool: pool,
    noHandleSignals: true,
    // Once a minute across all processes, ahead of any backlog of mail.
    crontab: '* * * * * runMaintenance ?priority=-1',
    // The library's messages quote connection errors; failures are logged by this module instead.
    logger: new WorkerLogger(() => () => undefined),
    taskList: {
      runMaintenance: () => runMaintenance(database, logger, new Date()).catch(redactError),
      sendMail: (payload) =>
        sendQueuedMail(database, mailer, sendMailPayloadSchema.parse(payload).mailId).catch(
          redactError,
        ),
      deleteImage: (payload) =>
        deleteImage(mediaStorage, deleteImagePayloadSchema.parse(payload).storagePath).catch(
          redactError,
        ),
    },
  };
}

/** Runs the jobs that are due, then returns. */
export function runDueJobs(dependencies: JobDependencies): Promise<void> {
  return runOnce(createRunnerOptions(dependencies));
}

/** Runs jobs until stopped. graphile-worker exits during a long database outage, so it is restarted. */
export function startJobRunner(dependencies: JobDependencies): JobRunner {
  let isStopping = false;
  let activeRunner: Runner | undefined;

  async function runUntilStopped(): Promise<void> {
    while (!isStopping) {
      try {
        activeRunner = await run({ ...createRunnerOptions(dependencies), concurrency: 2 });
        await (isStopping ? activeRunner.stop() : activeRunner.promise);
      } catch (error) {
        dependencies.logger.error({ err: error }, 'Job runner failed and will be restarted');
      }
      activeRunner = undefined;
      if (!isStopping) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      isStopping = true;
      await Promise.allSettled([activeRunner?.stop(), completion]);
    },
  };
}
