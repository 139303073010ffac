import type { Challenge, ChallengeInput } from '@atiya/core/schemas/challenge';
import type { Cursor, Page } from '@atiya/core/schemas/page';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { createFieldError, mapConstraintErrors } from '../../http/HttpError';

/** Row-level security limits a challenge whose month has not begun to admins. */
export function listChallenges(database: Database, cursor?: Cursor): Promise<Page<Challenge>> {
  return selectPage(database.selectFrom('challenges').selectAll(), {
    timeColumn: 'deadline',
    idColumn: 'id',
    direction: 'desc',
    cursor,
    getTime: (challenge) => challenge.deadline,
  });
}

export function getChallenge(database: Database, challengeId: string): Promise<Challenge> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .executeTakeFirstOrThrow();
}

export function upsertChallenge(
  database: Database,
  challengeId: string,
  input: ChallengeInput,
): Promise<Challenge> {
  return database
    .insertInto('challenges')
    .values({ id: challengeId, ...input })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(input))
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(
      mapConstraintErrors({
        challenges_month_key: () => createFieldError('month', 'This month already has a challenge'),
        challenges_image_id_fkey: () => createFieldError('imageId', 'Choose the image again'),
      }),
    );
}

export async function deleteChallenge(database: Database, challengeId: string): Promise<void> {
  await database.deleteFrom('challenges').where('id', '=', challengeId).execute();
}
