import { type Coordinates, IMPHAL } from '@atiya/core/geography/coordinates';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { useMemo } from 'react';

import { useSettingsStore } from '@/state/settingsStore';
import { useSkySelectionStore } from '@/state/skySelectionStore';

export type Site = {
  source: 'default' | 'device' | 'named';
  name: string;
  coordinates: Coordinates;
  /** The zone in which this site's sky times are shown. */
  zone: DisplayZone;
};

const DEFAULT_SITE: Site = {
  source: 'default',
  name: 'Imphal',
  coordinates: IMPHAL,
  zone: 'society',
};

/** Where the user is: the device's location, or Imphal without one. */
export function useCurrentSite(): Site {
  const coordinates = useSettingsStore((settings) => settings.lastCoordinates);
  return useMemo(
    () =>
      coordinates
        ? { source: 'device', name: 'Your location', coordinates, zone: 'device' }
        : DEFAULT_SITE,
    [coordinates],
  );
}

/** The site that the sky tools show: the one chosen from the location chip, or the current one. */
export function useSite(): Site {
  const currentSite = useCurrentSite();
  const namedSite = useSkySelectionStore((selection) => selection.site);
  return useMemo(
    () => (namedSite ? { ...namedSite, source: 'named', zone: 'society' } : currentSite),
    [namedSite, currentSite],
  );
}
