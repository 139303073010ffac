import { afterAll, beforeEach } from 'vitest';

import { createTestBackend } from '../../../dev/createTestBackend';
import { runRestrictedTransaction } from '../../src/database/restrictedTransaction';

/** Gives the calling test file a server and a database that is emptied before each test. */
export async function setUpTestBackend() {
  const backend = await createTestBackend();
  beforeEach(() => backend.reset());
  afterAll(() => backend.close());

  return {
    ...backend,

    /** Sends a request as `member` (from `insertMember`), or as a guest without one. */
    sendRequest(method, url, { member, body, headers } = {}) {
      return backend.server.inject({
        method,
        url,
        payload: body,
        headers: { ...(member && { authorization: `Bearer ${member.token}` }), ...headers },
      });
    },

    /** Runs queries as the restricted role, with no route in between. `member` is null for a guest. */
    runAsMember(member, callback) {
      const context = { memberId: member?.id ?? null, now: backend.clock.getNow() };
      return runRestrictedTransaction(backend.database, context, callback);
    },
  };
}
