import type { Spot } from '@atiya/core/schemas/spot';

import type { Database } from '../../database/connection';

/** Darkest first. The list is not paginated, because the app keeps all of it for offline use. */
export function listSpots(database: Database): Promise<Spot[]> {
  return database.selectFrom('spots').selectAll().orderBy('bortle').orderBy('name').execute();
}
