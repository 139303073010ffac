import type { UploadedImage } from '@atiya/core/schemas/publishedImage';

import type { Database } from '../../database/connection';

/** The database deletes an image that no item refers to; see `delete_unused_images`. */
export function insertImage(database: Database, storagePath: string): Promise<UploadedImage> {
  return database
    .insertInto('images')
    .values({ storagePath })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function getImageStoragePath(database: Database, imageId: string): Promise<string> {
  const query = database.selectFrom('images').select('storagePath').where('id', '=', imageId);
  const { storagePath } = await query.executeTakeFirstOrThrow();
  return storagePath;
}
