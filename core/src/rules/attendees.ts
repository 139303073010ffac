import type { Attendee } from '../schemas/registration';

/** `waitingPosition` is 1 for the next in line, and null for a registered member. */
export type OrderedAttendee = Attendee & { waitingPosition: number | null };

// `localeCompare` creates a platform collator for each call on Hermes.
function compareNames(first: Attendee, second: Attendee): number {
  const [firstName, secondName] = [first.name.toLowerCase(), second.name.toLowerCase()];
  if (firstName === secondName) return first.sequenceNumber - second.sequenceNumber;
  return firstName < secondName ? -1 : 1;
}

/** Takes all of an event's attendees. Returns registered members by name, then the waiting list. */
export function orderAttendees(attendees: Attendee[]): OrderedAttendee[] {
  const registeredAttendees = attendees
    .filter(({ status }) => status === 'registered')
    .sort(compareNames)
    .map((attendee) => ({ ...attendee, waitingPosition: null }));
  const waitingAttendees = attendees
    .filter(({ status }) => status === 'waiting')
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map((attendee, index) => ({ ...attendee, waitingPosition: index + 1 }));
  return [...registeredAttendees, ...waitingAttendees];
}
