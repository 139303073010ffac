import { TERMS_VERSION } from '@atiya/core/privacy/privacyNotice';
import { expect, it } from 'vitest';

import { insertApplication } from '../support/accounts';
import { EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const { clock, database, listRows, postSignUp, runJobs, sendRequest, signUpApplicant } =
  await setUpAccountBackend();

function approveEmail() {
  return insertApplication(database, { email: EMAIL, status: 'approved' });
}

it.each([null, 'pending', 'rejected'])(
  'returns 403 and creates no account when the application is %s',
  async (status) => {
    if (status) await insertApplication(database, { email: EMAIL, status });

    const response = await postSignUp();

    expect(response.statusCode).toBe(403);
    expect(response.json().message).toBe('This email has no approved membership application');
    expect(await listRows('members')).toEqual([]);
  },
);

it('creates an unverified member for an approved email in any letter case', async () => {
  await approveEmail();

  const response = await postSignUp({ email: ' Member@Example.ORG ' });

  expect(response.statusCode).toBe(201);
  expect(response.json().member).toMatchObject({
    email: 'member@example.org',
    membershipNo: '0001',
    status: 'approved',
    emailVerified: false,
  });
});

it('ignores a role or verification state in the body', async () => {
  await approveEmail();

  const response = await postSignUp({ role: 'admin', emailVerified: true });

  expect(response.json().member).toMatchObject({ role: 'member', emailVerified: false });
});

it.each(['/me', '/me/export'])(
  "shows an unverified account the typed name, not the application's, at %s",
  async (url) => {
    const member = await signUpApplicant();

    const { body } = await sendRequest('GET', url, { member });

    expect(body).toContain('Typed Name');
    expect(body).not.toContain('Application Name');
  },
);

it('records which terms were accepted, and when', async () => {
  clock.setNow('2027-01-14T12:00:00Z');

  await signUpApplicant();

  expect(await listRows('members')).toMatchObject([
    { termsVersion: TERMS_VERSION, termsAcceptedAt: '2027-01-14T12:00:00.000Z' },
  ]);
});

it('stores the password as an Argon2id hash', async () => {
  await signUpApplicant();

  const [{ passwordHash }] = await listRows('passwords');

  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

it.each([
  [9, 400],
  [10, 201],
  [128, 201],
  [129, 400],
])('answers a password of %i characters with %i', async (length, expectedStatus) => {
  await approveEmail();

  const response = await postSignUp({ password: 'p'.repeat(length) });

  expect(response.statusCode).toBe(expectedStatus);
});

it.each(['ꯇꯣꯝꯕꯥ ꯃꯩꯇꯩ', 'তোম্বা সিংহ', 'Tomba'])('keeps the name %s as typed', async (name) => {
  await approveEmail();

  expect((await postSignUp({ name })).json().member.name).toBe(name);
});

it.each([
  ['name', 'a\0b'],
  ['name', '   '],
  ['name', 'n'.repeat(101)],
  ['email', 'a\0b@example.org'],
  ['email', 'not an address'],
  ['password', 12345678901],
])('returns 400 naming %s for %j', async (field, value) => {
  const response = await postSignUp({ [field]: value });

  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().fieldErrors)).toEqual([field]);
});

it('answers a repeated sign-up with the same account and sends one code', async () => {
  await approveEmail();

  const responses = [...(await Promise.all([postSignUp(), postSignUp()])), await postSignUp()];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201]);
  expect(await listRows('members')).toHaveLength(1);
  expect(await runJobs()).toHaveLength(1);
});

it('returns 409 when the account exists with another password', async () => {
  await signUpApplicant();

  expect((await postSignUp({ password: 'another password' })).statusCode).toBe(409);
});

it('counts wrong passwords at sign-up towards the sign-in limit', async () => {
  await signUpApplicant();

  await Promise.all(Array.from({ length: 10 }, () => postSignUp({ password: 'wrong password' })));

  expect((await postSignUp()).statusCode).toBe(429);
});
