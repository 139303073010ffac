import { once } from 'node:events';

import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { startSmtpServer } from '../../../dev/fakes/startSmtpServer';
import { startServerProcess } from '../../../dev/serverProcess';
import { configSchema, parseConfig } from '../../src/config';
import { enqueueMail } from '../../src/jobs/mailQueue';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, databaseUrl, mediaDirectory } = await setUpTestBackend();
const smtpServer = await startSmtpServer();
afterAll(() => smtpServer.close());

async function startServer(overrides = {}) {
  const serverProcess = await startServerProcess({
    nodeArgs: ['--import', 'tsx', 'src/main.ts'],
    environment: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtpServer.smtpUrl,
      ...overrides,
    },
  });
  onTestFinished(() => void serverProcess.child.kill('SIGKILL'));
  return serverProcess;
}

async function countBlockedQueries() {
  const { rows } =
    await sql`select from pg_stat_activity where usename = current_user and wait_event_type = 'Lock'`.execute(
      database,
    );
  return rows.length;
}

it('stops at start and names a missing variable', async () => {
  await expect(startServer({ SOCIETY_NAME: undefined })).rejects.toThrow(
    'SOCIETY_NAME is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/atiya', 'DATABASE_URL must be a postgres:// URL'],
  ['PORT', 'eighty', 'PORT must be an integer'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy', 'TRUSTED_PROXIES must list IP addresses'],
])('names %s when its value is %s', (variableName, value, expectedMessage) => {
  expect(() => parseConfig(configSchema, { [variableName]: value })).toThrow(expectedMessage);
});

it('sends mail that was queued while no server was running', async () => {
  await enqueueMail(database, {
    recipient: 'member@example.org',
    subject: 'Queued earlier',
    body: 'Body',
  });

  await startServer();

  await expect
    .poll(() => smtpServer.rawMessages.join(), { timeout: 30_000 })
    .toContain('Subject: Queued earlier');
});

it('answers a request in progress before it exits on SIGTERM', async () => {
  const { token } = await insertMember(database);
  const { url, child } = await startServer();
  const exitEvent = once(child, 'exit');

  const { pendingResponse } = await database.transaction().execute(async (transaction) => {
    await sql`lock table sessions`.execute(transaction);
    const request = fetch(`${url}/society`, { headers: { authorization: `Bearer ${token}` } });
    await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(1);
    child.kill('SIGTERM');
    return { pendingResponse: request };
  });

  expect((await pendingResponse).status).toBe(200);
  expect(await exitEvent).toEqual([0, null]);
});

it.each([
  ['127.0.0.1', 200],
  ['', 429],
])(
  'with TRUSTED_PROXIES="%s", answers a second forwarded address with %i',
  async (trustedProxies, expectedStatus) => {
    const { url } = await startServer({
      TRUSTED_PROXIES: trustedProxies,
      REQUESTS_PER_MINUTE_PER_IP: '1',
    });
    await fetch(`${url}/society`, { headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await fetch(`${url}/society`, { headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.status).toBe(expectedStatus);
  },
);
