import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { startJobRunner } from '../../src/jobs/jobRunner';
import { enqueueMail } from '../../src/jobs/mailQueue';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, mailer, logLines, runAsMember, runJobs } = backend;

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
