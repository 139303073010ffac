import { beforeEach } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

/** Adds `members`, which holds a new author, reader and admin in each test. */
export async function setUpDiscussions() {
  const backend = await setUpTestBackend();
  const members = {};

  beforeEach(async () => {
    members.author = await insertMember(backend.database, { name: 'Test Author' });
    members.reader = await insertMember(backend.database, { name: 'Test Reader' });
    members.admin = await insertAdmin(backend.database);
  });

  function sendAs(member, method, url, body) {
    return backend.sendRequest(method, url, { member, body });
  }

  async function listItems(member, url) {
    return (await sendAs(member, 'GET', url)).json().items;
  }

  /** Follows `nextCursor`, and returns the items of each page. */
  async function listPages(member, url, cursor) {
    const page = (await sendAs(member, 'GET', cursor ? `${url}?cursor=${cursor}` : url)).json();
    return [page.items, ...(page.nextCursor ? await listPages(member, url, page.nextCursor) : [])];
  }

  function deleteMember(member) {
    return backend.database.deleteFrom('members').where('id', '=', member.id).execute();
  }

  return { ...backend, members, sendAs, listItems, listPages, deleteMember };
}
