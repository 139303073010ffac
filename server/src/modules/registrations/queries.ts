import type { ActiveRegistrationStatus, OwnRegistration } from '@atiya/core/schemas/registration';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { callRestrictedFunction } from '../../database/restrictedFunctionCall';
import { createNotFoundError, HttpError } from '../../http/HttpError';

const CONFLICT_MESSAGES = {
  ALREADY_REGISTERED: 'You already have a seat at this event',
  ALREADY_WAITING: 'You are already on the waiting list',
  EVENT_CANCELLED: 'This event is cancelled',
  EVENT_ENDED: 'This event has ended',
  EVENT_FULL: 'This event is full',
  REGISTRATION_CLOSED: 'Registration is closed',
  WAITING_LIST_ENDED: 'The waiting list ended when the event started',
};

type RefusalCode = keyof typeof CONFLICT_MESSAGES | 'NOT_FOUND';

export type RegistrationRequest = {
  eventId: string;
  memberId: string;
  now: Date;
  /** True for a request to join or leave the waiting list. */
  isForWaitingList: boolean;
};

function createRefusalError(code: RefusalCode): HttpError {
  if (code === 'NOT_FOUND') return createNotFoundError();
  return new HttpError(409, code, CONFLICT_MESSAGES[code]);
}

/** A request for the waiting list takes a seat instead when one is free. */
export async function createRegistration(
  database: Database,
  { eventId, isForWaitingList, ...context }: RegistrationRequest,
): Promise<ActiveRegistrationStatus> {
  const outcome = await callRestrictedFunction<ActiveRegistrationStatus | RefusalCode>(
    database,
    context,
    sql`create_registration(${eventId}, ${isForWaitingList})`,
  );
  if (outcome !== 'registered' && outcome !== 'waiting') throw createRefusalError(outcome);
  return outcome;
}

export async function cancelRegistration(
  database: Database,
  { eventId, isForWaitingList, ...context }: RegistrationRequest,
): Promise<void> {
  const outcome = await callRestrictedFunction<'cancelled' | RefusalCode>(
    database,
    context,
    sql`cancel_registration(${eventId}, ${isForWaitingList})`,
  );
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
