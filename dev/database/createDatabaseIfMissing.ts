import pg from 'pg';

import { DEVELOPMENT_DATABASE_URL } from './databaseUrl';
import { runWithMaintenanceClient } from './maintenanceClient';

export function createDatabaseIfMissing(): Promise<void> {
  return runWithMaintenanceClient(async (client) => {
    const databaseName = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    }
  });
}
