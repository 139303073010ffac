import { MAX_POSTS_PER_MINUTE } from '@atiya/core/rules/postLimits';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';

/** Counts one new post. Past the limit it throws, which rolls back the post's transaction. */
export async function enforcePostRateLimit(transaction: Database, memberId: string): Promise<void> {
  const isExpired = sql`excluded.started_at >= post_rate_windows.started_at + interval '1 minute'`;
  const { postCount } = await transaction
    .insertInto('postRateWindows')
    .values({ memberId })
    .onConflict((conflict) =>
      conflict.column('memberId').doUpdateSet({
        startedAt: sql`case when ${isExpired} then excluded.started_at else post_rate_windows.started_at end`,
        postCount: sql`case when ${isExpired} then 1 else post_rate_windows.post_count + 1 end`,
      }),
    )
    .returning('postCount')
    .executeTakeFirstOrThrow();

  if (postCount > MAX_POSTS_PER_MINUTE) {
    const message = `You can post at most ${MAX_POSTS_PER_MINUTE} times a minute. Try again shortly.`;
    throw new HttpError(429, 'POST_RATE_LIMIT', message);
  }
}
