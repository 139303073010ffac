import { sql } from 'kysely';

import { HttpError } from '../http/HttpError';
import type { Database } from './connection';

const DAILY_LIMITS = {
  photos: { maxRowCount: 30, itemName: 'photos' },
  journalEntries: { maxRowCount: 300, itemName: 'journal entries' },
} as const;

/** Call after the insert, in its transaction, so that repeating a stored request is not refused. */
export async function assertWithinDailyLimit(
  transaction: Database,
  table: keyof typeof DAILY_LIMITS,
  memberId: string,
): Promise<void> {
  const { maxRowCount, itemName } = DAILY_LIMITS[table];
  // The lock makes parallel requests count each other's rows.
  await sql`select pg_advisory_xact_lock(hashtext(${table}), hashtext(${memberId}))`.execute(
    transaction,
  );
  const { rowCount } = await transaction
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('memberId', '=', memberId)
    .where('createdAt', '>', sql<string>`(select get_request_time() - interval '24 hours')`)
    .executeTakeFirstOrThrow();
  if (rowCount > maxRowCount) {
    throw new HttpError(429, 'DAILY_LIMIT', `You can add at most ${maxRowCount} ${itemName} a day`);
  }
}
