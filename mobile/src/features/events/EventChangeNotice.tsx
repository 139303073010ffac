import { isEventActive } from '@atiya/core/rules/eventGroup';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

import { formatEventMove } from './eventText';

type Props = { event: SocietyEvent; now: Date };

export function EventChangeNotice({ event, now }: Props): ReactElement | null {
  if (event.cancellationReason !== null) {
    const message = `This event is cancelled. ${event.cancellationReason}`;
    return <Notice tone="error" icon="close-circle-outline" message={message} />;
  }
  const moveMessage = formatEventMove(event);
  if (moveMessage === null || !isEventActive(event, now)) return null;
  return <Notice tone="accent" icon="swap-horizontal-outline" message={moveMessage} />;
}
