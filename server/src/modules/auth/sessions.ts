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
