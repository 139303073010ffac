import type { RegistrationState } from '@atiya/core/rules/registration';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { formatCount } from '@/utils/formatCount';

import { formatRemainingSeats } from './eventText';
import { SeatMeter } from './SeatMeter';

type Props = {
  event: SocietyEvent;
  state: RegistrationState;
  canJoinWaitingList: boolean;
  waitingPosition?: number | null;
};

export function RegistrationSummary({
  event,
  state,
  canJoinWaitingList,
  waitingPosition,
}: Props): ReactElement {
  if (canJoinWaitingList) {
    return (
      <>
        <AppText variant="value">Full</AppText>
        <AppText variant="secondary">
          {`${formatCount(event.registeredCount, 'seat')} · ${event.waitingCount} waiting`}
        </AppText>
      </>
    );
  }

  switch (state) {
    case 'cancelled':
      return <AppText variant="label">Not going ahead</AppText>;
    case 'ended':
      return <AppText variant="label">This event has ended</AppText>;
    case 'registered':
      return (
        <>
          <AppText variant="value" color="success">
            Registered
          </AppText>
          <AppText variant="secondary">{formatRemainingSeats(event)}</AppText>
        </>
      );
    case 'waiting':
      return (
        <>
          <AppText variant="value" color="accentText">
            {waitingPosition ? `No. ${waitingPosition} in line` : 'In line'}
          </AppText>
          <AppText variant="secondary">
            {event.registrationOpen
              ? `Full · ${event.waitingCount} waiting`
              : 'Paused while registration is closed'}
          </AppText>
        </>
      );
    default:
      return <SeatMeter event={event} />;
  }
}
