import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { Post } from '@atiya/core/schemas/post';
import type { NewReply } from '@atiya/core/schemas/reply';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { HttpError } from '../../http/HttpError';
import { isListedPost, selectAuthorName } from '../threads/postExpressions';
import { enforcePostRateLimit } from '../threads/postRateLimit';
import { getThread } from '../threads/queries';

const REPLY_COLUMNS = [
  'id',
  'memberId',
  'body',
  'hidden',
  'createdAt',
  'editedAt',
  selectAuthorName('replies'),
] as const;

export async function listReplies(
  database: Database,
  threadId: string,
  cursor: Cursor | undefined,
): Promise<Page<Post>> {
  const thread = await getThread(database, threadId);
  const query = database
    .selectFrom('replies')
    .select(REPLY_COLUMNS)
    .where('threadId', '=', thread.id)
    .where(isListedPost('replies'));
  return selectPage(query, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: 'asc',
    cursor,
    getTime: (reply) => reply.createdAt,
  });
}

export function updateReply(database: Database, replyId: string, body: string): Promise<Post> {
  return database
    .updateTable('replies')
    .set({ body })
    .where('id', '=', replyId)
    .returning(REPLY_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** A retry with the same `id` saves its text, which the author may have changed in between. */
export async function createReply(
  transaction: Database,
  { id = crypto.randomUUID(), ...fields }: NewReply & { threadId: string; memberId: string },
): Promise<Post> {
  const thread = await getThread(transaction, fields.threadId);
  if (thread.hidden) {
    throw new HttpError(409, 'THREAD_HIDDEN', 'This thread is closed until an admin reviews it');
  }
  const reply = await transaction
    .insertInto('replies')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.doNothing())
    .returning(REPLY_COLUMNS)
    .executeTakeFirst();
  if (reply === undefined) return updateReply(transaction, id, fields.body);
  await enforcePostRateLimit(transaction, fields.memberId);
  return reply;
}

export async function deleteReply(database: Database, replyId: string): Promise<void> {
  await database
    .deleteFrom('replies')
    .where('id', '=', replyId)
    .returning('id')
    .executeTakeFirstOrThrow();
}
