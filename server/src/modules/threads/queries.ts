import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { NewThread, Thread, ThreadInput, ThreadSummary } from '@atiya/core/schemas/thread';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { isListedPost, selectAuthorName } from './postExpressions';
import { enforcePostRateLimit } from './postRateLimit';

const EXCERPT_LENGTH = 200;

const THREAD_COLUMNS = [
  'id',
  'memberId',
  'title',
  'hidden',
  'replyCount',
  'createdAt',
  'editedAt',
  'lastActivityAt',
  selectAuthorName('threads'),
] as const;

export function listThreads(
  database: Database,
  cursor: Cursor | undefined,
): Promise<Page<ThreadSummary>> {
  const query = database
    .selectFrom('threads')
    .select(THREAD_COLUMNS)
    .select(sql<string>`left(body, ${EXCERPT_LENGTH})`.as('excerpt'))
    .where(isListedPost('threads'));
  return selectPage(query, {
    timeColumn: 'lastActivityAt',
    idColumn: 'id',
    direction: 'desc',
    cursor,
    getTime: (thread) => thread.lastActivityAt,
  });
}

export function getThread(database: Database, threadId: string): Promise<Thread> {
  return database
    .selectFrom('threads')
    .select([...THREAD_COLUMNS, 'body'])
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow();
}

export function updateThread(
  database: Database,
  threadId: string,
  input: ThreadInput,
): Promise<Thread> {
  return database
    .updateTable('threads')
    .set(input)
    .where('id', '=', threadId)
    .returning([...THREAD_COLUMNS, 'body'])
    .executeTakeFirstOrThrow();
}

/** A retry with the same `id` saves its text, which the author may have changed in between. */
export async function createThread(
  transaction: Database,
  memberId: string,
  { id = crypto.randomUUID(), ...input }: NewThread,
): Promise<Thread> {
  const thread = await transaction
    .insertInto('threads')
    .values({ id, memberId, ...input })
    .onConflict((conflict) => conflict.doNothing())
    .returning([...THREAD_COLUMNS, 'body'])
    .executeTakeFirst();
  if (thread === undefined) return updateThread(transaction, id, input);
  await enforcePostRateLimit(transaction, memberId);
  return thread;
}

export async function deleteThread(transaction: Database, threadId: string): Promise<void> {
  // A delete that leaves a tombstone reports no row, so ownership is tested first: `for update`
  // applies the update policy, which only the author passes.
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', '=', threadId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom('threads').where('id', '=', threadId).execute();
}
