import { secondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { setUpAccountBackend } from './setUpAccountBackend';

const { advanceClock, isSignedIn, listRows, runMaintenance, signUpApplicant } =
  await setUpAccountBackend();

it.each([
  [180 * secondsInDay - 1, true],
  [180 * secondsInDay, false],
])('accepts a session that was unused for %i s: %s', async (idleSeconds, expectedResult) => {
  const member = await signUpApplicant();

  advanceClock(idleSeconds);

  expect(await isSignedIn(member)).toBe(expectedResult);
});

it('renews a session when it is used', async () => {
  const member = await signUpApplicant();
  advanceClock(179 * secondsInDay);
  await isSignedIn(member);

  advanceClock(179 * secondsInDay);

  expect(await isSignedIn(member)).toBe(true);
});

it('does not update a session within a day of its renewal', async () => {
  const member = await signUpApplicant();
  const sessions = await listRows('sessions');
  advanceClock(secondsInDay - 1);

  await isSignedIn(member);

  expect(await listRows('sessions')).toEqual(sessions);
});

it.each([
  ['sessions', 180 * secondsInDay],
  ['rateLimitEntries', secondsInDay],
  ['emailCodes', 15 * 60],
])('deletes a row of %s after exactly %i s', async (table, lifetimeSeconds) => {
  await signUpApplicant();
  advanceClock(lifetimeSeconds - 1);
  await runMaintenance();
  expect(await listRows(table)).toHaveLength(1);

  advanceClock(1);
  await runMaintenance();

  expect(await listRows(table)).toEqual([]);
});
