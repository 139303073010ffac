import type { AdminEvent } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';

type Props = { event: AdminEvent };

export function AdminEventBadge({ event }: Props): ReactElement {
  if (event.cancellationReason !== null) return <Badge label="Cancelled" tone="error" />;
  if (!event.published) return <Badge label="Draft" />;
  return <Badge label={`${event.registeredCount} registered`} tone="accent" />;
}
