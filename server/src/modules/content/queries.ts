import type { ContentItem } from '@atiya/core/schemas/content';
import { addImageUrls } from '@atiya/core/schemas/publishedImage';

import type { Database } from '../../database/connection';

/** Not paginated: the app keeps every article on the phone, and searches them there. */
export async function listContentItems(
  database: Database,
  { isPublic }: { isPublic: boolean },
): Promise<ContentItem[]> {
  const rows = await database
    .selectFrom('contentItems')
    .selectAll()
    .where('public', '=', isPublic)
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map(addImageUrls);
}
