import { subHours } from 'date-fns/subHours';

import type { Database } from '../../database/connection';
import { hashToken } from './sessions';
import type { RateLimitKind } from './tables';

/** The longest window of any limit. */
const RETENTION_HOURS = 24;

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

/** Also deletes the expired entries of every address. */
export async function addRateLimitEntry(
  transaction: Database,
  email: string,
  kind: RateLimitKind,
  now: Date,
): Promise<void> {
  const expiredIds = transaction
    .selectFrom('rateLimitEntries')
    .select('id')
    .where('createdAt', '<=', subHours(now, RETENTION_HOURS).toISOString())
    .forUpdate()
    .skipLocked();
  await transaction.deleteFrom('rateLimitEntries').where('id', 'in', expiredIds).execute();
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
