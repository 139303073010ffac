import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { insertReply, insertThread } from '../support/insertPosts';
import { insertPhoto, uploadPhoto } from '../support/observations';
import { setUpDiscussions } from './setUpDiscussions';

const backend = await setUpDiscussions();
const { database, members, sendAs, listItems, runAsMember, deleteMember } = backend;

const QUEUE_URL = '/admin/reported-posts';

const TARGET_TYPES = [
  {
    targetType: 'thread',
    table: 'threads',
    insertTarget: () => insertThread(database, members.author),
  },
  {
    targetType: 'reply',
    table: 'replies',
    insertTarget: async () =>
      insertReply(database, members.author, await insertThread(database, members.reader)),
  },
  {
    targetType: 'photo',
    table: 'photos',
    insertTarget: () => insertPhoto(database, members.author),
  },
];

/** Reports `target` as `reporterCount` new members in parallel, and returns those members. */
async function reportInParallel(target, reporterCount) {
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => insertMember(database)),
  );
  await Promise.all(reporters.map((reporter) => sendAs(reporter, 'POST', '/reports', target)));
  return reporters;
}

async function reviewFirstPost(decision) {
  const [{ id }] = await listItems(members.admin, QUEUE_URL);
  await sendAs(members.admin, 'POST', `${QUEUE_URL}/${id}/review`, { decision });
  return id;
}

describe.each(TARGET_TYPES)('a reported $targetType', ({ targetType, table, insertTarget }) => {
  let target;

  beforeEach(async () => {
    target = { targetType, targetId: (await insertTarget()).id };
  });

  async function isVisibleTo(member) {
    const rows = await runAsMember(member, (transaction) =>
      transaction.selectFrom(table).select('id').execute(),
    );
    return rows.length > 0;
  }

  it('has one report and stays visible when one member reports it three times', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendAs(members.reader, 'POST', '/reports', target)),
    );

    expect(responses.map((response) => response.statusCode)).toEqual([204, 204, 204]);
    expect(await listItems(members.admin, QUEUE_URL)).toMatchObject([
      { ...target, authorName: 'Test Author', openReportCount: 1 },
    ]);
    expect(await isVisibleTo(members.reader)).toBe(true);
  });

  it.each([
    [true, 2],
    [false, 3],
  ])('has visibility %s after %i parallel reports', async (expectedVisibility, reporterCount) => {
    await reportInParallel(target, reporterCount);

    expect(await isVisibleTo(members.reader)).toBe(expectedVisibility);
  });

  it('accepts a retry of the report that hid it', async () => {
    const [reporter] = await reportInParallel(target, 3);

    expect((await sendAs(reporter, 'POST', '/reports', target)).statusCode).toBe(204);
  });

  it('stays hidden when its author edits it', async () => {
    await reportInParallel(target, 3);

    await runAsMember(members.author, (transaction) =>
      transaction
        .updateTable(table)
        .set(targetType === 'reply' ? 'body' : 'title', 'Edited')
        .execute(),
    );

    expect(await listItems(members.admin, QUEUE_URL)).toMatchObject([{ hidden: true }]);
  });

  it('is not hidden again by the old reports once restored', async () => {
    const reporters = await reportInParallel(target, 3);
    await reviewFirstPost('restore');

    for (const reporter of reporters) await sendAs(reporter, 'POST', '/reports', target);
    await reportInParallel(target, 2);

    expect(await isVisibleTo(members.reader)).toBe(true);
  });

  it('is hidden again by three new reports once restored', async () => {
    await reportInParallel(target, 3);
    await reviewFirstPost('restore');

    await reportInParallel(target, 3);

    expect(await isVisibleTo(members.reader)).toBe(false);
  });

  it('is deleted with its reports when an admin removes it', async () => {
    await reportInParallel(target, 3);

    await reviewFirstPost('remove');

    expect(await isVisibleTo(members.author)).toBe(false);
    expect(await database.selectFrom('reports').selectAll().execute()).toEqual([]);
  });

  it('stays in the queue when its reporters delete their accounts', async () => {
    const reporters = await reportInParallel(target, 3);

    await Promise.all(reporters.map(deleteMember));

    expect(await listItems(members.admin, QUEUE_URL)).toMatchObject([target]);
  });

  it('returns 409 to its own author', async () => {
    expect((await sendAs(members.author, 'POST', '/reports', target)).statusCode).toBe(409);
  });

  it('returns 404 for an unknown id', async () => {
    const response = await sendAs(members.reader, 'POST', '/reports', {
      targetType,
      targetId: randomUUID(),
    });

    expect(response.statusCode).toBe(404);
  });
});

describe('a thread with a reply', () => {
  let thread;
  let reply;

  beforeEach(async () => {
    thread = await insertThread(database, members.author);
    reply = await insertReply(database, members.reader, thread);
  });

  it('is listed only to its author while hidden', async () => {
    await reportInParallel({ targetType: 'thread', targetId: thread.id }, 3);

    expect(await listItems(members.author, '/threads')).toMatchObject([{ hidden: true }]);
    expect(await listItems(members.reader, '/threads')).toEqual([]);
    expect(await listItems(members.admin, '/threads')).toEqual([]);
  });

  it('keeps the reply and leaves the queue when an admin removes it', async () => {
    await reportInParallel({ targetType: 'thread', targetId: thread.id }, 3);

    await reviewFirstPost('remove');

    expect(await listItems(members.reader, '/threads')).toMatchObject([
      { title: '', replyCount: 1 },
    ]);
    expect(await listItems(members.admin, QUEUE_URL)).toEqual([]);
  });

  it('neither lists nor counts a hidden reply', async () => {
    await reportInParallel({ targetType: 'reply', targetId: reply.id }, 3);

    expect(await listItems(members.author, `/threads/${thread.id}/replies`)).toEqual([]);
    expect(await listItems(members.author, '/threads')).toMatchObject([{ replyCount: 0 }]);
  });

  it('returns 404 for a second review of the same reports', async () => {
    await reportInParallel({ targetType: 'thread', targetId: thread.id }, 3);
    const id = await reviewFirstPost('restore');

    const response = await sendAs(members.admin, 'POST', `${QUEUE_URL}/${id}/review`, {
      decision: 'remove',
    });

    expect(response.statusCode).toBe(404);
  });
});

it("serves a hidden photo's image to admins and not in the gallery", async () => {
  const { id } = (await uploadPhoto(backend, members.author)).json();
  await database.updateTable('photos').set({ status: 'approved' }).execute();

  await reportInParallel({ targetType: 'photo', targetId: id }, 3);

  const [{ imageUrl }] = await listItems(members.admin, QUEUE_URL);
  expect((await sendAs(members.admin, 'GET', imageUrl)).statusCode).toBe(200);
  expect((await sendAs(null, 'GET', imageUrl)).statusCode).toBe(404);
  expect(await listItems(null, '/photos?status=approved')).toEqual([]);
});
