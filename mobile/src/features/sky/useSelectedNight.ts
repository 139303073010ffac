import { findTonightDate } from '@atiya/core/astronomy/darkness';
import type { Night } from '@atiya/core/astronomy/night';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { useMemo } from 'react';

import { type Site, useSite } from '@/features/location/useSite';
import { useNow } from '@/hooks/useNow';
import { useSkySelectionStore } from '@/state/skySelectionStore';

import { getNight } from './nightCache';

export type SelectedNight = { site: Site; night: Night; isTonight: boolean; now: Date };

/** The night that begins on `nightDate`, or tonight if it is null. */
export function useNight(site: Site, nightDate: CalendarDate | null): SelectedNight {
  const now = useNow();

  return useMemo(() => {
    const tonightDate = findTonightDate(site.coordinates, now);
    const night = getNight(site.coordinates, nightDate ?? tonightDate);
    return { site, night, isTonight: night.date === tonightDate, now };
  }, [site, nightDate, now]);
}

export function useTonight(site: Site): SelectedNight {
  return useNight(site, null);
}

/** The site and night chosen on the Sky tab. */
export function useSelectedNight(): SelectedNight {
  const nightDate = useSkySelectionStore((selection) => selection.nightDate);
  return useNight(useSite(), nightDate);
}
