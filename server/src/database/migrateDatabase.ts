import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase } from './connection';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async (database) => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations and returns their names. Concurrent callers wait for each other. */
export async function migrateDatabase(pool: pg.Pool): Promise<string[]> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('atiya.migrations'))");
    await runMigrations({ pgPool: pool });
    const migrator = new Migrator({
      db: createDatabase(pool),
      provider: { getMigrations: readMigrations },
    });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    return results.map((result) => result.migrationName);
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
  }
}
