import { type EventGroup, getEventGroup } from '@atiya/core/rules/eventGroup';
import type { EventType, SocietyEvent } from '@atiya/core/schemas/event';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { listCachedPastEvents, useCurrentEvents, usePastEvents } from './eventQueries';

type EventList = {
  query: UseQueryResult<SocietyEvent[]> | UseInfiniteQueryResult<SocietyEvent[]>;
  events: SocietyEvent[];
};

/** Groups by `now` on the device, so that an event changes group without a refetch. */
export function useEventList(group: EventGroup, type: EventType | undefined, now: Date): EventList {
  const currentQuery = useCurrentEvents();
  const pastQuery = usePastEvents(type, group === 'past');
  const matchesType = (event: SocietyEvent): boolean => type === undefined || event.type === type;
  const events = (currentQuery.data ?? []).filter(
    (event) => getEventGroup(event, now) === group && matchesType(event),
  );
  if (group !== 'past') return { query: currentQuery, events };

  // Offline, a filter that was never fetched is applied to the lists that were.
  const pastEvents = pastQuery.data ?? listCachedPastEvents().filter(matchesType);
  const newlyEndedEvents = events.filter(({ id }) => !pastEvents.some((event) => event.id === id));
  return {
    query: pastQuery,
    events: [...newlyEndedEvents, ...pastEvents].sort(
      (first, second) => Date.parse(second.endsAt) - Date.parse(first.endsAt),
    ),
  };
}
