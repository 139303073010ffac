import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { ReportedPost, ReportReview, ReportTarget } from '@atiya/core/schemas/report';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { HttpError } from '../../http/HttpError';

/** A repeated report succeeds and changes nothing, even if the first one hid the target. */
export async function createReport(
  transaction: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<void> {
  const report = { ...target, reporterId };
  const existingReport = await transaction
    .selectFrom('reports')
    .select('id')
    .where(({ and }) => and(report))
    .executeTakeFirst();
  if (existingReport !== undefined) return;

  const { memberId } = await transaction
    .selectFrom('reportTargets')
    .select('memberId')
    .where(({ and }) => and(target))
    .executeTakeFirstOrThrow();
  if (memberId === reporterId) {
    throw new HttpError(409, 'SELF_REPORT', `You cannot report your own ${target.targetType}`);
  }
  await transaction
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listReportedPosts(
  database: Database,
  cursor: Cursor | undefined,
): Promise<Page<ReportedPost>> {
  const query = database
    .selectFrom('reportedPosts as post')
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom('reportTargets')
          .selectAll()
          .whereRef('reportTargets.targetType', '=', 'post.targetType')
          .whereRef('reportTargets.targetId', '=', 'post.targetId')
          // The limit keeps this a primary key lookup per row instead of a scan of the view.
          .limit(1)
          .as('target'),
      (join) => join.onTrue(),
    )
    .innerJoin('memberNames as author', 'author.id', 'target.memberId')
    .select(['post.id', 'post.targetType', 'post.targetId', 'openReportCount', 'reportedAt'])
    .select(['target.threadId', 'title', 'body', 'hidden', 'author.name as authorName'])
    .select(sql<string | null>`'/photos/' || post.photo_id || '/image/full'`.as('imageUrl'))
    .where('openReportCount', '>', 0);
  return selectPage(query, {
    timeColumn: 'reportedAt',
    idColumn: 'post.id',
    direction: 'asc',
    cursor,
    getTime: (post) => post.reportedAt,
  });
}

export async function reviewReportedPost(
  transaction: Database,
  reportedPostId: string,
  { decision }: ReportReview,
): Promise<void> {
  await transaction
    .selectFrom('reportedPosts')
    .select(sql`review_reported_post(reported_posts, ${decision})`.as('result'))
    .where('id', '=', reportedPostId)
    .where('openReportCount', '>', 0)
    .executeTakeFirstOrThrow(
      () => new HttpError(404, 'NOT_FOUND', 'This is no longer waiting for review'),
    );
}
