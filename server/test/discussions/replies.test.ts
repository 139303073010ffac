import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { insertReply, insertThread } from '../support/insertPosts';
import { setUpDiscussions } from './setUpDiscussions';

const { database, members, sendAs, listItems, listPages } = await setUpDiscussions();

let thread;
let repliesUrl;

beforeEach(async () => {
  thread = await insertThread(database, members.author);
  repliesUrl = `/threads/${thread.id}/replies`;
});

async function getReplyCount() {
  return (await sendAs(members.author, 'GET', `/threads/${thread.id}`)).json().replyCount;
}

it('counts parallel replies', async () => {
  await Promise.all(
    Array.from({ length: 8 }, () => sendAs(members.reader, 'POST', repliesUrl, { body: 'Yes' })),
  );

  expect(await getReplyCount()).toBe(8);
});

it('creates one reply when a request is repeated', async () => {
  const body = { id: randomUUID(), body: 'Yes' };
  await sendAs(members.reader, 'POST', repliesUrl, body);

  const response = await sendAs(members.reader, 'POST', repliesUrl, body);

  expect([response.statusCode, await getReplyCount()]).toEqual([201, 1]);
});

it('pages through replies, oldest first', async () => {
  const expectedBodies = Array.from({ length: 32 }, (_, index) => `Reply ${index}`);
  await Promise.all(
    expectedBodies.map((body, index) =>
      insertReply(database, members.reader, thread, { body, createdAt: new Date(index * 1000) }),
    ),
  );

  const pages = await listPages(members.author, repliesUrl);

  expect(pages).toHaveLength(2);
  expect(pages.flat().map((reply) => reply.body)).toEqual(expectedBodies);
});

it('marks an edited reply', async () => {
  const reply = await insertReply(database, members.reader, thread);

  await sendAs(members.reader, 'PUT', `/replies/${reply.id}`, { body: 'Corrected' });

  expect(await listItems(members.author, repliesUrl)).toMatchObject([
    { body: 'Corrected', editedAt: expect.any(String) },
  ]);
});

it('stops counting a deleted reply', async () => {
  const reply = await insertReply(database, members.reader, thread);

  await sendAs(members.reader, 'DELETE', `/replies/${reply.id}`);

  expect(await getReplyCount()).toBe(0);
});

it.each([
  ['an unknown', randomUUID()],
  ['a malformed', 'not-an-id'],
])('returns 404 for a reply to %s thread id', async (_, threadId) => {
  const response = await sendAs(members.reader, 'POST', `/threads/${threadId}/replies`, {
    body: 'Yes',
  });

  expect(response.statusCode).toBe(404);
});

it("returns 409 for a reply to the member's own hidden thread", async () => {
  await database.updateTable('threads').set({ hidden: true }).execute();

  const response = await sendAs(members.author, 'POST', repliesUrl, { body: 'Yes' });

  expect(response.statusCode).toBe(409);
});
