import type { Cursor, Page } from '@atiya/core/schemas/page';
import type { Attendee, CheckInResult } from '@atiya/core/schemas/registration';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import type { Tables } from '../../database/tables';

type AttendeeQuery = SelectQueryBuilder<Tables, 'registrations' | 'members', Attendee>;

function selectAttendees(database: Database, eventId: string): AttendeeQuery {
  return database
    .selectFrom('registrations')
    .innerJoin('members', 'members.id', 'registrations.memberId')
    .select([
      'registrations.id',
      'registrations.status',
      'sequenceNumber',
      'createdAt',
      'checkedInAt',
    ])
    .select(['name', 'email', 'membershipNo'])
    .where('eventId', '=', eventId)
    .where('registrations.status', '<>', 'cancelled')
    .$narrowType<Pick<Attendee, 'status'>>();
}

export function listAttendees(
  database: Database,
  eventId: string,
  cursor?: Cursor,
): Promise<Page<Attendee>> {
  return selectPage(selectAttendees(database, eventId), {
    timeColumn: 'createdAt',
    idColumn: 'registrations.id',
    direction: 'asc',
    cursor,
    getTime: (attendee) => attendee.createdAt,
  });
}

export function listAllAttendees(database: Database, eventId: string): Promise<Attendee[]> {
  return selectAttendees(database, eventId).execute();
}

/** A repeated check-in keeps the time of the first. */
export function setCheckIn(
  database: Database,
  registrationId: string,
  isCheckedIn: boolean,
): Promise<CheckInResult> {
  return database
    .updateTable('registrations')
    .set({ checkedInAt: isCheckedIn ? sql`coalesce(checked_in_at, get_request_time())` : null })
    .where('id', '=', registrationId)
    .where('status', '=', 'registered')
    .returning('checkedInAt')
    .executeTakeFirstOrThrow();
}
