import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import { setUpAccountBackend } from './setUpAccountBackend';

const { database, isSignedIn, listRows, runAsMember, sendRequest } = await setUpAccountBackend();

let admin;
beforeEach(async () => {
  admin = await insertAdmin(database, { email: 'admin@example.org' });
});

function patchMember({ id }, body, member = admin) {
  return sendRequest('PATCH', `/admin/members/${id}`, { member, body });
}

function getMembers(query, member = admin) {
  return sendRequest('GET', `/admin/members?${new URLSearchParams(query)}`, { member });
}

it.each([
  ['ꯇꯣꯝ', 1],
  ['STARGAZER@', 1],
  ['142', 1],
  ['%', 0],
  ['', 2],
])('finds for the search "%s" %i members', async (search, expectedCount) => {
  const fields = { name: 'ꯇꯣꯝꯕꯥ', email: 'stargazer@example.org', membershipNo: '0142' };
  await insertMember(database, fields);

  expect((await getMembers({ search })).json().items).toHaveLength(expectedCount);
});

it('returns 400 for a search with a NUL character', async () => {
  expect((await getMembers({ search: '\0' })).statusCode).toBe(400);
});

it('lists every member once across pages', async () => {
  await Promise.all(Array.from({ length: 34 }, () => insertMember(database)));

  const firstPage = (await getMembers({})).json();
  const secondPage = (await getMembers({ cursor: firstPage.nextCursor })).json();

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual((await listRows('members')).map(({ id }) => id).sort());
});

it.each([
  [{}, { role: 'admin' }, 200],
  [{ role: 'admin' }, { role: 'member' }, 403],
  [{ role: 'admin' }, { status: 'suspended' }, 403],
  [{ role: 'admin', status: 'suspended' }, { status: 'approved' }, 200],
])('changes a member with %j by %j, with effect at once', async (fields, change, status) => {
  const member = await insertMember(database, fields);

  await patchMember(member, change);

  expect((await getMembers({}, member)).statusCode).toBe(status);
});

it.each([{ emailVerified: false }, { status: 'suspended' }])(
  'refuses to make a member with %j an admin',
  async (fields) => {
    const member = await insertMember(database, fields);

    const response = await patchMember(member, { role: 'admin' });

    expect(response.statusCode).toBe(409);
    expect((await sendRequest('GET', '/me', { member })).json().role).toBe('member');
  },
);

it('returns 400 for an empty change', async () => {
  expect((await patchMember(admin, {})).statusCode).toBe(400);
});

it("deletes an account at its owner's request", async () => {
  const member = await insertMember(database);

  await sendRequest('DELETE', `/admin/members/${member.id}`, { member: admin });

  expect(await isSignedIn(member)).toBe(false);
});

describe.each([
  ['demotion', (member) => patchMember(member, { role: 'member' }, member)],
  ['suspension', (member) => patchMember(member, { status: 'suspended' }, member)],
  ['deletion', (member) => sendRequest('DELETE', '/me', { member })],
])('%s of an admin', (_name, removeAdmin) => {
  it('is refused when no other admin can act', async () => {
    await insertAdmin(database, { status: 'suspended' });
    await insertAdmin(database, { emailVerified: false });

    const response = await removeAdmin(admin);

    expect([response.statusCode, response.json().code]).toEqual([409, 'LAST_ADMIN']);
    expect((await getMembers({})).statusCode).toBe(200);
  });

  it('is refused for exactly one of five admins who leave at once', async () => {
    const otherAdmins = await Promise.all(Array.from({ length: 4 }, () => insertAdmin(database)));

    const responses = await Promise.all([admin, ...otherAdmins].map(removeAdmin));

    const statuses = responses.map(({ statusCode }) => statusCode);
    expect(statuses.filter((status) => status >= 400)).toEqual([409]);
  });
});

it('makes a demotion wait for an uncommitted one, and then refuses it', async () => {
  const otherAdmin = await insertAdmin(database);
  const waitingQuery = database
    .selectFrom('pgStatActivity')
    .select('pid')
    .where('waitEvent', '=', 'advisory')
    .where('datname', '=', database.fn('current_database'));
  let pendingResponse;

  await runAsMember(admin, async (transaction) => {
    await transaction
      .updateTable('members')
      .set({ role: 'member' })
      .where('id', '=', admin.id)
      .execute();
    pendingResponse = patchMember(otherAdmin, { role: 'member' }, otherAdmin);
    await expect.poll(() => waitingQuery.execute(), { timeout: 20_000 }).toHaveLength(1);
  });

  expect((await pendingResponse).statusCode).toBe(409);
});
