import type { Digest } from '@atiya/core/schemas/digest';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { addImageUrls } from '@atiya/core/schemas/publishedImage';
import type { CalendarDate } from '@atiya/core/time/timeZone';

import type { Database } from '../../database/connection';
import { DATE_PAGE_OPTIONS, selectPage } from '../../database/pagination';

export async function findCurrentDigest(
  database: Database,
  today: CalendarDate,
): Promise<Digest | null> {
  const digest = await database
    .selectFrom('digests')
    .selectAll()
    .where('date', '<=', today)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return digest ? addImageUrls(digest) : null;
}

export async function listDigests(database: Database, cursor?: Cursor): Promise<Page<Digest>> {
  const query = database.selectFrom('digests').selectAll();
  const page = await selectPage(query, { ...DATE_PAGE_OPTIONS, cursor });
  return { ...page, items: page.items.map(addImageUrls) };
}
