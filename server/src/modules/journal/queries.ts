import type { JournalDetails, JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { assertWithinDailyLimit } from '../../database/dailyLimit';
import { selectPage } from '../../database/pagination';
import type { ImageVariant } from '../../media/imageFiles';

/** Null without a photo. `version` changes with the photo, so that no cache shows a replaced one. */
function buildImageUrl(variant: ImageVariant): RawBuilder<string | null> {
  return sql`'/journal/' || id || '/image/' || ${sql.lit(variant)} || '?version=' || photo_path`;
}

/** The columns of an entry that an admin can read once it is submitted to a challenge. */
export const SUBMITTED_ENTRY_COLUMNS = [
  'id',
  'target',
  // Inside a JSON object, PostgreSQL would format the instant in the connection's zone.
  sql<string>`to_char(observed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
    'observedAt',
  ),
  'seeing',
  'notes',
  buildImageUrl('full').as('imageUrl'),
  buildImageUrl('thumbnail').as('thumbnailUrl'),
] as const;

const ENTRY_COLUMNS = [...SUBMITTED_ENTRY_COLUMNS, 'locationName'] as const;

export function listJournalEntries(
  database: Database,
  memberId: string,
  cursor?: Cursor,
): Promise<Page<JournalEntry>> {
  const query = database
    .selectFrom('journalEntries')
    .select(ENTRY_COLUMNS)
    .where('memberId', '=', memberId);
  return selectPage(query, {
    timeColumn: 'journalEntries.observedAt',
    idColumn: 'id',
    direction: 'desc',
    cursor,
    getTime: (entry) => entry.observedAt,
  });
}

export async function upsertJournalEntry(
  transaction: Database,
  { id, memberId }: { id: string; memberId: string },
  details: JournalDetails,
): Promise<JournalEntry> {
  const entry = await transaction
    .insertInto('journalEntries')
    .values({ id, memberId, ...details })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('journalEntries.memberId', '=', memberId),
    )
    .returning(ENTRY_COLUMNS)
    .executeTakeFirstOrThrow();
  await assertWithinDailyLimit(transaction, 'journalEntries', memberId);
  return entry;
}

/** Returns the path that the row holds afterwards. */
export async function setJournalPhotoPath(
  database: Database,
  entryId: string,
  photoPath: string | null,
): Promise<string | null> {
  const entry = await database
    .updateTable('journalEntries')
    .set({ photoPath })
    .where('id', '=', entryId)
    .returning('photoPath')
    .executeTakeFirstOrThrow();
  return entry.photoPath;
}

export async function getJournalPhotoPath(database: Database, entryId: string): Promise<string> {
  const readableEntries = database
    .selectFrom('journalEntries')
    .select(['id', 'photoPath'])
    .unionAll(database.selectFrom('submittedJournalEntries').select(['id', 'photoPath']));
  const entry = await database
    .selectFrom(readableEntries.as('readableEntries'))
    .select('photoPath')
    .where('id', '=', entryId)
    .where('photoPath', 'is not', null)
    .$narrowType<{ photoPath: string }>()
    .executeTakeFirstOrThrow();
  return entry.photoPath;
}

export async function deleteJournalEntry(database: Database, entryId: string): Promise<void> {
  await database
    .deleteFrom('journalEntries')
    .where('id', '=', entryId)
    .returning('id')
    .executeTakeFirstOrThrow();
}
