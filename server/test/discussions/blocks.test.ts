import { expect, it } from 'vitest';

import { insertReply, insertThread } from '../support/insertPosts';
import { setUpDiscussions } from './setUpDiscussions';

const { database, members, sendAs, listItems } = await setUpDiscussions();

function blockAuthor() {
  return sendAs(members.reader, 'PUT', `/blocks/${members.author.id}`);
}

it("omits a blocked member's threads for the blocking member only", async () => {
  await insertThread(database, members.author);

  await blockAuthor();

  expect(await listItems(members.reader, '/threads')).toEqual([]);
  expect(await listItems(members.admin, '/threads')).toHaveLength(1);
});

it("omits a blocked member's replies", async () => {
  const thread = await insertThread(database, members.reader);
  await insertReply(database, members.author, thread);

  await blockAuthor();

  expect(await listItems(members.reader, `/threads/${thread.id}/replies`)).toEqual([]);
});

it('lists a member who was blocked twice once, and only to the blocking member', async () => {
  await blockAuthor();
  await blockAuthor();

  expect(await listItems(members.reader, '/blocks')).toEqual([
    { id: members.author.id, name: 'Test Author', blockedAt: expect.any(String) },
  ]);
  expect(await listItems(members.author, '/blocks')).toEqual([]);
  expect(await listItems(members.admin, '/blocks')).toEqual([]);
});

it('lists the threads of an unblocked member again', async () => {
  await insertThread(database, members.author);
  await blockAuthor();

  await sendAs(members.reader, 'DELETE', `/blocks/${members.author.id}`);

  expect(await listItems(members.reader, '/threads')).toHaveLength(1);
});

it('keeps a block that the blocked member tries to delete', async () => {
  await blockAuthor();

  await sendAs(members.author, 'DELETE', `/blocks/${members.author.id}`);

  expect(await listItems(members.reader, '/blocks')).toHaveLength(1);
});

it('returns 409 when members block themselves', async () => {
  const response = await sendAs(members.reader, 'PUT', `/blocks/${members.reader.id}`);

  expect(response.statusCode).toBe(409);
});
