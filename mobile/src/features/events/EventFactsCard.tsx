import { computeDistanceKm, type Coordinates, IMPHAL } from '@atiya/core/geography/coordinates';
import { isEventActive } from '@atiya/core/rules/eventGroup';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import { formatEventDates, formatEventHours } from '@atiya/core/time/eventTimes';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { openDirections } from '@/services/externalLinks';

import { useAddToCalendar } from '../device-calendar/useAddToCalendar';
import { EventFactRow } from './EventFactRow';
import { getEventSite } from './eventSite';

const IMPHAL_RADIUS_KM = 5;

type Props = { event: SocietyEvent; now: Date };

function describeDistance(coordinates: Coordinates): string {
  const distanceKm = Math.round(computeDistanceKm(IMPHAL, coordinates));
  return distanceKm <= IMPHAL_RADIUS_KM ? 'In Imphal' : `${distanceKm} km from Imphal`;
}

export function EventFactsCard({ event, now }: Props): ReactElement {
  const addToCalendar = useAddToCalendar();
  const coordinates = getEventSite(event)?.coordinates;

  function addEventToCalendar(): void {
    addToCalendar({
      sourceId: `event:${event.id}`,
      title: event.title,
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
      location: event.venue,
      notes: event.description,
    });
  }

  return (
    <RowGroup>
      <EventFactRow
        icon="time-outline"
        title={formatEventDates(event, now)}
        subtitle={formatEventHours(event)}
        action={
          event.calendarSupported && isEventActive(event, now)
            ? { label: 'Add to calendar', onPress: addEventToCalendar }
            : undefined
        }
      />
      <EventFactRow
        icon="location-outline"
        title={event.venue}
        subtitle={coordinates && describeDistance(coordinates)}
        action={{ label: 'Directions', onPress: () => openDirections(coordinates ?? event.venue) }}
      />
    </RowGroup>
  );
}
