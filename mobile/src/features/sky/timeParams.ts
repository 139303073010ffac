import type { CalendarDate } from '@atiya/core/time/timeZone';

import { type TimeSelection, useSkySelectionStore } from '@/state/skySelectionStore';

import type { SkyMoment } from './skyMoment';

/** A `TimeSelection` as route parameters. Without `nightDate`, the Sky tab's selection applies. */
export type TimeParams = { nightDate?: CalendarDate | null; time?: string };

export function createTimeParams({ night, time, isLive }: SkyMoment): TimeParams {
  return isLive ? { nightDate: null } : { nightDate: night.date, time: time.toISOString() };
}

export function resolveTimeParams({ nightDate, time }: TimeParams = {}): TimeSelection {
  if (nightDate === undefined) return useSkySelectionStore.getState();
  return { nightDate, sliderTime: time === undefined ? null : new Date(time) };
}
