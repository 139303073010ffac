import { sql } from 'kysely';

import type { Database } from './connection';

export type TransactionCallback<Result> = (transaction: Database) => Promise<Result>;

/** Runs `callback` in one transaction as `atiya_app`, for which row-level security applies. */
export function runRestrictedTransaction<Result>(
  database: Database,
  { memberId, now }: { memberId: string | null; now: Date },
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    try {
      // Literals instead of parameters allow several statements in one round trip.
      await sql`
        begin;
        set local role atiya_app;
        set local atiya.member_id = ${sql.lit(memberId ?? '')};
        set local atiya.request_time = ${sql.lit(now.toISOString())}
      `.execute(connection);
      const result = await callback(connection);
      await sql`commit`.execute(connection);
      return result;
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });
}
