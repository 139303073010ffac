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

  function deleteMember(member) {
    return backend.database.deleteFrom('members').where('id', '=', member.id).execute();
  }

  return { ...backend, members, sendAs, listItems, deleteMember };
}
