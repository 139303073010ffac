import { describe, expect, it } from 'vitest';

import { insertApplication } from '../support/accounts';
import { insertAdmin, insertMember } from '../support/insertMember';
import { setUpAccountBackend } from './setUpAccountBackend';

const { database, listRows, listRowsAs, runAsMember } = await setUpAccountBackend();

it.each(['passwords', 'emailCodes', 'sessions', 'rateLimitEntries'])(
  'denies even an admin the table %s',
  async (table) => {
    await expect(listRowsAs(await insertAdmin(database), table)).rejects.toThrow(
      'permission denied',
    );
  },
);

it('denies even an admin a change of email or its verification', async () => {
  const result = runAsMember(await insertAdmin(database), (transaction) =>
    transaction.updateTable('members').set({ emailVerified: true }).execute(),
  );

  await expect(result).rejects.toThrow('permission denied');
});

describe.each([
  ['a guest', null],
  ['a member', {}],
  ['a suspended admin', { role: 'admin', status: 'suspended' }],
  ['an unverified admin', { role: 'admin', emailVerified: false }],
])('%s', (_name, fields) => {
  function insertCaller() {
    return fields && insertMember(database, fields);
  }

  it("reads no application and no other member's row", async () => {
    const caller = await insertCaller();
    await insertMember(database);
    await insertApplication(database, caller && { email: caller.email });

    expect(await listRowsAs(caller, 'applications')).toEqual([]);
    expect(await listRowsAs(caller, 'members')).toMatchObject(caller ? [{ id: caller.id }] : []);
  });

  it.each(['memberDirectory', 'applicationDirectory'])('reads no row of %s', async (view) => {
    await insertMember(database);
    await insertApplication(database);

    expect(await listRowsAs(await insertCaller(), view)).toEqual([]);
  });

  it('changes no member and no application', async () => {
    const caller = await insertCaller();
    const application = await insertApplication(database);
    const members = await listRows('members');

    await runAsMember(caller, async (transaction) => {
      await transaction.updateTable('members').set({ role: 'admin', status: 'approved' }).execute();
      await transaction.updateTable('applications').set({ status: 'approved' }).execute();
      await transaction.deleteFrom('applications').execute();
    });

    expect(await listRows('members')).toEqual(members);
    expect(await listRows('applications')).toEqual([application]);
  });

  it('cannot insert an approved application', async () => {
    const values = { email: 'new@example.org', name: 'New', status: 'approved' };

    const result = runAsMember(await insertCaller(), (transaction) =>
      transaction.insertInto('applications').values(values).execute(),
    );

    await expect(result).rejects.toThrow('row-level security');
  });
});
