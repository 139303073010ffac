import type { Member } from '@atiya/core/schemas/member';

import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { consumeCode, createWrongCodeError, issueCode } from './emailCodes';
import { runWithEmailLock } from './emailLock';
import { MEMBER_COLUMNS } from './sessions';

export function markEmailVerified(transaction: Database, memberId: string): Promise<Member> {
  return transaction
    .updateTable('members')
    .set({ emailVerified: true })
    .where('id', '=', memberId)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function verifyEmail(
  database: Database,
  member: Member,
  code: string,
  now: Date,
): Promise<Member> {
  // A retry after a lost response has already used its code.
  if (member.emailVerified) return member;

  const verifiedMember = await runWithEmailLock(database, member.email, async (transaction) => {
    const isCorrect = await consumeCode(
      transaction,
      { member, purpose: 'verification', now },
      code,
    );
    return isCorrect ? markEmailVerified(transaction, member.id) : null;
  });
  if (verifiedMember === null) throw createWrongCodeError();
  return verifiedMember;
}

export async function resendVerificationCode(
  database: Database,
  member: Member,
  now: Date,
): Promise<void> {
  if (member.emailVerified) {
    throw new HttpError(409, 'ALREADY_VERIFIED', 'Your email is already verified');
  }
  const limitError = await runWithEmailLock(database, member.email, (transaction) =>
    issueCode(transaction, { member, purpose: 'verification', now }),
  );
  if (limitError !== null) throw limitError;
}
