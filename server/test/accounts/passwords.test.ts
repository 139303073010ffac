import { describe, expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../../dev/fixtures/testLogins';
import { insertMemberWithPassword } from '../support/accounts';
import { createWrongCode, EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const backend = await setUpAccountBackend();
const { database, isSignedIn, postForgotPassword, postLogin, postReset, readCode } = backend;

function insertAccount() {
  return insertMemberWithPassword(database, { email: EMAIL });
}

async function requestResetCode() {
  await postForgotPassword();
  return readCode();
}

describe('password reset', () => {
  it('replaces the password', async () => {
    await insertAccount();

    await postReset(await requestResetCode());

    expect((await postLogin(TEST_PASSWORD)).statusCode).toBe(401);
    expect((await postLogin('the new password')).statusCode).toBe(200);
  });

  it('revokes every earlier session and starts a new one', async () => {
    const member = await insertAccount();

    const session = (await postReset(await requestResetCode())).json();

    expect([await isSignedIn(member), await isSignedIn(session)]).toEqual([false, true]);
  });

  it("returns a stranger's unverified account to the address's owner", async () => {
    const stranger = await backend.signUpApplicant();

    const { member } = (await postReset(await requestResetCode())).json();

    expect(member).toMatchObject({ emailVerified: true, name: 'Application Name' });
    expect(await isSignedIn(stranger)).toBe(false);
    expect((await postLogin(TEST_PASSWORD)).statusCode).toBe(401);
  });

  it("keeps a verified member's own name", async () => {
    await backend.signUpApplicant();
    await database.updateTable('members').set({ emailVerified: true }).execute();

    const { member } = (await postReset(await requestResetCode())).json();

    expect(member.name).toBe('Typed Name');
  });

  it('leaves no session to a sign-in that runs during the reset', async () => {
    await insertAccount();
    const code = await requestResetCode();

    await Promise.all([
      postReset(code),
      ...Array.from({ length: 8 }, () => postLogin(TEST_PASSWORD)),
    ]);

    expect(await backend.listRows('sessions')).toHaveLength(1);
  });

  it('accepts a code once, even from parallel requests', async () => {
    await insertAccount();
    const code = await requestResetCode();

    const responses = await Promise.all([postReset(code), postReset(code)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });

  it('voids a code after 5 wrong attempts', async () => {
    await insertAccount();
    const code = await requestResetCode();

    await Promise.all(Array.from({ length: 5 }, () => postReset(createWrongCode(code))));

    expect((await postReset(code)).statusCode).toBe(400);
  });

  it('refuses a verification code', async () => {
    await backend.signUpApplicant();

    expect((await postReset(await readCode())).statusCode).toBe(400);
  });

  it('ends a sign-in lockout', async () => {
    await insertAccount();
    await Promise.all(Array.from({ length: 10 }, () => postLogin('wrong password')));

    await postReset(await requestResetCode());

    expect((await postLogin('the new password')).statusCode).toBe(200);
  });

  it('answers known and unknown addresses alike, within and past the resend limit', async () => {
    await insertAccount();
    const emails = [EMAIL, EMAIL, 'unknown@example.org', 'unknown@example.org'];

    const responses = await Promise.all(emails.map((email) => postForgotPassword(email)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 204, 204, 204]);
    expect(await backend.runJobs()).toMatchObject([{ recipient: EMAIL }]);
  });

  it('answers a wrong code and an unknown address alike', async () => {
    await insertAccount();
    const wrongCode = createWrongCode(await requestResetCode());

    const knownResponse = await postReset(wrongCode);
    const unknownResponse = await postReset(wrongCode, 'unknown@example.org');

    expect([knownResponse.statusCode, unknownResponse.statusCode]).toEqual([400, 400]);
    expect(knownResponse.json()).toEqual(unknownResponse.json());
  });
});

describe('password change', () => {
  function putPassword(member, currentPassword, newPassword = 'the new password') {
    const body = { currentPassword, newPassword };
    return backend.sendRequest('PUT', '/me/password', { member, body });
  }

  it('replaces the password and revokes only the other sessions', async () => {
    const member = await insertAccount();
    const otherSession = (await postLogin(TEST_PASSWORD)).json();

    await putPassword(member, TEST_PASSWORD);

    expect([await isSignedIn(member), await isSignedIn(otherSession)]).toEqual([true, false]);
    expect((await postLogin('the new password')).statusCode).toBe(200);
  });

  it('returns a 400 field error for a wrong current password', async () => {
    const response = await putPassword(await insertAccount(), 'wrong password');

    expect(response.statusCode).toBe(400);
    expect(response.json().fieldErrors).toHaveProperty('currentPassword');
  });

  it('accepts a Bengali password in either Unicode composition', async () => {
    await putPassword(await insertAccount(), TEST_PASSWORD, 'password ত\u09CB');

    expect((await postLogin('password ত\u09C7\u09BE')).statusCode).toBe(200);
  });

  it('does not truncate a password at a NUL character', async () => {
    await putPassword(await insertAccount(), TEST_PASSWORD, 'long prefix\0suffix');

    expect((await postLogin('long prefix')).statusCode).toBe(401);
    expect((await postLogin('long prefix\0suffix')).statusCode).toBe(200);
  });
});
