import { millisecondsInDay } from 'date-fns/constants';

import { listNextMoonQuarters } from '../moonQuarters';
import { assessBodyVisibility } from './bodyVisibility';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type SkyCalendarEntry,
} from './entry';

const NEW_MOON_VISIBILITY = {
  isVisible: false,
  visibilityNote: 'The Moon is out of sight, so the nights around this date are free of moonlight.',
};

export function* findQuarterEntries(context: CalendarContext): EntryTask {
  const endMs = Math.max(...context.gridTimesMs);
  const entries: SkyCalendarEntry[] = [];
  let searchStartMs = Math.min(...context.gridTimesMs);
  while (searchStartMs < endMs) {
    for (const { phaseName, time } of listNextMoonQuarters(new Date(searchStartMs))) {
      const timeMs = time.getTime();
      searchStartMs = timeMs + millisecondsInDay;
      if (timeMs > endMs) break;
      yield;
      entries.push({
        id: createEntryId(phaseName, timeMs),
        type: 'moon_quarter',
        title: phaseName,
        peakAt: time,
        ...(phaseName === 'New Moon'
          ? NEW_MOON_VISIBILITY
          : assessBodyVisibility(context, timeMs, 'Moon')),
      });
    }
  }
  return entries;
}
