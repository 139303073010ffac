import type { ChallengeEntry, Participation, Submission } from '@atiya/core/schemas/challenge';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import type { Tables } from '../../database/tables';
import {
  createFieldError,
  createNotFoundError,
  HttpError,
  mapConstraintErrors,
} from '../../http/HttpError';
import { SUBMITTED_ENTRY_COLUMNS } from '../journal/queries';
import { selectPhotos } from '../photos/queries';

export type EntryKey = { challengeId: string; memberId: string };

type EntryQuery = SelectQueryBuilder<Tables, 'challengeEntries' | 'memberNames', ChallengeEntry>;

const throwEntryRefusal = mapConstraintErrors({
  entry_challenge_begun: createNotFoundError,
  entry_before_deadline: () => new HttpError(409, 'CHALLENGE_CLOSED', 'This challenge has closed'),
  entry_submitted_once: () =>
    new HttpError(409, 'ALREADY_SUBMITTED', 'You have already submitted an entry'),
  entry_photo_reviewed: () =>
    new HttpError(
      409,
      'PHOTO_PENDING',
      'This photo is still waiting for approval. You can submit it once it is approved.',
    ),
  entry_photo_eligible: () => createFieldError('photoId', 'Choose one of your own approved photos'),
  entry_journal_entry_eligible: () =>
    createFieldError('journalEntryId', 'Choose one of your own journal entries'),
});

function selectEntries(database: Database, challengeId: string): EntryQuery {
  const photo = selectPhotos(database).where(
    'photos.id',
    '=',
    sql.ref<string>('challengeEntries.photoId'),
  );
  const journalEntry = database
    .selectFrom('submittedJournalEntries')
    .select(SUBMITTED_ENTRY_COLUMNS)
    .where('id', '=', sql.ref<string>('challengeEntries.journalEntryId'));
  return database
    .selectFrom('challengeEntries')
    .innerJoin('memberNames', 'memberNames.id', 'challengeEntries.memberId')
    .select([
      'challengeEntries.id',
      'memberNames.name as memberName',
      jsonObjectFrom(photo).as('photo'),
      jsonObjectFrom(journalEntry).as('journalEntry'),
    ])
    .where('challengeId', '=', challengeId);
}

function selectSubmittedPage(query: EntryQuery, cursor?: Cursor): Promise<Page<ChallengeEntry>> {
  const submittedEntries = query
    .select('submittedAt')
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: string }>();
  return selectPage(submittedEntries, {
    timeColumn: 'submittedAt',
    idColumn: 'challengeEntries.id',
    direction: 'desc',
    cursor,
    getTime: (entry) => entry.submittedAt,
  });
}

export function listAllEntries(
  database: Database,
  challengeId: string,
  cursor?: Cursor,
): Promise<Page<ChallengeEntry>> {
  return selectSubmittedPage(selectEntries(database, challengeId), cursor);
}

/** Lists the entries whose photo is in the public gallery. */
export function listPublicEntries(
  database: Database,
  challengeId: string,
  cursor?: Cursor,
): Promise<Page<ChallengeEntry>> {
  const publicPhotoIds = database
    .selectFrom('photos')
    .select('photos.id')
    .where('status', '=', 'approved')
    .where('hidden', '=', false);
  return selectSubmittedPage(
    selectEntries(database, challengeId).where('photoId', 'in', publicPhotoIds),
    cursor,
  );
}

export async function getParticipation(database: Database, key: EntryKey): Promise<Participation> {
  const entry = await selectEntries(database, key.challengeId)
    .where('memberId', '=', key.memberId)
    .executeTakeFirst();
  return { entry: entry ?? null };
}

export async function joinChallenge(transaction: Database, key: EntryKey): Promise<Participation> {
  await transaction
    .insertInto('challengeEntries')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
    .catch(throwEntryRefusal);
  return getParticipation(transaction, key);
}

export async function submitEntry(
  transaction: Database,
  key: EntryKey,
  { photoId, journalEntryId }: Submission,
): Promise<Participation> {
  await transaction
    .updateTable('challengeEntries')
    .set({ photoId: photoId ?? null, journalEntryId: journalEntryId ?? null })
    .where((expression) => expression.and(key))
    .returning('id')
    .executeTakeFirstOrThrow(() => new HttpError(409, 'NOT_JOINED', 'Join the challenge first'))
    .catch(throwEntryRefusal);
  return getParticipation(transaction, key);
}
