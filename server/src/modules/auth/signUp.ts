import { TERMS_VERSION } from '@atiya/core/privacy/privacyNotice';
import type { SignUpInput } from '@atiya/core/schemas/auth';
import type { Member, Session } from '@atiya/core/schemas/member';

import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { issueCode } from './emailCodes';
import { runWithEmailLock } from './emailLock';
import { hashPassword, insertPassword, signIn } from './passwords';
import { createSession, MEMBER_COLUMNS } from './sessions';

/** Returns undefined when the address already has an account. */
async function insertApprovedMember(
  transaction: Database,
  { email, name }: SignUpInput,
  now: Date,
): Promise<Member | undefined> {
  const application = await transaction
    .selectFrom('applications')
    .select(['membershipNo', 'isSuspended'])
    .where('email', '=', email)
    .where('status', '=', 'approved')
    .executeTakeFirst();
  if (application === undefined) {
    throw new HttpError(403, 'NO_APPLICATION', 'This email has no approved membership application');
  }

  return transaction
    .insertInto('members')
    .values({
      email,
      name,
      membershipNo: application.membershipNo,
      status: application.isSuspended ? 'suspended' : 'approved',
      joinedAt: now.toISOString(),
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: now.toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(MEMBER_COLUMNS)
    .executeTakeFirst();
}

export async function signUp(database: Database, input: SignUpInput, now: Date): Promise<Session> {
  const passwordHash = await hashPassword(input.password);
  const newSession = await runWithEmailLock(database, input.email, async (transaction) => {
    const member = await insertApprovedMember(transaction, input, now);
    if (member === undefined) return null;
    await insertPassword(transaction, member.id, passwordHash);
    const limitError = await issueCode(transaction, { member, purpose: 'verification', now });
    if (limitError !== null) throw limitError;
    return { member, token: await createSession(transaction, member.id, now) };
  });

  // A retry after a lost response finds its own account, and has the password for it.
  const session = newSession ?? (await signIn(database, input, now));
  if (session === null) {
    throw new HttpError(
      409,
      'ACCOUNT_EXISTS',
      'This email already has an account. Sign in, or reset the password.',
    );
  }
  return session;
}
