import { addHours } from 'date-fns/addHours';

import { insertMember } from './insertMember';
import { insertRow } from './insertRow';

/** Returns the fields of a published two-hour talk with open registration, a week from now. */
export function createEventInput(overrides = {}) {
  const startsAt = overrides.startsAt ?? addHours(new Date(), 7 * 24).toISOString();
  return {
    title: 'Test Event',
    type: 'talk',
    description: 'An evening talk.',
    startsAt,
    endsAt: addHours(startsAt, 2).toISOString(),
    venue: 'Society hall',
    lat: null,
    lng: null,
    capacity: null,
    registrationOpen: true,
    calendarSupported: true,
    published: true,
    ...overrides,
  };
}

export function insertEvent(database, overrides = {}) {
  return insertRow(database, 'events', createEventInput(overrides));
}

/** `values` needs `eventId` and `memberId`. */
export function insertRegistration(database, values) {
  return insertRow(database, 'registrations', { status: 'registered', ...values });
}

/** Inserts `count` members with a registration each, and returns the members in that order. */
export async function insertAttendees(database, event, status, count) {
  const members = [];
  while (members.length < count) {
    const member = await insertMember(database);
    await insertRegistration(database, { eventId: event.id, memberId: member.id, status });
    members.push(member);
  }
  return members;
}
