import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { Photo, PhotoDetails, PhotoReview } from '@atiya/core/schemas/photo';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { assertWithinDailyLimit } from '../../database/dailyLimit';
import { selectPage } from '../../database/pagination';
import type { Tables } from '../../database/tables';
import { HttpError } from '../../http/HttpError';
import type { ImageVariant } from '../../media/imageFiles';

type PhotoQuery = SelectQueryBuilder<Tables, 'photos' | 'memberNames', Photo>;

/** `version` keeps a cache from showing a deleted photo's image when its id is used again. */
function buildImageUrl(variant: ImageVariant): RawBuilder<string> {
  return sql`'/photos/' || photos.id || '/image/' || ${sql.lit(variant)} || '?version=' || storage_path`;
}

export function selectPhotos(database: Database): PhotoQuery {
  return database
    .selectFrom('photos')
    .innerJoin('memberNames', 'memberNames.id', 'photos.memberId')
    .select([
      'photos.id',
      'photos.memberId',
      'memberNames.name as memberName',
      'title',
      'target',
      'equipment',
      'capturedAt',
      'status',
      'hidden',
      'revision',
      'photos.createdAt',
      buildImageUrl('full').as('imageUrl'),
      buildImageUrl('thumbnail').as('thumbnailUrl'),
    ]);
}

function selectPhotoPage(
  query: PhotoQuery,
  direction: 'asc' | 'desc',
  cursor?: Cursor,
): Promise<Page<Photo>> {
  return selectPage(query, {
    timeColumn: 'photos.createdAt',
    idColumn: 'photos.id',
    direction,
    cursor,
    getTime: (photo) => photo.createdAt,
  });
}

export function listGalleryPhotos(database: Database, cursor?: Cursor): Promise<Page<Photo>> {
  const query = selectPhotos(database).where('status', '=', 'approved').where('hidden', '=', false);
  return selectPhotoPage(query, 'desc', cursor);
}

export function listMemberPhotos(
  database: Database,
  memberId: string,
  cursor?: Cursor,
): Promise<Page<Photo>> {
  return selectPhotoPage(selectPhotos(database).where('memberId', '=', memberId), 'desc', cursor);
}

export function listPendingPhotos(database: Database, cursor?: Cursor): Promise<Page<Photo>> {
  return selectPhotoPage(selectPhotos(database).where('status', '=', 'pending'), 'asc', cursor);
}

export function getPhoto(database: Database, photoId: string): Promise<Photo> {
  return selectPhotos(database).where('photos.id', '=', photoId).executeTakeFirstOrThrow();
}

export async function getPhotoStoragePath(database: Database, photoId: string): Promise<string> {
  const photo = await database
    .selectFrom('photos')
    .select('storagePath')
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow();
  return photo.storagePath;
}

/** A repeated `id` takes the new details and keeps its first image. Returns the row's storage path. */
export async function insertPhoto(
  transaction: Database,
  upload: { id: string; memberId: string; storagePath: string },
  details: PhotoDetails,
): Promise<string> {
  const { storagePath } = await transaction
    .insertInto('photos')
    .values({ ...upload, ...details })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('photos.memberId', '=', upload.memberId),
    )
    .returning('storagePath')
    .executeTakeFirstOrThrow();
  await assertWithinDailyLimit(transaction, 'photos', upload.memberId);
  return storagePath;
}

export async function updatePhotoDetails(
  transaction: Database,
  photoId: string,
  details: PhotoDetails,
): Promise<Photo> {
  await transaction
    .updateTable('photos')
    .set(details)
    .where('id', '=', photoId)
    .returning('id')
    .executeTakeFirstOrThrow();
  return getPhoto(transaction, photoId);
}

export async function reviewPhoto(
  transaction: Database,
  photoId: string,
  { status, revision }: PhotoReview,
): Promise<Photo> {
  await transaction.updateTable('photos').set({ status }).where('id', '=', photoId).execute();
  const photo = await getPhoto(transaction, photoId);
  if (photo.revision !== revision) {
    throw new HttpError(409, 'PHOTO_EDITED', 'This photo was edited. Look at it again first.');
  }
  return photo;
}

export async function deletePhoto(database: Database, photoId: string): Promise<void> {
  await database
    .deleteFrom('photos')
    .where('id', '=', photoId)
    .returning('id')
    .executeTakeFirstOrThrow();
}
