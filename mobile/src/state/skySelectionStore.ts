import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { create } from 'zustand';

export type NamedSite = { name: string; coordinates: Coordinates };

export type TimeSelection = {
  /** The date of the chosen night's evening. Null is tonight. */
  nightDate: CalendarDate | null;
  /** Null follows the clock tonight, and is mid-evening on any other night. */
  sliderTime: Date | null;
};

type SkySelection = TimeSelection & {
  /** Null follows the device's location, or Imphal without one. */
  site: NamedSite | null;
};

export const LIVE_TIME_SELECTION: TimeSelection = { nightDate: null, sliderTime: null };

export const useSkySelectionStore = create<SkySelection>(() => ({
  site: null,
  ...LIVE_TIME_SELECTION,
}));
