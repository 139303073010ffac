import { expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { insertReply, insertThread } from '../support/insertPosts';
import { insertRow } from '../support/insertRow';
import { insertChallenge, insertPhoto } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, listRows, sendRequest } = await setUpTestBackend();

const MEMBER_COUNT = 8;

/** Each member has a thread and a photo, has replied to every thread and joined both challenges. */
async function insertCommunity() {
  const challenges = await Promise.all(
    ['2020-01', '2020-02'].map((month) =>
      insertChallenge(database, { month, deadline: '2199-01-01' }),
    ),
  );
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, async () => {
      const member = await insertMember(database);
      const thread = await insertThread(database, member);
      return { ...member, thread, photo: await insertPhoto(database, member) };
    }),
  );
  for (const [index, member] of members.entries()) {
    // Opposite row orders make the cascades request their locks in opposite orders.
    const isReversed = index % 2 === 1;
    for (const { thread } of isReversed ? members.toReversed() : members) {
      await insertReply(database, member, thread);
    }
    for (const { id } of isReversed ? challenges.toReversed() : challenges) {
      await insertRow(database, 'challengeEntries', { challengeId: id, memberId: member.id });
    }
  }
  return { members, challenges };
}

it('deletes the accounts of members who replied to each other in parallel', async () => {
  const { members } = await insertCommunity();

  const responses = await Promise.all(
    members.map((member) => sendRequest('DELETE', '/me', { member })),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(MEMBER_COUNT).fill(204));
  expect(await listRows('threads')).toEqual([]);
});

it('deletes accounts beside replies, reports and challenge entries without a 5xx', async () => {
  const { members, challenges } = await insertCommunity();

  const responses = await Promise.all(
    members.flatMap((member, index) => {
      const { thread } = members[(index + 1) % MEMBER_COUNT];
      const requests = [
        ['POST', `/threads/${thread.id}/replies`, { body: 'Reply' }],
        ['POST', '/reports', { targetType: 'thread', targetId: thread.id }],
        ['PUT', `/challenges/${challenges[index % 2].id}/entry`, { photoId: member.photo.id }],
        ...(index < 5 ? [['DELETE', '/me']] : []),
      ];
      return requests.map(([method, url, body]) => sendRequest(method, url, { member, body }));
    }),
  );

  expect(responses.map(({ statusCode }) => statusCode).filter((code) => code >= 500)).toEqual([]);
  expect(await listRows('challenges')).toMatchObject([
    { participantCount: 3 },
    { participantCount: 3 },
  ]);
});
