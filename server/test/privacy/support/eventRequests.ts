import { randomUUID } from 'node:crypto';

import {
  createEventInput,
  insertAttendees,
  insertEvent,
  insertRegistration,
} from '../../support/insertEvent';
import { database } from './routeBackend';
import { createRowInput } from './rows';

const EVENT = createEventInput({ startsAt: '2026-11-15T12:00:00.000Z', lat: 25.12, lng: 94.36 });

async function insertEventWithAttendee(overrides = {}) {
  const event = await insertEvent(database, { ...EVENT, ...overrides });
  await insertAttendees(database, event, 'registered', 1);
  return event;
}

async function insertOwnRegistration(caller, status) {
  const event = await insertEventWithAttendee({ capacity: status === 'waiting' ? 1 : 2 });
  return insertRegistration(database, { eventId: event.id, memberId: caller.id, status });
}

async function createEventUrlInput() {
  return createRowInput(await insertEventWithAttendee());
}

export const EVENT_REQUESTS = {
  'GET /events': async () => {
    await insertEventWithAttendee();
  },
  'GET /events/past': async () => {
    await insertEventWithAttendee({ startsAt: '2026-01-01', endsAt: '2026-01-02' });
  },
  'GET /events/:id': createEventUrlInput,
  'POST /events/:id/registration': createEventUrlInput,
  'DELETE /events/:id/registration': async (caller) => ({
    params: { id: (await insertOwnRegistration(caller, 'registered')).eventId },
  }),
  'POST /events/:id/waiting-list': async () =>
    createRowInput(await insertEventWithAttendee({ capacity: 1 })),
  'DELETE /events/:id/waiting-list': async (caller) => ({
    params: { id: (await insertOwnRegistration(caller, 'waiting')).eventId },
  }),
  'GET /me/registrations': async (caller) => {
    await insertOwnRegistration(caller, 'waiting');
  },

  'POST /admin/events': () => ({ body: { ...EVENT, id: randomUUID() } }),
  'GET /admin/events/:id': createEventUrlInput,
  'PUT /admin/events/:id': async () =>
    createRowInput(await insertEventWithAttendee(), { ...EVENT, venue: 'Ukhrul', version: 1 }),
  'DELETE /admin/events/:id': async () => createRowInput(await insertEvent(database, EVENT)),
  'POST /admin/events/:id/cancellation': async () =>
    createRowInput(await insertEventWithAttendee(), { reason: 'Heavy rain' }),
  'GET /admin/events/:id/attendees': createEventUrlInput,
  'GET /admin/events/:id/attendees/export': createEventUrlInput,
  'PUT /admin/registrations/:id/check-in': async (caller) =>
    createRowInput(await insertOwnRegistration(caller, 'registered'), { isCheckedIn: true }),
};
