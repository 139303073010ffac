import type { Database } from '../database/connection';

export type SkyDataSource = { database: Database };

export function createDatabaseSkyDataSource(database: Database): SkyDataSource {
  return { database };
}
