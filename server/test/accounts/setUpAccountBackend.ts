import { addSeconds } from 'date-fns/addSeconds';
import { beforeEach } from 'vitest';

import { TEST_PASSWORD } from '../../../dev/fixtures/testLogins';
import { insertApplication, readEmailedCode } from '../support/accounts';
import { setUpTestBackend } from '../support/setUpTestBackend';

export const EMAIL = 'member@example.org';

/** The test backend with a stopped clock, and the account requests for EMAIL. */
export async function setUpAccountBackend() {
  const backend = await setUpTestBackend();
  const { clock, database, sendRequest } = backend;
  beforeEach(() => clock.setNow(new Date()));

  function postSignUp(overrides = {}) {
    const body = { name: 'Typed Name', email: EMAIL, password: TEST_PASSWORD, ...overrides };
    return sendRequest('POST', '/auth/signup', { body });
  }

  return {
    ...backend,
    postSignUp,
    advanceClock: (seconds) => clock.setNow(addSeconds(clock.getNow(), seconds)),
    listRows: (table) => database.selectFrom(table).selectAll().execute(),
    readCode: () => readEmailedCode(backend, EMAIL),
    postLogin: (password) =>
      sendRequest('POST', '/auth/login', { body: { email: EMAIL, password } }),
    postForgotPassword: (email = EMAIL) =>
      sendRequest('POST', '/auth/forgot-password', { body: { email } }),
    postReset: (code, email = EMAIL) =>
      sendRequest('POST', '/auth/reset-password', {
        body: { email, code, password: 'the new password' },
      }),

    async isSignedIn(member) {
      return (await sendRequest('GET', '/me', { member })).statusCode === 200;
    },

    /** Approves and signs up EMAIL. Returns the unverified member with its `token`. */
    async signUpApplicant() {
      const application = { email: EMAIL, name: 'Application Name', status: 'approved' };
      await insertApplication(database, application);
      const { member, token } = (await postSignUp()).json();
      return { ...member, token };
    },
  };
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
