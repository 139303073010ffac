import { createHash, randomBytes } from 'node:crypto';

import { type Member, memberSchema } from '@atiya/core/schemas/member';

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
    .values({ tokenHash: hashToken(token), memberId, createdAt: now.toISOString() })
    .execute();
  return token;
}

export async function findMemberByToken(database: Database, token: string): Promise<Member | null> {
  const member = await database
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select(MEMBER_COLUMNS)
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return member ?? null;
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
