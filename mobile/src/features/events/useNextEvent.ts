import { getEventGroup, isEventActive } from '@atiya/core/rules/eventGroup';
import type { SocietyEvent } from '@atiya/core/schemas/event';

import { useNow } from '@/hooks/useNow';

import { useCurrentEvents } from './eventQueries';

/** Returns the next event to start, or else an ongoing one. Cancelled events are skipped. */
export function useNextEvent(): SocietyEvent | undefined {
  const now = useNow();
  const events = (useCurrentEvents().data ?? []).filter((event) => isEventActive(event, now));
  return events.find((event) => getEventGroup(event, now) === 'upcoming') ?? events[0];
}
