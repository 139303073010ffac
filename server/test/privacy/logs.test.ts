import { MAX_IMAGE_BYTES } from '@atiya/core/rules/imageLimits';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { readEmailedCode } from '../support/accounts';
import { insertEvent } from '../support/insertEvent';
import { insertAdmin, insertMember } from '../support/insertMember';
import { uploadPhoto } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, logLines, mailer } = backend;

const APPLICANT = { name: 'Sample Newcomer', email: 'newcomer@example.org' };
const PASSWORD = 'the first password';
const NEW_PASSWORD = 'the second password';
const POSITION_QUERY = 'lat=24.53&lng=93.78';

const PERSONAL_DATA_PATTERNS = {
  email: /(@|%40)example\.org/,
  coordinate: /24\.53|93\.78/,
  ipAddress: /\b\d{1,3}(\.\d{1,3}){3}\b/,
};

function sendRequest(method, url, options = {}) {
  const headers = { 'x-forwarded-for': '192.0.2.7', ...options.headers };
  return backend.sendRequest(method, url, { ...options, headers });
}

function listLogEntries() {
  return logLines.map((line) => JSON.parse(line));
}

/** Sorted, because an upload is logged only once its temporary file is deleted. */
function listLoggedStatuses() {
  return listLogEntries()
    .flatMap(({ statusCode }) => statusCode ?? [])
    .sort();
}

/** Omits `time`, whose seconds and milliseconds can equal a coordinate. */
function findPersonalLogLines(secrets) {
  return listLogEntries()
    .map(({ time, ...entry }) => JSON.stringify(entry))
    .filter(
      (line) =>
        Object.values(PERSONAL_DATA_PATTERNS).some((pattern) => pattern.test(line)) ||
        secrets.some((secret) => line.includes(secret)),
    );
}

/** Applies, signs up, verifies and resets the password. Returns the member and the secrets used. */
async function createAccount() {
  const { email } = APPLICANT;
  const admin = await insertAdmin(database);
  await sendRequest('POST', '/applications', { body: APPLICANT });
  const search = await sendRequest('GET', `/admin/applications?search=${email}`, { member: admin });
  const decision = { member: admin, body: { status: 'approved' } };
  await sendRequest('PATCH', `/admin/applications/${search.json().items[0].id}`, decision);

  const signUp = { body: { ...APPLICANT, password: PASSWORD } };
  const firstSession = (await sendRequest('POST', '/auth/signup', signUp)).json();
  const code = await readEmailedCode(backend, email);
  await sendRequest('POST', '/auth/verify', { member: firstSession, body: { code } });

  await sendRequest('POST', '/auth/forgot-password', { body: { email } });
  const resetCode = await readEmailedCode(backend, email);
  const reset = { body: { email, code: resetCode, password: NEW_PASSWORD } };
  const { member, token } = (await sendRequest('POST', '/auth/reset-password', reset)).json();

  return {
    member: { ...member, token },
    secrets: [admin.token, firstSession.token, token, code, resetCode, PASSWORD, NEW_PASSWORD],
  };
}

it('logs no personal data from application to account deletion', async () => {
  const event = await insertEvent(database);

  const { member, secrets } = await createAccount();
  await sendRequest('POST', `/events/${event.id}/registration`, { member });
  await sendRequest('GET', `/conditions?${POSITION_QUERY}`);
  await uploadPhoto(backend, member);
  await sendRequest('POST', '/threads', { member, body: { title: 'Hello', body: member.email } });
  await sendRequest('GET', '/me/export', { member });
  await sendRequest('DELETE', '/me', { member });
  await backend.runJobs();

  await expect
    .poll(listLoggedStatuses, { timeout: 30_000 })
    .toEqual([200, 200, 200, 200, 200, 200, 201, 201, 201, 201, 204, 204, 204]);
  expect(findPersonalLogLines([...secrets, member.id, member.name])).toEqual([]);
});

it('logs no personal data for a refused request', async () => {
  const member = await insertMember(database);
  const { email } = member;
  const fullEvent = await insertEvent(database, { capacity: 0 });
  const headers = { 'content-type': 'application/json' };

  await sendRequest('GET', `/conditions?${POSITION_QUERY}x`);
  await sendRequest('POST', '/auth/login', { headers, body: `{"email":${email}}` });
  await sendRequest('POST', '/auth/login', { body: { email, password: PASSWORD } });
  await sendRequest('GET', `/admin/members?search=${email}`, { member });
  await sendRequest('GET', `/unknown/${email}?${POSITION_QUERY}`, { member });
  await sendRequest('POST', `/events/${fullEvent.id}/registration`, { member });
  await sendRequest('POST', '/threads', { member, body: { body: email.repeat(50_000) } });
  await uploadPhoto(backend, member, { title: email }, Buffer.alloc(MAX_IMAGE_BYTES + 1));

  await expect
    .poll(listLoggedStatuses, { timeout: 30_000 })
    .toEqual([400, 400, 401, 403, 404, 409, 413, 413]);
  expect(findPersonalLogLines([member.token, member.id, PASSWORD])).toEqual([]);
});

it('logs the code of a database error without the row that it quotes', async () => {
  // The cast fails with a message that quotes the address.
  await sql`alter table applications add constraint forced_failure check (email::integer = 0)`.execute(
    database,
  );
  onTestFinished(() =>
    sql`alter table applications drop constraint forced_failure`.execute(database),
  );

  await sendRequest('POST', '/applications', { body: APPLICANT });

  expect(listLogEntries()).toMatchObject([{ err: { code: '22P02' } }, { statusCode: 500 }]);
  expect(findPersonalLogLines([APPLICANT.name])).toEqual([]);
});

it('logs an SMTP failure without the recipient or the code', async () => {
  const { email } = await insertMember(database);
  await sendRequest('POST', '/auth/forgot-password', { body: { email } });
  const mail = await database.selectFrom('queuedMail').select('body').executeTakeFirstOrThrow();
  mailer.isFailing = true;

  await backend.runJobs();

  expect(listLogEntries().at(-1).msg).toBe('Job failed and will be retried');
  expect(findPersonalLogLines(mail.body.match(/\d{6}/))).toEqual([]);
});
