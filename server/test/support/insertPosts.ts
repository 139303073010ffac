import { insertRow } from './insertRow';

export function insertThread(database, member, overrides = {}) {
  return insertRow(database, 'threads', {
    memberId: member.id,
    title: 'Test thread',
    body: 'Test message',
    ...overrides,
  });
}

export function insertReply(database, member, thread, overrides = {}) {
  return insertRow(database, 'replies', {
    memberId: member.id,
    threadId: thread.id,
    body: 'Test reply',
    ...overrides,
  });
}
