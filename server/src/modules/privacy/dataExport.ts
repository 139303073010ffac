import type { DataExport, ExportedRows } from '@atiya/core/schemas/dataExport';
import type { Member } from '@atiya/core/schemas/member';

import type { Database } from '../../database/connection';
import { APPLICATION_COLUMNS } from '../applications/queries';

type OwnedTable = 'photos' | 'journalEntries' | 'threads' | 'replies' | 'blocks';

/** An unverified account may be a stranger's, so it is not shown the application. */
async function listOwnApplications(
  database: Database,
  { email, emailVerified }: Member,
): Promise<DataExport['applications']> {
  if (!emailVerified) return [];
  return database
    .selectFrom('applications')
    .select(APPLICATION_COLUMNS)
    .where('email', '=', email)
    .orderBy('createdAt')
    .execute();
}

/** `database` must bypass row-level security, which hides a suspended member's own rows. */
export async function exportMemberData(
  database: Database,
  member: Member,
  now: Date,
): Promise<ExportedRows> {
  function listOwnRows(table: OwnedTable): Promise<DataExport[OwnedTable]> {
    return database
      .selectFrom(table)
      .selectAll()
      .where('memberId', '=', member.id)
      .orderBy('createdAt')
      .execute();
  }

  return {
    exportedAt: now.toISOString(),
    member: await database
      .selectFrom('members')
      .selectAll()
      .where('id', '=', member.id)
      .executeTakeFirstOrThrow(),
    applications: await listOwnApplications(database, member),
    registrations: await database
      .selectFrom('registrations')
      .innerJoin('events', 'events.id', 'registrations.eventId')
      .selectAll('registrations')
      .select(['events.title as eventTitle', 'events.startsAt as eventStartsAt'])
      .where('memberId', '=', member.id)
      .orderBy('registrations.createdAt')
      .execute(),
    photos: await listOwnRows('photos'),
    journalEntries: await listOwnRows('journalEntries'),
    challengeEntries: await database
      .selectFrom('challengeEntries')
      .innerJoin('challenges', 'challenges.id', 'challengeEntries.challengeId')
      .selectAll('challengeEntries')
      .select(['challenges.month as challengeMonth', 'challenges.goal as challengeGoal'])
      .where('memberId', '=', member.id)
      .orderBy('challenges.month')
      .execute(),
    threads: await listOwnRows('threads'),
    replies: await listOwnRows('replies'),
    reports: await database
      .selectFrom('reports')
      .selectAll()
      .where('reporterId', '=', member.id)
      .orderBy('createdAt')
      .execute(),
    blocks: await listOwnRows('blocks'),
  };
}
