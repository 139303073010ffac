import { getRemainingSeatCount } from '@atiya/core/rules/registration';
import type { EventType, SocietyEvent } from '@atiya/core/schemas/event';
import { formatEventSchedule, formatEventStart } from '@atiya/core/time/eventTimes';

import { formatCount } from '@/utils/formatCount';

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  talk: 'Talk',
  workshop: 'Workshop',
  stargazing: 'Stargazing',
};

/** Returns "Sat 17:30 · Ukhrul". */
export function formatEventSummary(event: SocietyEvent, now: Date): string {
  return `${formatEventStart(event, now)} · ${event.venue}`;
}

export function formatRemainingSeats(event: SocietyEvent): string {
  if (event.capacity === null) return 'No seat limit';
  return `${getRemainingSeatCount(event)} of ${formatCount(event.capacity, 'seat')} left`;
}

export function formatEventShareText(event: SocietyEvent): string {
  const coordinates = event.lat === null ? '' : ` (${event.lat}, ${event.lng})`;
  const paragraphs = [
    `${event.title}\n${formatEventSchedule(event)}\n${event.venue}${coordinates}`,
    event.cancellationReason === null
      ? event.description
      : `Cancelled: ${event.cancellationReason}`,
  ];
  return paragraphs.join('\n\n').trim();
}

function formatPreviousDetails(event: SocietyEvent): string | null {
  const { previousStartsAt: startsAt, previousEndsAt: endsAt, previousVenue } = event;
  if (startsAt === null || endsAt === null) return null;
  const isSameTime = startsAt === event.startsAt && endsAt === event.endsAt;
  const time = isSameTime ? '' : ` on ${formatEventSchedule({ startsAt, endsAt })}`;
  const venue = previousVenue === event.venue ? '' : ` at ${previousVenue}`;
  return time || venue ? `This event has moved. It was${time}${venue}.` : null;
}

/** Returns what moving the event changed, or null for an event that never moved. */
export function formatEventMove(event: SocietyEvent): string | null {
  const sentences = [
    formatPreviousDetails(event),
    event.coordinatesMoved &&
      'The meeting point on the map has changed. Check Directions before you travel.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
