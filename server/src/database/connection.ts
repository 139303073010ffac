import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

/** A connection pool or a transaction; the caller decides which role a query runs as. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 14_000;

/** Converts `2027-01-14 12:00:00.5+00`, in which PostgreSQL omits the fraction's trailing zeros. */
function convertToIsoInstant(utcText: string): string {
  const milliseconds = utcText.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${utcText.slice(0, 10)}T${utcText.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows hold instants and dates as the ISO 8601 strings that the API returns. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, convertToIsoInstant);
  return parsers;
}

export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // The type parsers depend on both settings, whose defaults belong to the cluster.
    onConnect: (client) => client.query("set timezone = 'UTC'; set datestyle = 'ISO'"),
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
