import { computeOrbitAgeDays, getOrbitFreshness } from '@atiya/core/astronomy/iss/orbitAge';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

type Props = { elements: OrbitElements | null; now: Date };

export function OrbitAgeNotice({ elements, now }: Props): ReactElement | null {
  if (!elements || getOrbitFreshness(elements, now) === 'fresh') return null;
  const ageDays = Math.floor(Math.abs(computeOrbitAgeDays(elements, now)));
  return (
    <Notice
      tone="accent"
      icon="time-outline"
      message={`The orbit is ${ageDays} days old, so a pass may be a little early or late.`}
    />
  );
}
