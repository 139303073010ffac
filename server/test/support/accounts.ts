import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../../dev/fixtures/testLogins';
import { hashPassword, insertPassword } from '../../src/modules/auth/passwords';
import { insertMember } from './insertMember';
import { insertRow } from './insertRow';

/** Like `insertMember`, and the result also has the `password` that signs the member in. */
export async function insertMemberWithPassword(database, overrides = {}) {
  const member = await insertMember(database, overrides);
  await insertPassword(database, member.id, await hashPassword(TEST_PASSWORD));
  return { ...member, password: TEST_PASSWORD };
}

/** Inserts a pending application. */
export function insertApplication(database, overrides = {}) {
  return insertRow(database, 'applications', {
    email: `${randomUUID()}@example.org`,
    name: 'Test Applicant',
    ...overrides,
  });
}

/** Sends the queued mail and returns the code in the latest one to `email`. */
export async function readEmailedCode(backend, email) {
  const mails = await backend.runJobs();
  return mails
    .filter(({ recipient }) => recipient === email)
    .flatMap(({ body }) => body.match(/(?<=Your code is )\d{6}/) ?? [])
    .at(-1);
}
