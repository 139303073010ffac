import type { Attendee } from '@atiya/core/schemas/registration';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

const waitingPosition = sql<number | null>`
  case when registrations.status = 'waiting'
    then row_number() over (partition by registrations.status order by sequence_number)
  end
`;

/** Returns registered members by name, then the waiting list in its order. */
export function listAttendees(database: Database, eventId: string): Promise<Attendee[]> {
  return database
    .selectFrom('registrations')
    .innerJoin('members', 'members.id', 'registrations.memberId')
    .select([
      'registrations.id',
      'registrations.status',
      'registrations.createdAt',
      'registrations.checkedInAt',
      'members.name',
      'members.email',
      'members.membershipNo',
      waitingPosition.as('waitingPosition'),
    ])
    .where('eventId', '=', eventId)
    .where('registrations.status', '<>', 'cancelled')
    .orderBy('waitingPosition', (order) => order.asc().nullsFirst())
    .orderBy(sql`lower(members.name)`)
    .orderBy('sequenceNumber')
    .$narrowType<Pick<Attendee, 'status'>>()
    .execute();
}

/** A repeated check-in keeps the time of the first. */
export async function setCheckIn(
  database: Database,
  registrationId: string,
  isCheckedIn: boolean,
): Promise<void> {
  await database
    .updateTable('registrations')
    .set({ checkedInAt: isCheckedIn ? sql`coalesce(checked_in_at, get_request_time())` : null })
    .where('id', '=', registrationId)
    .where('status', '=', 'registered')
    .returning('id')
    .executeTakeFirstOrThrow();
}
