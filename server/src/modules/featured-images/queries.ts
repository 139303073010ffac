import { CAROUSEL_IMAGE_COUNT, type FeaturedImage } from '@atiya/core/schemas/featuredImage';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { getImageUrls, type ImageUrls } from '@atiya/core/schemas/publishedImage';
import type { CalendarDate } from '@atiya/core/time/timeZone';

import type { Database } from '../../database/connection';
import { DATE_PAGE_OPTIONS, selectPage } from '../../database/pagination';

function toFeaturedImage(row: Omit<FeaturedImage, keyof ImageUrls>): FeaturedImage {
  return { ...row, ...getImageUrls(row.imageId) };
}

export async function listCarouselImages(
  database: Database,
  today: CalendarDate,
): Promise<FeaturedImage[]> {
  const rows = await database
    .selectFrom('featuredImages')
    .selectAll()
    .where('date', '<=', today)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(CAROUSEL_IMAGE_COUNT)
    .execute();
  return rows.map(toFeaturedImage);
}

export async function listFeaturedImages(
  database: Database,
  cursor?: Cursor,
): Promise<Page<FeaturedImage>> {
  const query = database.selectFrom('featuredImages').selectAll();
  const page = await selectPage(query, { ...DATE_PAGE_OPTIONS, cursor });
  return { ...page, items: page.items.map(toFeaturedImage) };
}
