import { TEST_PASSWORD } from '../../../../dev/fixtures/testLogins';
import { issueCode } from '../../../src/modules/auth/emailCodes';
import { hashPassword, insertPassword } from '../../../src/modules/auth/passwords';
import { insertApplication, insertMemberWithPassword } from '../../support/accounts';
import { insertAdmin, insertMember } from '../../support/insertMember';
import { database, NOW } from './routeBackend';
import { createRowInput, createUniqueEmail } from './rows';

const NEW_PASSWORD = 'a new password';

async function issueEmailCode(member, purpose) {
  await issueCode(database, { member, purpose, now: new Date(NOW) });
  const { body } = await database
    .selectFrom('queuedMail')
    .select('body')
    .where('recipient', '=', member.email)
    .executeTakeFirstOrThrow();
  return body.match(/\d{6}/)[0];
}

function createMemberListInput() {
  return { body: { text: `Email,Name\n${createUniqueEmail()},Test Import` } };
}

export const ACCOUNT_REQUESTS = {
  'POST /applications': () => ({ body: { name: 'Test Applicant', email: createUniqueEmail() } }),
  'POST /auth/signup': async () => {
    const { name, email } = await insertApplication(database, { status: 'approved' });
    return { body: { name, email, password: NEW_PASSWORD } };
  },
  'POST /auth/login': async () => {
    const { email, password } = await insertMemberWithPassword(database);
    return { body: { email, password } };
  },
  'POST /auth/verify': async (caller) => ({
    body: { code: await issueEmailCode(caller, 'verification') },
  }),
  'POST /auth/forgot-password': ({ email }) => ({ body: { email } }),
  'POST /auth/reset-password': async (caller) => {
    const code = await issueEmailCode(caller, 'reset');
    return { body: { email: caller.email, code, password: NEW_PASSWORD } };
  },
  'PATCH /me': () => ({ body: { name: 'New Name' } }),
  'PUT /me/password': async (caller) => {
    await insertPassword(database, caller.id, await hashPassword(TEST_PASSWORD));
    return { body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } };
  },
  // The last admin cannot be deleted.
  'DELETE /me': async () => {
    await insertAdmin(database);
  },

  'PATCH /admin/applications/:id': async () =>
    createRowInput(await insertApplication(database), { status: 'approved' }),
  'DELETE /admin/applications/:id': async () => createRowInput(await insertApplication(database)),
  'POST /admin/member-import/preview': createMemberListInput,
  'POST /admin/member-import': createMemberListInput,
  'PATCH /admin/members/:id': async () =>
    createRowInput(await insertMember(database), { status: 'suspended' }),
  'DELETE /admin/members/:id': async () => createRowInput(await insertMember(database)),
};
