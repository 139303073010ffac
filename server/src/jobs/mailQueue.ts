import type { Generated } from 'kysely';

import type { Mail, Mailer } from '../adapters/mailer';
import type { Database } from '../database/connection';

export type MailTables = { queuedMail: Mail & { id: Generated<string> } };

/** The mail is sent, with retries, if and only if `transaction` commits. */
export async function enqueueMail(transaction: Database, ...mails: Mail[]): Promise<void> {
  if (mails.length > 0) await transaction.insertInto('queuedMail').values(mails).execute();
}

export async function sendQueuedMail(
  database: Database,
  mailer: Mailer,
  mailId: string,
): Promise<void> {
  const mail = await database
    .selectFrom('queuedMail')
    .select(['recipient', 'subject', 'body'])
    .where('id', '=', mailId)
    .executeTakeFirst();
  // The row is absent when its recipient has deleted their account.
  if (mail === undefined) return;
  await mailer.sendMail(mail);
  await database.deleteFrom('queuedMail').where('id', '=', mailId).execute();
}
