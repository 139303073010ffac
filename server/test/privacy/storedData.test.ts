import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { hashToken } from '../../src/modules/auth/sessions';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';
import { insertLinkedMembers } from './support/insertLinkedMembers';

const backend = await setUpTestBackend();
const { database, mediaDirectory, sendRequest } = backend;

/** Returns every row of every table in every schema, the job queue's included. */
async function listAllRows() {
  const { rows: tables } = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(database);
  const selects = tables.map(
    ({ name }) => sql`
      select ${sql.lit(name)} as table_name, to_jsonb(stored) ->> 'id' as id, stored::text as text
      from ${sql.table(name)} as stored`,
  );
  const query = sql`${sql.join(selects, sql` union all `)} order by table_name, text`;
  return (await query.execute(database)).rows;
}

async function listForeignKeysWithoutRow(member) {
  const { rows: foreignKeys } = await sql`
    select conrelid::regclass::text || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where confrelid = 'members'::regclass`.execute(database);
  expect(foreignKeys).toContainEqual({ name: 'photos.member_id' });

  const names = [];
  for (const { name } of foreignKeys) {
    const [table] = name.split('.');
    const rows = await database
      .selectFrom(table)
      .select(name)
      .where(name, '=', member.id)
      .execute();
    if (rows.length === 0) names.push(name);
  }
  return names;
}

function selectRowsOf(rows, { id, email, name }) {
  const identifiers = [id, email, hashToken(email), name];
  return rows.filter(({ text }) => identifiers.some((identifier) => text.includes(identifier)));
}

/** A row with an id keeps its key when one of its counters changes. */
function getRowKey({ tableName, id, text }) {
  return `${tableName} ${id ?? text}`;
}

describe('account deletion', () => {
  it.each([
    ['the member', (member) => sendRequest('DELETE', '/me', { member })],
    [
      'an admin',
      ({ id }, admin) => sendRequest('DELETE', `/admin/members/${id}`, { member: admin }),
    ],
  ])('by %s leaves their id, email and name in no table', async (_actor, deleteAccount) => {
    const [member, otherMember] = await insertLinkedMembers(backend);
    expect(await listForeignKeysWithoutRow(member)).toEqual([]);

    await deleteAccount(member, otherMember);

    expect(selectRowsOf(await listAllRows(), member)).toEqual([]);
  });

  it("deletes the member's files and no others", async () => {
    const [member, otherMember] = await insertLinkedMembers(backend);
    const fileNames = await readdir(mediaDirectory);
    const otherFileNames = fileNames.filter((fileName) =>
      otherMember.storagePaths.some((storagePath) => fileName.startsWith(storagePath)),
    );
    expect([fileNames.length, otherFileNames.length]).toEqual([8, 4]);

    await sendRequest('DELETE', '/me', { member });
    await backend.runJobs();

    expect(await readdir(mediaDirectory)).toEqual(otherFileNames);
  });

  it("deletes no row of anyone else's", async () => {
    const [member] = await insertLinkedMembers(backend);
    const rows = await listAllRows();
    const memberRows = selectRowsOf(rows, member);
    const otherRows = rows.filter((row) => !memberRows.includes(row));

    const response = await sendRequest('DELETE', '/me', { member });

    const remainingKeys = (await listAllRows()).map(getRowKey);
    expect(response.statusCode).toBe(204);
    expect(otherRows.filter((row) => !remainingKeys.includes(getRowKey(row)))).toEqual([]);
  });
});

it.each(['approved', 'suspended'])(
  "exports each image of a member who is %s, and nobody else's",
  async (status) => {
    const [member] = await insertLinkedMembers(backend);
    await database.updateTable('members').set({ status }).where('id', '=', member.id).execute();
    const expectedImages = await Promise.all(
      member.storagePaths.map(async (storagePath) => {
        const base64 = await readFile(join(mediaDirectory, `${storagePath}.full.jpg`), 'base64');
        return { storagePath, dataUrl: `data:image/jpeg;base64,${base64}` };
      }),
    );

    const response = await sendRequest('GET', '/me/export', { member });

    expect(response.json().images).toEqual(expectedImages);
  },
);

it('stores nothing for a forecast request, even one with a token', async () => {
  const member = await insertMember(database);
  const rows = await listAllRows();

  const response = await sendRequest('GET', '/conditions?lat=24.53&lng=93.78', { member });

  expect(response.statusCode).toBe(200);
  expect(await listAllRows()).toEqual(rows);
});
