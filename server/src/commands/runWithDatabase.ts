import { configSchema, parseConfig } from '../config';
import { connectPool, createDatabase, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrateDatabase';
import { createLogger } from '../logger';

/** Connects to DATABASE_URL, applies pending migrations, runs `callback` and disconnects. */
export async function runWithDatabase(
  callback: (database: Database, appliedMigrations: string[]) => Promise<void> | void,
): Promise<void> {
  const config = parseConfig(configSchema.pick({ DATABASE_URL: true }), process.env);
  const pool = await connectPool(config.DATABASE_URL, createLogger(process.stderr));
  try {
    await callback(createDatabase(pool), await migrateDatabase(pool));
  } finally {
    await pool.end();
  }
}
