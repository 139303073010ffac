import { IMPHAL } from '@atiya/core/geography/coordinates';
import type { EventTimes } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

import { EventSkyCard } from '../targets/EventSkyCard';
import { type EventVenue, getEventSite } from './eventSite';

const FALLBACK_SITE = { name: 'Imphal', coordinates: IMPHAL };

type Props = { event: EventTimes & EventVenue; isInteractive: boolean };

export function EventSkySection({ event, isInteractive }: Props): ReactElement {
  const site = getEventSite(event);

  return (
    <>
      <EventSkyCard
        site={site ?? FALLBACK_SITE}
        startsAt={event.startsAt}
        endsAt={event.endsAt}
        isInteractive={isInteractive}
      />
      {site === null && (
        <AppText variant="caption">
          This is the sky over Imphal, as the venue has no coordinates.
        </AppText>
      )}
    </>
  );
}
