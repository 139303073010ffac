import pg from 'pg';

import { DEVELOPMENT_DATABASE_URL } from './databaseUrl';

/** Runs `callback` on the `postgres` database of the server at DATABASE_URL. */
export async function runWithMaintenanceClient(
  callback: (client: pg.Client) => Promise<void>,
): Promise<void> {
  if (!URL.canParse(DEVELOPMENT_DATABASE_URL)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database');
  }
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${cause.message || cause.code}). Start it, or set DATABASE_URL in the environment or in .env.`,
      { cause },
    );
  });
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}
