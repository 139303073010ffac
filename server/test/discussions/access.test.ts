import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { insertReply, insertThread } from '../support/insertPosts';
import { setUpDiscussions } from './setUpDiscussions';

const { database, members, sendAs, listRowsAs, runAsMember } = await setUpDiscussions();

const INSUFFICIENT_PRIVILEGE = { code: '42501' };
const posts = {};

beforeEach(async () => {
  posts.threads = await insertThread(database, members.author);
  posts.replies = await insertReply(database, members.author, posts.threads);
});

it('returns 401 to a guest', async () => {
  expect((await sendAs(null, 'GET', '/threads')).statusCode).toBe(401);
});

describe.each([{ emailVerified: false }, { status: 'suspended' }])(
  'a member with %o',
  (overrides) => {
    it('gets 403', async () => {
      const member = await insertMember(database, overrides);

      expect((await sendAs(member, 'GET', '/threads')).statusCode).toBe(403);
    });

    it.each(['threads', 'replies', 'reportTargets'])(
      'reads no %s as the restricted role',
      async (table) => {
        const member = await insertMember(database, overrides);

        expect(await listRowsAs(member, table)).toEqual([]);
      },
    );

    it('cannot insert a thread as the restricted role', async () => {
      const member = await insertMember(database, overrides);

      const insertion = runAsMember(member, (transaction) => insertThread(transaction, member));

      await expect(insertion).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    });
  },
);

describe.each(['threads', 'replies'])('%s', (table) => {
  it.each(['PUT', 'DELETE'])('returns 404 for %s by another member', async (method) => {
    const response = await sendAs(members.reader, method, `/${table}/${posts[table].id}`, {
      title: 'New',
      body: 'New',
    });

    expect(response.statusCode).toBe(404);
  });

  it('denies the author an update of hidden', async () => {
    const update = runAsMember(members.author, (transaction) =>
      transaction.updateTable(table).set({ hidden: false }).execute(),
    );

    await expect(update).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it('has no rows for other members while the thread is hidden', async () => {
    await database.updateTable('threads').set({ hidden: true }).execute();

    expect(await listRowsAs(members.reader, table)).toEqual([]);
  });
});

it("denies an insert under another member's id", async () => {
  const insertion = runAsMember(members.reader, (transaction) =>
    insertReply(transaction, members.author, posts.threads),
  );

  await expect(insertion).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});

describe('a reported author', () => {
  beforeEach(async () => {
    await sendAs(members.reader, 'POST', '/reports', {
      targetType: 'thread',
      targetId: posts.threads.id,
    });
  });

  it.each(['reports', 'reportedPosts'])('reads no %s', async (table) => {
    expect(await listRowsAs(members.author, table)).toEqual([]);
  });

  it('cannot call review_reported_post', async () => {
    const review = runAsMember(members.author, (transaction) =>
      sql`select review_reported_post(null, 'restore')`.execute(transaction),
    );

    await expect(review).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });
});
