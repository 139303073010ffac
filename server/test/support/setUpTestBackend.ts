import { afterAll, beforeEach } from 'vitest';

import { createTestBackend } from '../../../dev/createTestBackend';
import { runRestrictedTransaction } from '../../src/database/restrictedTransaction';
import { runMaintenance } from '../../src/jobs/maintenance';
import { insertAdmin } from './insertMember';

/** Gives the calling test file a server and a database that is emptied before each test. */
export async function setUpTestBackend() {
  const backend = await createTestBackend();
  const { clock, database, logger, server } = backend;
  beforeEach(() => backend.reset());
  afterAll(() => backend.close());

  /** Sends a request as `member` (from `insertMember`), or as a guest without one. */
  function sendRequest(method, url, { member, body, headers } = {}) {
    return server.inject({
      method,
      url,
      payload: body,
      headers: { ...(member && { authorization: `Bearer ${member.token}` }), ...headers },
    });
  }

  async function getJson(url, member?) {
    return (await sendRequest('GET', url, { member })).json();
  }

  /** Follows `nextCursor`, and returns the items of each page. */
  async function listPages(member, url, cursor?) {
    const page = await getJson(cursor ? `${url}?cursor=${cursor}` : url, member);
    return [page.items, ...(page.nextCursor ? await listPages(member, url, page.nextCursor) : [])];
  }

  /** Runs queries as the restricted role, with no route in between. `member` is null for a guest. */
  function runAsMember(member, callback) {
    const context = { memberId: member?.id ?? null, now: clock.getNow() };
    return runRestrictedTransaction(database, context, callback);
  }

  return {
    ...backend,
    sendRequest,
    getJson,
    listPages,
    runAsMember,
    /** Inserts a new admin for each request. */
    sendAdminRequest: async (method, url, body?) =>
      sendRequest(method, url, { member: await insertAdmin(database), body }),
    listRows: (table) => database.selectFrom(table).selectAll().execute(),
    listRowsAs: (member, table) =>
      runAsMember(member, (transaction) => transaction.selectFrom(table).selectAll().execute()),
    runMaintenance: () => runMaintenance(database, logger, clock.getNow()),
  };
}
