import { randomUUID } from 'node:crypto';

import { createSession, MEMBER_COLUMNS } from '../../src/modules/auth/sessions';

/** Later than any time that a test sets, so that the session cannot expire. */
const SESSION_RENEWAL_TIME = new Date('2200-01-01');

/** Inserts an approved, verified member, and returns the row with a session `token`. */
export async function insertMember(database, overrides = {}) {
  const member = await database
    .insertInto('members')
    .values({
      email: `${randomUUID()}@example.org`,
      name: 'Test Member',
      emailVerified: true,
      joinedAt: new Date().toISOString(),
      ...overrides,
    })
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...member, token: await createSession(database, member.id, SESSION_RENEWAL_TIME) };
}

export function insertAdmin(database, overrides = {}) {
  return insertMember(database, { name: 'Test Admin', role: 'admin', ...overrides });
}
