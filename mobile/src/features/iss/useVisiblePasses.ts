import { getOrbitFreshness } from '@atiya/core/astronomy/iss/orbitAge';
import { findVisibleIssPasses, type IssPass } from '@atiya/core/astronomy/iss/passes';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useSlicedComputation } from '@/hooks/useSlicedComputation';
import { showErrorToast } from '@/services/errorToasts';
import { useOrbitStore } from '@/state/orbitStore';

import type { Site } from '../location/useSite';
import { syncPassReminders } from './passReminders';

type VisiblePasses = {
  /** Null when the phone has no element set, or only an expired one. */
  elements: OrbitElements | null;
  /** The passes that have not ended. Undefined without `elements`, and during the search. */
  passes: IssPass[] | undefined;
};

/** Predicts from the saved element set, with no request, and keeps the site's reminders in step. */
export function useVisiblePasses(site: Site, now: Date): VisiblePasses {
  const { reminders } = useDevice();
  const savedElements = useOrbitStore((orbit) => orbit.elements);
  const elements =
    savedElements && getOrbitFreshness(savedElements, now) !== 'expired' ? savedElements : null;
  const { data: passes } = useSlicedComputation(
    ['iss-passes', elements, site.coordinates],
    elements && (() => findVisibleIssPasses(elements, site.coordinates, new Date())),
  );

  useEffect(() => {
    if (passes) syncPassReminders(reminders, passes, site).catch(showErrorToast);
  }, [reminders, passes, site]);

  return { elements, passes: passes?.filter((pass) => pass.endsAt > now) };
}
