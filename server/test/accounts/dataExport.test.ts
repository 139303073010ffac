import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { insertApplication, insertMemberWithPassword } from '../support/accounts';
import { insertEvent, insertRegistration } from '../support/insertEvent';
import { insertMember } from '../support/insertMember';
import { insertReply, insertThread } from '../support/insertPosts';
import { insertChallenge, insertJournalEntry, insertPhoto } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, sendRequest } = await setUpTestBackend();

const CREDENTIAL_KEYS = ['sessions.member_id', 'passwords.member_id', 'email_codes.member_id'];
// Another person's application, and a counter of the last minute's posts.
const BOOKKEEPING_KEYS = ['applications.decided_by', 'post_rate_windows.member_id'];

async function listExportableForeignKeys() {
  const { rows } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where confrelid = 'members'::regclass`.execute(database);
  const excludedKeys = [...CREDENTIAL_KEYS, ...BOOKKEEPING_KEYS];
  return rows.filter((row) => !excludedKeys.includes(`${row.tableName}.${row.columnName}`));
}

/** Returns two members who each own one row of every exported table. */
async function insertActiveMembers() {
  const event = await insertEvent(database);
  const challenge = await insertChallenge(database, { month: '2020-01', deadline: '2199-01-01' });
  const author = await insertMember(database);
  const thread = await insertThread(database, author);

  async function insertActiveMember() {
    const member = await insertMemberWithPassword(database);
    const memberId = member.id;
    const report = { reporterId: memberId, targetType: 'thread', targetId: thread.id };
    await insertApplication(database, { email: member.email, status: 'approved' });
    await insertRegistration(database, { eventId: event.id, memberId });
    await insertPhoto(database, member, { status: 'pending' });
    await insertJournalEntry(database, member);
    await insertThread(database, member);
    await insertReply(database, member, thread);
    await database
      .insertInto('challengeEntries')
      .values({ challengeId: challenge.id, memberId })
      .execute();
    await database.insertInto('reports').values(report).execute();
    await database.insertInto('blocks').values({ memberId, blockedMemberId: author.id }).execute();
    return member;
  }
  return [await insertActiveMember(), await insertActiveMember()];
}

it.each(['approved', 'suspended'])(
  'exports every table that references members, for a member who is %s',
  async (status) => {
    const [member] = await insertActiveMembers();
    await database.updateTable('members').set({ status }).execute();
    const foreignKeys = await listExportableForeignKeys();

    const dataExport = (await sendRequest('GET', '/me/export', { member })).json();

    expect(foreignKeys).not.toEqual([]);
    for (const { tableName } of foreignKeys) {
      const key = tableName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
      expect(dataExport[key] ?? [], `exported rows of ${tableName}`).toHaveLength(1);
    }
  },
);

it('exports the account, the application and readable content', async () => {
  const [member] = await insertActiveMembers();

  const response = await sendRequest('GET', '/me/export', { member });

  expect(response.json()).toMatchObject({
    member: { email: member.email, termsAcceptedAt: null },
    applications: [{ email: member.email }],
    registrations: [{ eventTitle: 'Test Event' }],
    journalEntries: [{ locationName: 'My rooftop', notes: 'Titan to the east.' }],
  });
});

it("exports no credential and nothing of another member's", async () => {
  const [member, otherMember] = await insertActiveMembers();

  const { body } = await sendRequest('GET', '/me/export', { member });

  expect(body).not.toMatch(/hash|argon2/i);
  expect(body).not.toContain(otherMember.id);
  expect(body).not.toContain(otherMember.email);
});
