import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from './connection';

export type TransactionCallback<Result> = (transaction: Database) => Promise<Result>;

type TransactionContext = { memberId: string | null; now: Date; isReadOnly?: boolean };

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** Every restricted transaction that can write holds this advisory lock in shared mode. */
const WRITE_LOCK_KEY = sql`hashtext('atiya.writes')`;

/** Waits for the restricted writes in progress, and blocks new ones until `transaction` ends. */
export async function excludeRestrictedWrites(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${WRITE_LOCK_KEY})`.execute(transaction);
}

async function attemptTransaction<Result>(
  connection: Database,
  { memberId, now, isReadOnly }: TransactionContext,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const beginStatements = isReadOnly
    ? sql`begin read only`
    : sql`begin; select pg_advisory_xact_lock_shared(${WRITE_LOCK_KEY})`;
  // Literals instead of parameters allow several statements in one round trip.
  await sql`
    ${beginStatements};
    set local role atiya_app;
    set local atiya.member_id = ${sql.lit(memberId ?? '')};
    set local atiya.request_time = ${sql.lit(now.toISOString())}
  `.execute(connection);
  const result = await callback(connection);
  await sql`commit`.execute(connection);
  return result;
}

/**
 * Runs `callback` in one transaction as `atiya_app`, for which row-level security applies. It runs
 * again if PostgreSQL rolls the transaction back to resolve a deadlock.
 */
export function runRestrictedTransaction<Result>(
  database: Database,
  context: TransactionContext,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptTransaction(connection, context, callback);
      } catch (error) {
        await sql`rollback`.execute(connection);
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  });
}
