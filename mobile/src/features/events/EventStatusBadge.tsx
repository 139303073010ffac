import { getRegistrationState, getRemainingSeatCount } from '@atiya/core/rules/registration';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { OwnRegistration } from '@atiya/core/schemas/registration';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { formatCount } from '@/utils/formatCount';

type Props = { event: SocietyEvent; registration?: OwnRegistration; now: Date };

export function EventStatusBadge({ event, registration, now }: Props): ReactElement | null {
  const seatCount = getRemainingSeatCount(event);
  const position = registration?.waitingPosition;

  switch (getRegistrationState(event, now, registration?.status)) {
    case 'cancelled':
      return <Badge label="Cancelled" tone="error" />;
    case 'ended':
      return null;
    case 'registered':
      return <Badge label="Registered" tone="success" />;
    case 'waiting':
      return <Badge label={position ? `Waiting · no. ${position}` : 'Waiting'} tone="accent" />;
    case 'closed':
      return <Badge label="Closed" />;
    case 'full':
      return <Badge label="Full" />;
    case 'open':
      return (
        <Badge
          label={seatCount === null ? 'Open' : `${formatCount(seatCount, 'seat')} left`}
          tone="accent"
        />
      );
  }
}
