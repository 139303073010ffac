import { MoonPhase } from 'astronomy-engine';

import { normalizeSignedDegrees } from '../angles';
import { PRINCIPAL_PHASE_NAMES } from '../moonPhase';
import { assessBodyVisibility } from './bodyVisibility';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type SkyCalendarEntry,
} from './entry';
import { memoizeByTime } from './ephemeris';
import { findRootsMs } from './eventSearch';

const NEW_MOON_VISIBILITY = {
  isVisible: false,
  visibilityNote: 'The Moon is out of sight, so the nights around this date are free of moonlight.',
};

export function* findQuarterEntries(context: CalendarContext): EntryTask {
  const getPhaseDegrees = memoizeByTime(MoonPhase);
  const entries: SkyCalendarEntry[] = [];
  for (const [quarterIndex, title] of PRINCIPAL_PHASE_NAMES.entries()) {
    const timesMs = findRootsMs(context.gridTimesMs, (timeMs) =>
      normalizeSignedDegrees(getPhaseDegrees(timeMs) - 90 * quarterIndex),
    );
    for (const timeMs of timesMs) {
      yield;
      entries.push({
        id: createEntryId(title, timeMs),
        type: 'moon_quarter',
        title,
        peakAt: new Date(timeMs),
        ...(title === 'New Moon'
          ? NEW_MOON_VISIBILITY
          : assessBodyVisibility(context, timeMs, 'Moon')),
      });
    }
  }
  return entries;
}
