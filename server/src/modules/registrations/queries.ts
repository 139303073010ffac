import type { OwnRegistration } from '@atiya/core/schemas/registration';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createRefusalError, type RefusalCode } from './outcomes';

export async function cancelRegistration(
  transaction: Database,
  eventId: string,
  isWaitingOnly: boolean,
): Promise<void> {
  const call = sql<'cancelled' | RefusalCode>`cancel_registration(${eventId}, ${isWaitingOnly})`;
  const { outcome } = await transaction.selectNoFrom(call.as('outcome')).executeTakeFirstOrThrow();
  if (outcome !== 'cancelled') throw createRefusalError(outcome);
}

/** Returns the caller's active registrations for events that are not past. */
export function listOwnRegistrations(transaction: Database, now: Date): Promise<OwnRegistration[]> {
  return transaction
    .selectFrom('ownRegistrations')
    .innerJoin('events', 'events.id', 'ownRegistrations.eventId')
    .selectAll('ownRegistrations')
    .where('endsAt', '>=', now.toISOString())
    .orderBy('startsAt')
    .execute();
}
