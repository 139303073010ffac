import { simpleParser } from 'mailparser';

import { startSmtpServer } from '../../../dev/fakes/startSmtpServer';
import { createSmtpMailer } from '../../src/adapters/mailer';
import { runDueJobs } from '../../src/jobs/jobRunner';

/** Sends the queued mail to a local SMTP server, and returns the parsed messages that it received. */
export async function deliverQueuedMail(backend) {
  const { smtpUrl, rawMessages, close } = await startSmtpServer();
  const mailer = createSmtpMailer({
    smtpUrl,
    sender: { name: 'Test Society', address: 'noreply@example.com' },
    replyAddress: 'society@example.org',
  });
  await runDueJobs({ ...backend, mailer }).finally(close);
  return Promise.all(rawMessages.map((rawMessage) => simpleParser(rawMessage)));
}
