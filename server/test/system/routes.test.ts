import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, sendRequest, logLines } = await setUpTestBackend();

it('reports a healthy database', async () => {
  const response = await sendRequest('GET', '/health');

  expect(response.json()).toEqual({ status: 'ok' });
});

it('recovers after every database connection is terminated', async () => {
  await Promise.all([sendRequest('GET', '/health'), sendRequest('GET', '/health')]);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where usename = current_user and pid <> pg_backend_pid()`.execute(database);

  await expect.poll(async () => (await sendRequest('GET', '/health')).statusCode).toBe(200);
});

it('returns 304 with no body for unchanged public data', async () => {
  const { etag } = (await sendRequest('GET', '/society')).headers;

  const response = await sendRequest('GET', '/society', { headers: { 'if-none-match': etag } });

  expect([response.statusCode, response.body]).toEqual([304, '']);
});

it('forbids HTTP caches to store a response to a member', async () => {
  const member = await insertMember(database);

  const response = await sendRequest('GET', '/society', { member });

  expect(response.headers['cache-control']).toBe('no-store');
});

it('returns 401 for an unknown token', async () => {
  const response = await sendRequest('GET', '/society', { member: { token: 'unknown' } });

  expect(response.statusCode).toBe(401);
});

it('generates the OpenAPI document from the route schemas', async () => {
  const { paths } = (await sendRequest('GET', '/openapi.json')).json();

  const { schema } = paths['/society'].get.responses[200].content['application/json'];
  expect(schema.required).toEqual(['name', 'contactEmail']);
});

it.each(['/unknown?lat=24.82', '/%E0%A4?lat=24.82'])(
  'keeps the query string of %s out of the log',
  async (url) => {
    await sendRequest('GET', url);

    expect(logLines.join()).not.toContain('lat=');
  },
);
