import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { create } from 'zustand';

export type NamedSite = { name: string; coordinates: Coordinates };

type SkySelection = {
  /** Null follows the device's location, or Imphal without one. */
  site: NamedSite | null;
  /** The date of the chosen night's evening. Null is tonight. */
  nightDate: CalendarDate | null;
};

export const useSkySelectionStore = create<SkySelection>(() => ({ site: null, nightDate: null }));
