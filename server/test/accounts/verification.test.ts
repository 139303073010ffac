import { randomInt } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { createWrongCode, setUpAccountBackend } from './setUpAccountBackend';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const backend = await setUpAccountBackend();
const { advanceClock, listRows, postSignUp, readCode, runJobs, sendRequest, signUpApplicant } =
  backend;

function postCode(member, code) {
  return sendRequest('POST', '/auth/verify', { member, body: { code } });
}

function postResend(member) {
  return sendRequest('POST', '/auth/resend', { member });
}

async function signUpAndUseDailyCodes() {
  const member = await signUpApplicant();
  for (let resendCount = 0; resendCount < 9; resendCount += 1) {
    advanceClock(60);
    await postResend(member);
  }
  advanceClock(60);
  return member;
}

it.each(['012345', ' 012 345 '])('accepts the code 012345 entered as "%s"', async (text) => {
  randomInt.mockReturnValueOnce(12345);
  const member = await signUpApplicant();

  const response = await postCode(member, text);

  expect(await readCode()).toBe('012345');
  expect(response.json().emailVerified).toBe(true);
});

it('returns a 400 field error for a wrong code', async () => {
  const member = await signUpApplicant();

  const response = await postCode(member, createWrongCode(await readCode()));

  expect(response.statusCode).toBe(400);
  expect(response.json().fieldErrors).toHaveProperty('code');
});

it('stores only a hash of the code', async () => {
  await signUpApplicant();

  const [storedCode] = await listRows('emailCodes');

  expect(storedCode.codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(storedCode)).not.toContain(await readCode());
});

it.each([
  [15 * 60 - 1, 200],
  [15 * 60, 400],
])('answers a code that is %i s old with %i', async (ageSeconds, expectedStatus) => {
  const member = await signUpApplicant();

  advanceClock(ageSeconds);

  expect((await postCode(member, await readCode())).statusCode).toBe(expectedStatus);
});

it.each([
  [4, 200],
  [5, 400],
])('after %i parallel wrong attempts, answers the right code with %i', async (length, status) => {
  const member = await signUpApplicant();
  const code = await readCode();

  await Promise.all(Array.from({ length }, () => postCode(member, createWrongCode(code))));

  expect((await postCode(member, code)).statusCode).toBe(status);
});

it('compares only 5 of 30 parallel attempts with the code', async () => {
  const member = await signUpApplicant();
  const wrongCode = createWrongCode(await readCode());

  await Promise.all(Array.from({ length: 30 }, () => postCode(member, wrongCode)));

  expect(await listRows('emailCodes')).toMatchObject([{ attemptCount: 5 }]);
});

it('answers a repeated verification with the verified member', async () => {
  const member = await signUpApplicant();
  const code = await readCode();
  await postCode(member, code);

  expect((await postCode(member, code)).json().emailVerified).toBe(true);
});

it.each([
  [59, 429],
  [60, 204],
])('answers a resend after %i s with %i', async (elapsedSeconds, expectedStatus) => {
  const member = await signUpApplicant();

  advanceClock(elapsedSeconds);

  expect((await postResend(member)).statusCode).toBe(expectedStatus);
});

it('sends one code for parallel resends', async () => {
  const member = await signUpApplicant();
  advanceClock(60);

  const responses = await Promise.all(Array.from({ length: 3 }, () => postResend(member)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 429, 429]);
});

it('replaces the earlier code on a resend', async () => {
  randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(222222);
  const member = await signUpApplicant();
  advanceClock(60);

  await postResend(member);

  expect((await postCode(member, '111111')).statusCode).toBe(400);
  expect((await postCode(member, '222222')).statusCode).toBe(200);
});

it('sends an address at most 10 codes a day, reset codes included', async () => {
  const member = await signUpAndUseDailyCodes();

  const response = await postResend(member);
  await backend.postForgotPassword();

  expect(response.statusCode).toBe(429);
  expect(response.json().message).toContain('10 codes a day');
  expect(await runJobs()).toHaveLength(10);
});

it('sends codes again a day later', async () => {
  const member = await signUpAndUseDailyCodes();

  advanceClock(24 * 3600);

  expect((await postResend(member)).statusCode).toBe(204);
});

it('keeps the daily limit when the unverified account is deleted and made again', async () => {
  const member = await signUpAndUseDailyCodes();

  await sendRequest('DELETE', '/me', { member });

  expect((await postSignUp()).statusCode).toBe(429);
});
