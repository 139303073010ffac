import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { TransactionCallback } from '../../database/restrictedTransaction';

/** Runs `callback` in a transaction that excludes every other credential change for `email`. */
export function runWithEmailLock<Result>(
  database: Database,
  email: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
    return callback(transaction);
  });
}
