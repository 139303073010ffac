import type { SocietyEvent } from '../schemas/event';
import type { ActiveRegistrationStatus } from '../schemas/registration';
import { getEventGroup } from './eventGroup';

export type RegistrationState =
  'cancelled' | 'ended' | ActiveRegistrationStatus | 'closed' | 'full' | 'open';

/** Returns null when the capacity is unlimited. */
export function getRemainingSeatCount(event: SocietyEvent): number | null {
  return event.capacity === null ? null : event.capacity - event.registeredCount;
}

/** The waiting list ends when the event starts; a seat freed after that goes to whoever asks. */
export function hasWaitingListEnded(event: SocietyEvent, now: Date): boolean {
  return getEventGroup(event, now) !== 'upcoming';
}

/**
 * Returns what `event` offers a user whose own registration has `ownStatus`. The SQL function
 * `get_registration_outcome` applies the same rule to a request.
 */
export function getRegistrationState(
  event: SocietyEvent,
  now: Date,
  ownStatus?: ActiveRegistrationStatus,
): RegistrationState {
  if (event.cancellationReason !== null) return 'cancelled';
  if (getEventGroup(event, now) === 'past') return 'ended';
  if (ownStatus === 'registered') return 'registered';
  if (ownStatus === 'waiting' && !hasWaitingListEnded(event, now)) return 'waiting';
  if (!event.registrationOpen) return 'closed';
  return getRemainingSeatCount(event) === 0 ? 'full' : 'open';
}
