import type { Database } from '../../database/connection';
import { hashToken } from './sessions';
import type { RateLimitKind } from './tables';

/** Returns the entries made after `since`, newest first. */
export function listRateLimitEntries(
  transaction: Database,
  email: string,
  kinds: RateLimitKind[],
  since: Date,
): Promise<{ kind: RateLimitKind; createdAt: string }[]> {
  return transaction
    .selectFrom('rateLimitEntries')
    .select(['kind', 'createdAt'])
    .where('emailHash', '=', hashToken(email))
    .where('kind', 'in', kinds)
    .where('createdAt', '>', since.toISOString())
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function addRateLimitEntry(
  transaction: Database,
  email: string,
  kind: RateLimitKind,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('rateLimitEntries')
    .values({ emailHash: hashToken(email), kind, createdAt: now.toISOString() })
    .execute();
}

export async function deleteRateLimitEntries(
  transaction: Database,
  email: string,
  kinds: RateLimitKind[],
): Promise<void> {
  await transaction
    .deleteFrom('rateLimitEntries')
    .where('emailHash', '=', hashToken(email))
    .where('kind', 'in', kinds)
    .execute();
}
