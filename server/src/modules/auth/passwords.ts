import {
  MAX_PASSWORD_FAILURES,
  PASSWORD_FAILURE_WINDOW_MINUTES,
} from '@atiya/core/rules/accountLimits';
import type { SignInInput } from '@atiya/core/schemas/auth';
import type { Member, Session } from '@atiya/core/schemas/member';
import { hash, verify } from '@node-rs/argon2';
import { subMinutes } from 'date-fns/subMinutes';

import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { runWithEmailLock } from './emailLock';
import {
  addRateLimitEntry,
  deleteRateLimitEntries,
  listRateLimitEntries,
} from './rateLimitEntries';
import { createSession, MEMBER_COLUMNS } from './sessions';

/** Argon2id, the library's default. Keyboards differ in how they compose the same character. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Takes as long without a `passwordHash` as with one, so that timing reveals no account. */
async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

export async function insertPassword(
  transaction: Database,
  memberId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.insertInto('passwords').values({ memberId, passwordHash }).execute();
}

function findLogin(
  database: Database,
  email: string,
): Promise<(Member & { passwordHash: string }) | undefined> {
  return database
    .selectFrom('members')
    .innerJoin('passwords', 'passwords.memberId', 'members.id')
    .select([...MEMBER_COLUMNS, 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** An attempt counts as a failure until it succeeds, so parallel attempts cannot pass the limit. */
function recordPasswordAttempt(database: Database, email: string, now: Date): Promise<void> {
  return runWithEmailLock(database, email, async (transaction) => {
    const windowStart = subMinutes(now, PASSWORD_FAILURE_WINDOW_MINUTES);
    const failures = await listRateLimitEntries(transaction, email, ['password'], windowStart);
    if (failures.length >= MAX_PASSWORD_FAILURES) {
      throw new HttpError(
        429,
        'TOO_MANY_ATTEMPTS',
        `The password was wrong ${MAX_PASSWORD_FAILURES} times. Try again in ${PASSWORD_FAILURE_WINDOW_MINUTES} minutes, or reset your password.`,
      );
    }
    await addRateLimitEntry(transaction, email, 'password', now);
  });
}

/** Runs `callback` under the email lock if the password is correct, and returns null if not. */
export async function runWithCorrectPassword<Result>(
  database: Database,
  { email, password }: SignInInput,
  now: Date,
  callback: (transaction: Database, member: Member) => Promise<Result>,
): Promise<Result | null> {
  await recordPasswordAttempt(database, email, now);
  const checkedHash = (await findLogin(database, email))?.passwordHash;
  // Hashing is slow, so it runs with no connection held.
  if (!(await verifyPassword(password, checkedHash))) return null;

  return runWithEmailLock(database, email, async (transaction) => {
    const login = await findLogin(transaction, email);
    // A reset may have revoked the password in the meantime.
    if (login === undefined || login.passwordHash !== checkedHash) return null;
    const { passwordHash, ...member } = login;
    await deleteRateLimitEntries(transaction, email, ['password']);
    return callback(transaction, member);
  });
}

/** Returns null when the email or the password is wrong. */
export function signIn(database: Database, input: SignInInput, now: Date): Promise<Session | null> {
  return runWithCorrectPassword(database, input, now, async (transaction, member) => ({
    member,
    token: await createSession(transaction, member.id, now),
  }));
}
