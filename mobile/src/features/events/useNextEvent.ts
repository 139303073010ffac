import { isEventActive } from '@atiya/core/rules/eventGroup';
import type { SocietyEvent } from '@atiya/core/schemas/event';

import { useNow } from '@/hooks/useNow';

import { useCurrentEvents } from './eventQueries';

/** Returns the earliest event that is neither past nor cancelled, once the events have loaded. */
export function useNextEvent(): SocietyEvent | undefined {
  const now = useNow();
  return useCurrentEvents().data?.find((event) => isEventActive(event, now));
}
