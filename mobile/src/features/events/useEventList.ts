import { type EventGroup, getEventGroup } from '@atiya/core/rules/eventGroup';
import type { EventType, SocietyEvent } from '@atiya/core/schemas/event';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useCurrentEvents, usePastEvents } from './eventQueries';

type EventList = {
  query: UseQueryResult<SocietyEvent[]> | UseInfiniteQueryResult<SocietyEvent[]>;
  events: SocietyEvent[];
};

/** Groups by `now` on the device, so that an event changes group without a refetch. */
export function useEventList(group: EventGroup, type: EventType | undefined, now: Date): EventList {
  const currentQuery = useCurrentEvents();
  const pastQuery = usePastEvents(type, group === 'past');
  const events = (currentQuery.data ?? []).filter(
    (event) => getEventGroup(event, now) === group && (type === undefined || event.type === type),
  );
  if (group !== 'past') return { query: currentQuery, events };

  const pastEvents = pastQuery.data ?? [];
  const newlyEndedEvents = events.filter(({ id }) => !pastEvents.some((event) => event.id === id));
  return {
    query: pastQuery,
    events: [...newlyEndedEvents, ...pastEvents].sort(
      (first, second) => Date.parse(second.endsAt) - Date.parse(first.endsAt),
    ),
  };
}
