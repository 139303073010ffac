import { readdir } from 'node:fs/promises';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database/temporaryDatabase';
import { connectPool } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createLogger } from '../../src/logger';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { runCommand } from '../support/runCommand';

async function createEmptyDatabase() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return databaseUrl;
}

async function migrateWithOwnPool(databaseUrl) {
  const pool = await connectPool(databaseUrl, createLogger(process.stderr));
  return migrateDatabase(pool).finally(() => pool.end());
}

it('applies each migration once when two processes start together', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await Promise.all([
    migrateWithOwnPool(databaseUrl),
    migrateWithOwnPool(databaseUrl),
  ]);

  expect(results.flat()).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});

it('migrates an empty database with the migrate command', async () => {
  const databaseUrl = await createEmptyDatabase();

  const { stdout } = await runCommand({ databaseUrl }, ['migrate']);

  expect(stdout).toContain('Applied 001_access.sql');
});
