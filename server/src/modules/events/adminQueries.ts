import { getEventGroup } from '@atiya/core/rules/eventGroup';
import {
  type AdminEvent,
  type EventInput,
  eventInputSchema,
  type EventPeriod,
} from '@atiya/core/schemas/event';
import type { Cursor, Page } from '@atiya/core/schemas/page';
import { isEqual } from 'date-fns/isEqual';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { createFieldError, HttpError } from '../../http/HttpError';

function createEditConflictError(): HttpError {
  return new HttpError(
    409,
    'EDIT_CONFLICT',
    'Another admin changed this event first, so your changes were not saved',
  );
}

function hasRegistrations(event: AdminEvent): boolean {
  return event.registeredCount + event.waitingCount > 0;
}

function isAlreadySaved(event: AdminEvent, input: EventInput): boolean {
  return eventInputSchema
    .keyof()
    .options.every((field) =>
      field === 'startsAt' || field === 'endsAt'
        ? isEqual(event[field], input[field])
        : event[field] === input[field],
    );
}

/** The counters cannot change until `transaction` ends. */
function lockEvent(transaction: Database, eventId: string): Promise<AdminEvent> {
  return transaction
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

async function saveNextVersion(
  transaction: Database,
  event: AdminEvent,
  changes: EventInput | { cancellationReason: string },
): Promise<AdminEvent> {
  await transaction
    .updateTable('events')
    .set({ ...changes, version: event.version + 1 })
    .where('id', '=', event.id)
    .execute();
  // `returning` would miss the promotions that the update triggers.
  return getAdminEvent(transaction, event.id);
}

export function listAdminEvents(
  database: Database,
  { period, cursor }: { period: EventPeriod; cursor?: Cursor },
  now: Date,
): Promise<Page<AdminEvent>> {
  const isPast = period === 'past';
  const timeColumn = isPast ? 'endsAt' : 'startsAt';
  const events = database
    .selectFrom('events')
    .selectAll()
    .where('endsAt', isPast ? '<' : '>=', now.toISOString());
  return selectPage(events, {
    cursor,
    direction: isPast ? 'desc' : 'asc',
    timeColumn,
    idColumn: 'id',
    getTime: (event) => event[timeColumn],
  });
}

export function getAdminEvent(database: Database, eventId: string): Promise<AdminEvent> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
}

/** Refuses a `version` that is not the latest, unless the request repeats the save that replaced it. */
export async function updateEvent(
  transaction: Database,
  eventId: string,
  { version, ...input }: EventInput & { version: number },
): Promise<AdminEvent> {
  const event = await lockEvent(transaction, eventId);
  if (event.cancellationReason !== null) {
    throw new HttpError(409, 'EVENT_CANCELLED', 'This event is cancelled and cannot be changed');
  }
  if (isAlreadySaved(event, input)) return event;
  if (version !== event.version) throw createEditConflictError();
  if (input.capacity !== null && input.capacity < event.registeredCount) {
    const seats = event.registeredCount === 1 ? '1 seat is' : `${event.registeredCount} seats are`;
    throw createFieldError('capacity', `${seats} already taken, so capacity cannot be lower`);
  }
  if (!input.published && hasRegistrations(event)) {
    throw createFieldError('published', 'Members have signed up. Cancel the event instead.');
  }
  return saveNextVersion(transaction, event, input);
}

/** A repeated `id` is a retry after a lost response, and is saved as an edit of version 1. */
export async function createEvent(
  transaction: Database,
  { id, ...input }: EventInput & { id: string },
): Promise<AdminEvent> {
  const event = await transaction
    .insertInto('events')
    .values({ id, ...input })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return event ?? updateEvent(transaction, id, { ...input, version: 1 });
}

export async function cancelEvent(
  transaction: Database,
  eventId: string,
  reason: string,
  now: Date,
): Promise<AdminEvent> {
  const event = await lockEvent(transaction, eventId);
  if (event.cancellationReason !== null) return event;
  if (getEventGroup(event, now) === 'past') {
    throw new HttpError(409, 'EVENT_ENDED', 'This event has ended and cannot be cancelled');
  }
  return saveNextVersion(transaction, event, { cancellationReason: reason });
}

export async function deleteEvent(transaction: Database, eventId: string): Promise<void> {
  if (hasRegistrations(await lockEvent(transaction, eventId))) {
    throw new HttpError(
      409,
      'EVENT_HAS_REGISTRATIONS',
      'Members have signed up for this event, so it cannot be deleted',
    );
  }
  await transaction.deleteFrom('events').where('id', '=', eventId).execute();
}
