import { SESSION_IDLE_TIMEOUT_DAYS } from '@atiya/core/rules/accountLimits';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';

/** Longer than the mailer's timeouts let a live job run. */
const JOB_LOCK_TIMEOUT_MINUTES = 5;

/** The longest window of any limit. */
const RATE_LIMIT_RETENTION_HOURS = 24;

/** graphile-worker itself keeps the jobs of a killed process locked for 4 hours. */
async function unlockAbandonedJobs(database: Database, now: Date): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at <= ${subMinutes(now, JOB_LOCK_TIMEOUT_MINUTES)}
    ))`.execute(database);
}

/** Deletes each mail whose job has no attempt left, and returns their count. */
async function deleteUndeliverableMail(database: Database): Promise<number> {
  const { rows } = await sql`
    with failed_jobs as (
      select key from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where task_identifier = 'sendMail' and attempts >= max_attempts and locked_at is null
      ))
    ), deleted_mail as (
      delete from queued_mail where id in (select key::uuid from failed_jobs)
    )
    select from failed_jobs`.execute(database);
  return rows.length;
}

/** Skips locked rows, so that it cannot deadlock with a request. */
async function deleteExpiredRows(
  database: Database,
  table: string,
  timeColumn: string,
  cutoffTime: Date,
): Promise<void> {
  await sql`
    delete from ${sql.table(table)} where ctid = any (array(
      select ctid from ${sql.table(table)} where ${sql.ref(timeColumn)} <= ${cutoffTime}
      for update skip locked
    ))`.execute(database);
}

export async function runMaintenance(database: Database, logger: Logger, now: Date): Promise<void> {
  await unlockAbandonedJobs(database, now);
  const mailCount = await deleteUndeliverableMail(database);
  if (mailCount > 0) logger.error({ mailCount }, 'Mail deleted after its last attempt failed');

  const sessionCutoffTime = subHours(now, SESSION_IDLE_TIMEOUT_DAYS * 24);
  const rateLimitCutoffTime = subHours(now, RATE_LIMIT_RETENTION_HOURS);
  await deleteExpiredRows(database, 'sessions', 'renewedAt', sessionCutoffTime);
  await deleteExpiredRows(database, 'rateLimitEntries', 'createdAt', rateLimitCutoffTime);
  await deleteExpiredRows(database, 'emailCodes', 'expiresAt', now);
}
