import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { startJobRunner } from '../../src/jobs/jobRunner';
import { enqueueMail } from '../../src/jobs/mailQueue';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { clock, database, listRows, mailer, logLines, runAsMember, runJobs, runMaintenance } =
  backend;

const MAIL = { recipient: 'member@example.org', subject: 'Subject', body: 'Body' };

function startTestRunner() {
  const jobRunner = startJobRunner(backend);
  onTestFinished(() => jobRunner.stop());
}

function pollSentMails() {
  return expect.poll(() => mailer.sentMails, { timeout: 30_000 });
}

it('sends mail that a committed transaction queued', async () => {
  await runAsMember(null, (transaction) => enqueueMail(transaction, MAIL));

  expect(await runJobs()).toEqual([MAIL]);
});

it('sends no mail from a transaction that rolled back', async () => {
  const result = runAsMember(null, async (transaction) => {
    await enqueueMail(transaction, MAIL);
    throw new Error('rollback');
  });

  await expect(result).rejects.toThrow('rollback');
  expect(await runJobs()).toEqual([]);
});

it('deletes a mail from the database once it is sent', async () => {
  await enqueueMail(database, MAIL);

  await runJobs();

  expect(await database.selectFrom('queuedMail').selectAll().execute()).toEqual([]);
});

it('sends a mail after an SMTP outage ends', async () => {
  mailer.isFailing = true;
  await enqueueMail(database, MAIL);
  await runJobs();

  mailer.isFailing = false;
  startTestRunner();

  await pollSentMails().toEqual([MAIL]);
});

it.each([
  [4, []],
  [6, [MAIL]],
])('%i minutes after a process dies while sending, has sent %j', async (minutes, expectedMails) => {
  await enqueueMail(database, MAIL);
  await sql`
    update graphile_worker._private_jobs set locked_at = now(), locked_by = ${randomUUID()}
  `.execute(database);
  clock.setNow(addMinutes(new Date(), minutes));

  await runMaintenance();

  expect(await runJobs()).toEqual(expectedMails);
});

it.each([
  [24, 1],
  [25, 0],
])('after %i failed attempts, stores %i mails', async (attemptCount, expectedCount) => {
  mailer.isFailing = true;
  await enqueueMail(database, MAIL);
  await sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), attempts => ${attemptCount - 1}
    )`.execute(database);
  await runJobs();

  await runMaintenance();

  expect(await listRows('queuedMail')).toHaveLength(expectedCount);
});

it("keeps the recipient's address out of the log and the job's error", async () => {
  mailer.isFailing = true;
  await enqueueMail(database, MAIL);

  await runJobs();

  const { rows } = await sql`select last_error from graphile_worker.jobs`.execute(database);
  expect(logLines.join()).toContain('Job failed');
  expect(JSON.stringify([logLines, rows])).not.toContain(MAIL.recipient);
});

it('keeps sending mail after its database connections are terminated', async () => {
  startTestRunner();
  await enqueueMail(database, MAIL);
  await expect
    .poll(() => database.selectFrom('queuedMail').selectAll().execute(), { timeout: 30_000 })
    .toEqual([]);

  await database.connection().execute(async (connection) => {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where usename = current_user and pid <> pg_backend_pid()`.execute(connection);
    await enqueueMail(connection, MAIL);
  });

  await pollSentMails().toEqual([MAIL, MAIL]);
});
