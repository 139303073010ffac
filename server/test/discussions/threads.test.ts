import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { insertReply, insertThread } from '../support/insertPosts';
import { setUpDiscussions } from './setUpDiscussions';

const { database, clock, members, sendAs, listItems, listPages, deleteMember } =
  await setUpDiscussions();

function postThread(member, overrides = {}) {
  const body = { id: randomUUID(), title: 'Saturn', body: 'Rings tonight', ...overrides };
  return sendAs(member, 'POST', '/threads', body);
}

function postThreads(member, threadCount) {
  return Promise.all(Array.from({ length: threadCount }, () => postThread(member)));
}

describe('posting', () => {
  it("lists a new thread as typed, with its author's name and no email", async () => {
    await postThread(members.author, { title: '<b>ꯊꯥ</b>' });

    const threads = await listItems(members.reader, '/threads');

    expect(threads).toMatchObject([
      { title: '<b>ꯊꯥ</b>', excerpt: 'Rings tonight', authorName: 'Test Author', replyCount: 0 },
    ]);
    expect(JSON.stringify(threads)).not.toContain(members.author.email);
  });

  it('creates one unedited thread when a request is repeated in parallel', async () => {
    const id = randomUUID();

    const responses = await Promise.all([
      postThread(members.author, { id }),
      postThread(members.author, { id }),
    ]);

    expect(responses.map((response) => response.statusCode)).toEqual([201, 201]);
    expect(await listItems(members.reader, '/threads')).toMatchObject([{ id, editedAt: null }]);
  });

  it('saves text that was changed before a retry', async () => {
    const { id } = (await postThread(members.author)).json();

    await postThread(members.author, { id, title: 'Saturn and Titan' });

    expect(await listItems(members.reader, '/threads')).toMatchObject([
      { title: 'Saturn and Titan' },
    ]);
  });

  it("returns 404 for the id of another member's thread", async () => {
    const { id } = await insertThread(database, members.author);

    const response = await postThread(members.reader, { id });

    expect(response.statusCode).toBe(404);
  });

  it.each([
    ['title', 'Enter a title', '  '],
    ['title', 'Use at most 150 characters', 'a'.repeat(151)],
    ['body', 'Use at most 10000 characters', 'a'.repeat(10_001)],
    ['body', 'Remove the unreadable character', 'a\0'],
  ])('refuses an invalid %s with "%s"', async (field, expectedMessage, value) => {
    const response = await postThread(members.author, { [field]: value });

    expect(response.json().fieldErrors).toEqual({ [field]: expectedMessage });
  });

  it('records the time of an edit', async () => {
    const thread = await insertThread(database, members.author);
    clock.setNow('2027-01-14T15:30:00Z');

    const response = await sendAs(members.author, 'PUT', `/threads/${thread.id}`, {
      title: 'Mars',
      body: 'Polar cap',
    });

    expect(response.json()).toMatchObject({
      title: 'Mars',
      body: 'Polar cap',
      editedAt: '2027-01-14T15:30:00.000Z',
    });
  });
});

describe('rate limit', () => {
  it('accepts 10 of 12 parallel posts and names the limit', async () => {
    const responses = await postThreads(members.author, 12);

    const refusals = responses.filter((response) => response.statusCode === 429);
    expect(refusals).toHaveLength(2);
    expect(refusals[0].json().message).toContain('at most 10 times a minute');
    expect(await listItems(members.reader, '/threads')).toHaveLength(10);
  });

  it('counts deleted posts, and applies to replies', async () => {
    const [first, second] = await postThreads(members.author, 10);
    await sendAs(members.author, 'DELETE', `/threads/${first.json().id}`);

    const response = await sendAs(members.author, 'POST', `/threads/${second.json().id}/replies`, {
      body: 'More',
    });

    expect(response.statusCode).toBe(429);
  });

  it('accepts a post after a minute', async () => {
    clock.setNow('2027-01-14T15:30:00Z');
    await postThreads(members.author, 10);

    clock.setNow('2027-01-14T15:31:00Z');

    expect((await postThread(members.author)).statusCode).toBe(201);
  });
});

describe('listing', () => {
  it('pages through threads with the same timestamp, each once', async () => {
    for (let index = 0; index < 35; index += 1) {
      await insertThread(database, members.author, { lastActivityAt: '2027-01-01T00:00:00Z' });
    }

    const pages = await listPages(members.reader, '/threads');

    expect(pages.map((page) => page.length)).toEqual([30, 5]);
    expect(new Set(pages.flat().map((thread) => thread.id)).size).toBe(35);
  });

  it('lists the thread with the latest reply first', async () => {
    const older = await insertThread(database, members.author, {
      lastActivityAt: '2027-01-01T00:00:00Z',
    });
    const newer = await insertThread(database, members.author, {
      lastActivityAt: '2027-01-02T00:00:00Z',
    });

    await insertReply(database, members.reader, older, { createdAt: '2027-01-03T00:00:00Z' });

    expect(await listItems(members.reader, '/threads')).toMatchObject([
      { id: older.id },
      { id: newer.id },
    ]);
  });
});

describe.each([
  ['a thread', (thread) => sendAs(members.author, 'DELETE', `/threads/${thread.id}`)],
  ["its author's account", () => deleteMember(members.author)],
])('deleting %s', (_, deleteThread) => {
  it("removes a thread that holds only its author's replies", async () => {
    const thread = await insertThread(database, members.author);
    await insertReply(database, members.author, thread);

    await deleteThread(thread);

    expect(await listItems(members.reader, '/threads')).toEqual([]);
  });

  it("leaves an empty thread with no author around another member's reply", async () => {
    const thread = await insertThread(database, members.author);
    const reply = await insertReply(database, members.reader, thread);

    await deleteThread(thread);

    expect(await listItems(members.reader, '/threads')).toMatchObject([
      { memberId: null, authorName: null, title: '', excerpt: '', replyCount: 1 },
    ]);
    expect(await listItems(members.reader, `/threads/${thread.id}/replies`)).toMatchObject([
      { id: reply.id },
    ]);
  });

  it('removes the empty thread with its last reply', async () => {
    const thread = await insertThread(database, members.author);
    const reply = await insertReply(database, members.reader, thread);
    await deleteThread(thread);

    await sendAs(members.reader, 'DELETE', `/replies/${reply.id}`);

    expect(await listItems(members.reader, '/threads')).toEqual([]);
  });
});

it("leaves no trace of a deleted member's id", async () => {
  const { author, reader } = members;
  const thread = (await postThread(author)).json();
  await insertReply(database, author, thread);
  const reply = await insertReply(database, reader, thread);
  await sendAs(author, 'POST', '/reports', { targetType: 'reply', targetId: reply.id });
  await sendAs(author, 'PUT', `/blocks/${reader.id}`);
  await sendAs(reader, 'PUT', `/blocks/${author.id}`);

  await deleteMember(author);

  const tableNames = [
    'threads',
    'replies',
    'blocks',
    'postRateWindows',
    'reports',
    'reportedPosts',
  ];
  const rows = await Promise.all(
    tableNames.map((name) => database.selectFrom(name).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toContain(author.id);
  expect(await listItems(reader, '/threads')).toMatchObject([{ replyCount: 1 }]);
});
