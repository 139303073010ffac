import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { SkyEvent } from '@atiya/core/schemas/skyEvent';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';

/** The range has one extra UTC day at each end, so that it covers `year` in every time zone. */
export function listSkyEventsInYear(database: Database, year: number): Promise<SkyEvent[]> {
  return database
    .selectFrom('skyEvents')
    .selectAll()
    .where('peakAt', '>=', `${year - 1}-12-31T00:00:00Z`)
    .where('peakAt', '<', `${year + 1}-01-02T00:00:00Z`)
    .orderBy('peakAt')
    .orderBy('id')
    .execute();
}

export function listSkyEvents(
  database: Database,
  cursor: Cursor | undefined,
): Promise<Page<SkyEvent>> {
  return selectPage(database.selectFrom('skyEvents').selectAll(), {
    timeColumn: 'peakAt',
    idColumn: 'id',
    direction: 'desc',
    cursor,
    getTime: ({ peakAt }) => peakAt,
  });
}
