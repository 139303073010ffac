import type { PasswordReset } from '@atiya/core/schemas/auth';
import type { Session } from '@atiya/core/schemas/member';

import type { Database } from '../../database/connection';
import { consumeCode, createWrongCodeError, issueCode } from './emailCodes';
import { runWithEmailLock } from './emailLock';
import { hashPassword, insertPassword } from './passwords';
import { deleteRateLimitEntries } from './rateLimitEntries';
import { createSession, findMemberByEmail, revokeCredentials } from './sessions';
import { markEmailVerified } from './verification';

/** Reports neither an unknown address nor a reached limit, since either would reveal an account. */
export function requestPasswordReset(database: Database, email: string, now: Date): Promise<void> {
  return runWithEmailLock(database, email, async (transaction) => {
    const member = await findMemberByEmail(transaction, email);
    if (member !== undefined) await issueCode(transaction, { member, purpose: 'reset', now });
  });
}

async function restoreApplicationName(transaction: Database, memberId: string): Promise<void> {
  await transaction
    .updateTable('members')
    .from('applications')
    .set((builder) => ({ name: builder.ref('applications.name') }))
    .whereRef('applications.email', '=', 'members.email')
    .where('applications.status', '=', 'approved')
    .where('members.id', '=', memberId)
    .execute();
}

export async function resetPassword(
  database: Database,
  { email, code, password }: PasswordReset,
  now: Date,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const session = await runWithEmailLock(database, email, async (transaction) => {
    const member = await findMemberByEmail(transaction, email);
    if (member === undefined) return null;
    if (!(await consumeCode(transaction, { member, purpose: 'reset', now }, code))) return null;

    await revokeCredentials(transaction, member.id);
    await insertPassword(transaction, member.id, passwordHash);
    await deleteRateLimitEntries(transaction, email, ['password']);
    // A stranger may have typed the name of an unverified account.
    if (!member.emailVerified) await restoreApplicationName(transaction, member.id);
    return {
      member: await markEmailVerified(transaction, member.id),
      token: await createSession(transaction, member.id, now),
    };
  });
  if (session === null) throw createWrongCodeError();
  return session;
}
