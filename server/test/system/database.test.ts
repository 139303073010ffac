import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { connectPool } from '../../src/database/connection';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, databaseUrl, logger, runAsMember } = await setUpTestBackend();

it.each([
  ['2027-01-14 17:30:00+05:30', '2027-01-14T12:00:00.000Z'],
  ['2027-01-14 12:00:00.05+00', '2027-01-14T12:00:00.050Z'],
  ['1900-01-01 00:00:00.123456+00', '1900-01-01T00:00:00.123Z'],
])('reads %s as %s, whatever the default zone and date style', async (text, expectedInstant) => {
  const options = encodeURIComponent('-c timezone=Asia/Kolkata -c datestyle=German');
  const pool = await connectPool(`${databaseUrl}?options=${options}`, logger);
  onTestFinished(() => pool.end());

  const { rows } = await pool.query('select $1::timestamptz as instant', [text]);

  expect(rows).toEqual([{ instant: expectedInstant }]);
});

it('runs a transaction again after a deadlock', async () => {
  let attemptCount = 0;
  function lockInOrder(firstKey, secondKey) {
    return runAsMember(null, async (transaction) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(transaction);
      attemptCount += 1;
      await vi.waitUntil(() => attemptCount >= 2, { timeout: 30_000 });
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(transaction);
    });
  }

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(attemptCount).toBe(3);
});

it('enables row-level security on every table', async () => {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and not rowsecurity and tablename not like 'kysely%'`.execute(
    database,
  );

  expect(rows).toEqual([]);
});
