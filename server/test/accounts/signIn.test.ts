import { expect, it } from 'vitest';

import { loadAccountFixtures } from '../../../dev/fixtures/accounts';
import { TEST_EMAILS, TEST_PASSWORD } from '../../../dev/fixtures/testLogins';
import { insertMemberWithPassword } from '../support/accounts';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { clock, database, sendRequest } = backend;

function postLogin({ email, password }) {
  return sendRequest('POST', '/auth/login', { body: { email, password } });
}

async function failLogins(email, attemptCount) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => postLogin({ email, password: 'wrong password' })),
  );
  return responses.map(({ statusCode }) => statusCode).sort();
}

it('returns a token that GET /me accepts', async () => {
  const { token, password, ...member } = await insertMemberWithPassword(database);

  const session = (await postLogin({ email: member.email, password })).json();

  expect(session.member).toEqual(member);
  expect((await sendRequest('GET', '/me', { member: session })).json()).toEqual(member);
});

it('reads " Member@Example.ORG " as member@example.org', async () => {
  const member = await insertMemberWithPassword(database, { email: 'member@example.org' });

  const response = await postLogin({ ...member, email: ' Member@Example.ORG ' });

  expect(response.json().member.id).toBe(member.id);
});

it('returns the same 401 for a wrong password and an unknown email', async () => {
  const { email } = await insertMemberWithPassword(database);

  const knownResponse = await postLogin({ email, password: 'wrong' });
  const unknownResponse = await postLogin({ email: 'unknown@example.org', password: 'wrong' });

  expect([knownResponse.statusCode, unknownResponse.statusCode]).toEqual([401, 401]);
  expect(knownResponse.json()).toEqual(unknownResponse.json());
});

it('issues a different token each time and stores neither', async () => {
  const member = await insertMemberWithPassword(database);

  const firstToken = (await postLogin(member)).json().token;
  const secondToken = (await postLogin(member)).json().token;

  const storedText = JSON.stringify(await database.selectFrom('sessions').selectAll().execute());
  expect(firstToken).not.toBe(secondToken);
  expect(storedText).not.toMatch(new RegExp(`${firstToken}|${secondToken}`));
});

it('revokes only the session that signs out', async () => {
  const member = await insertMemberWithPassword(database);
  const otherSession = (await postLogin(member)).json();

  await sendRequest('POST', '/auth/logout', { member });

  expect((await sendRequest('GET', '/me', { member })).statusCode).toBe(401);
  expect((await sendRequest('GET', '/me', { member: otherSession })).statusCode).toBe(200);
});

it.each(['member@example.org', 'unknown@example.org'])(
  'checks only 10 of 12 parallel wrong passwords for %s',
  async (email) => {
    await insertMemberWithPassword(database, { email: 'member@example.org' });

    expect(await failLogins(email, 12)).toEqual([...Array(10).fill(401), 429, 429]);
  },
);

it.each([
  ['2027-01-14T12:14:59Z', 429],
  ['2027-01-14T12:15:00Z', 200],
])('after 10 failures at 12:00, answers the right password at %s with %i', async (now, status) => {
  const member = await insertMemberWithPassword(database);
  clock.setNow('2027-01-14T12:00:00Z');
  await failLogins(member.email, 10);

  clock.setNow(now);

  expect((await postLogin(member)).statusCode).toBe(status);
});

it('forgets earlier failures after a successful sign-in', async () => {
  const member = await insertMemberWithPassword(database);
  await failLogins(member.email, 9);

  await postLogin(member);

  expect(await failLogins(member.email, 2)).toEqual([401, 401]);
});

it("does not apply one email's failures to another at the same IP address", async () => {
  const member = await insertMemberWithPassword(database);

  await failLogins('other@example.org', 11);

  expect((await postLogin(member)).statusCode).toBe(200);
});

it('serves 300 members at one IP address', async () => {
  const members = await Promise.all(Array.from({ length: 300 }, () => insertMember(database)));

  const responses = await Promise.all(
    members.map((member) => sendRequest('GET', '/me', { member })),
  );

  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});

it('stores a failure without its email', async () => {
  await failLogins('member@example.org', 1);

  const entries = await database.selectFrom('rateLimitEntries').selectAll().execute();
  expect(entries).toHaveLength(1);
  expect(JSON.stringify(entries)).not.toContain('example.org');
});

it('signs in each development login in the state that it names', async () => {
  await loadAccountFixtures(backend);

  const members = {};
  for (const [loginName, email] of Object.entries(TEST_EMAILS)) {
    members[loginName] = (await postLogin({ email, password: TEST_PASSWORD })).json().member;
  }

  expect(members).toMatchObject({
    admin: { role: 'admin', status: 'approved', emailVerified: true },
    member: { role: 'member', status: 'approved', emailVerified: true },
    unverified: { status: 'approved', emailVerified: false },
    suspended: { status: 'suspended', emailVerified: true },
  });
});
