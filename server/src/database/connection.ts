import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

/** A connection pool or a transaction; the caller decides which role a query runs as. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 14_000;

/** Rows hold instants and dates as the ISO 8601 strings that the API returns. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'Database connection lost');
  }
  // An unhandled `error` event ends the process. The pool emits it only for idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  await pool.query('select 1').catch((cause: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code but no message.
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  return pool;
}

/** Queries run as the tables' owner, which bypasses row-level security. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
