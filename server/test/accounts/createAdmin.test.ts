import { expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../../dev/fixtures/testLogins';
import { insertMemberWithPassword } from '../support/accounts';
import { runCommand } from '../support/runCommand';
import { EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const backend = await setUpAccountBackend();
const { database, isSignedIn, postForgotPassword, postLogin, postReset, readCode } = backend;

function runCreateAdmin(email = ' Member@Example.ORG ') {
  return runCommand(backend, ['create-admin', email, 'First Admin']);
}

it('creates an admin who sets a password through a reset', async () => {
  const { stdout } = await runCreateAdmin();
  await postForgotPassword();

  const { member } = (await postReset(await readCode())).json();

  expect(stdout).toContain('Forgot password');
  expect(member).toMatchObject({ name: 'First Admin', role: 'admin', emailVerified: true });
});

it('promotes and restores a verified member, who keeps their name and password', async () => {
  await insertMemberWithPassword(database, { email: EMAIL, name: 'Own Name', status: 'suspended' });

  await runCreateAdmin();

  const { member } = (await postLogin(TEST_PASSWORD)).json();
  expect(member).toMatchObject({ name: 'Own Name', role: 'admin', status: 'approved' });
});

it('revokes the login of an unverified account that it promotes', async () => {
  const stranger = await backend.signUpApplicant();

  await runCreateAdmin();

  expect(await isSignedIn(stranger)).toBe(false);
  expect((await postLogin(TEST_PASSWORD)).statusCode).toBe(401);
  expect((await backend.postSignUp()).statusCode).toBe(409);
});

it('names an invalid argument', async () => {
  const { exitCode, stderr } = await runCreateAdmin('not an address');

  expect(exitCode).toBe(1);
  expect(stderr).toBe('Invalid argument email: Enter a valid email address\n');
});
