export function insertThread(database, member, overrides = {}) {
  return database
    .insertInto('threads')
    .values({ memberId: member.id, title: 'Test thread', body: 'Test message', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertReply(database, member, thread, overrides = {}) {
  return database
    .insertInto('replies')
    .values({ memberId: member.id, threadId: thread.id, body: 'Test reply', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
