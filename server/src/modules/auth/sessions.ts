import { createHash, randomBytes } from 'node:crypto';

import { SESSION_IDLE_TIMEOUT_DAYS } from '@atiya/core/rules/accountLimits';
import { type Member, memberSchema } from '@atiya/core/schemas/member';
import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../database/connection';

export const MEMBER_COLUMNS = memberSchema.keyof().options;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(
  database: Database,
  memberId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), memberId, renewedAt: now.toISOString() })
    .execute();
  return token;
}

/** Returns null for an unknown or expired token. Renews the session at most once a day. */
export async function authenticateSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Member | null> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select([...MEMBER_COLUMNS, 'renewedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (session === undefined) return null;

  const { renewedAt, ...member } = session;
  const idleDays = (now.getTime() - Date.parse(renewedAt)) / millisecondsInDay;
  if (idleDays >= SESSION_IDLE_TIMEOUT_DAYS) return null;
  if (idleDays >= 1) {
    await database
      .updateTable('sessions')
      .set({ renewedAt: now.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return member;
}

export function findMemberByEmail(database: Database, email: string): Promise<Member | undefined> {
  return database
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

/** Removes a member's password, codes and sessions, except the session of `retainedToken`. */
export async function revokeCredentials(
  transaction: Database,
  memberId: string,
  retainedToken = '',
): Promise<void> {
  await transaction.deleteFrom('passwords').where('memberId', '=', memberId).execute();
  await transaction.deleteFrom('emailCodes').where('memberId', '=', memberId).execute();
  await transaction
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '<>', hashToken(retainedToken))
    .execute();
}
