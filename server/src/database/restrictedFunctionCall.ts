import { type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';

/**
 * Evaluates one SQL function with the role and settings of a restricted transaction, in one round
 * trip instead of three. No lock that the function takes is held while Node does other work.
 */
export async function callRestrictedFunction<Result>(
  database: Database,
  { memberId, now }: { memberId: string; now: Date },
  functionCall: RawBuilder<Result>,
): Promise<Result> {
  // PostgreSQL evaluates a subquery of volatile functions in full before the outer select list.
  const settings = sql`(
    select
      set_config('role', 'atiya_app', true),
      set_config('atiya.member_id', ${memberId}, true),
      set_config('atiya.request_time', ${now.toISOString()}, true)
  )`;
  const row = await database
    .selectFrom(settings.as('settings'))
    .select(functionCall.as('result'))
    .$castTo<{ result: Result }>()
    .executeTakeFirstOrThrow();
  return row.result;
}
