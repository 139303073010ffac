import type { Database } from '../../database/connection';

/** The database deletes an image that no item refers to; see `delete_unused_images`. */
export async function insertImage(
  database: Database,
  image: { id: string; storagePath: string },
): Promise<void> {
  await database.insertInto('images').values(image).execute();
}

export async function getImageStoragePath(database: Database, imageId: string): Promise<string> {
  const query = database.selectFrom('images').select('storagePath').where('id', '=', imageId);
  const { storagePath } = await query.executeTakeFirstOrThrow();
  return storagePath;
}
