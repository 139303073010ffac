import { findTonightDate } from '@atiya/core/astronomy/darkness';
import { IMPHAL } from '@atiya/core/geography/coordinates';
import { hasHourEnded, listHourStarts } from '@atiya/core/rules/conditions';
import { formatCalendarDate, formatInstant } from '@atiya/core/time/formatting';
import { addCalendarDays, type CalendarDate, fromWallClock } from '@atiya/core/time/timeZone';

import type { ChoiceOption } from '@/components/ChoiceProps';
import { parseNumberInput } from '@/utils/parseNumberInput';

import { getNight } from '../sky/nightCache';

type ForecastColumn = 'cloudPct' | 'seeing';

/** Typed text by clock time (`HH:mm`), so that it survives a change of night. */
type ForecastCells = Record<string, Partial<Record<ForecastColumn, string>>>;

export type ForecastValues = { siteIds: string[]; nightDate: CalendarDate; cells: ForecastCells };

/** A value is null until this hour or an earlier one has it, and NaN for text that is no number. */
export type DraftHour = { hourAt: string; clockTime: string } & Record<
  ForecastColumn,
  number | null
>;

const NIGHT_OPTION_COUNT = 3;

function listRemainingHours(nightDate: CalendarDate, now: Date): string[] {
  const { timeline } = getNight(IMPHAL, nightDate);
  return listHourStarts(timeline, fromWallClock(nightDate, '00:00', 'society'))
    .map((hourStart) => hourStart.toISOString())
    .filter((hourAt) => !hasHourEnded(hourAt, now));
}

/** Tonight, or the next night between tonight's last whole hour and sunrise. */
export function findFirstNightDate(now: Date): CalendarDate {
  const date = findTonightDate(IMPHAL, now);
  return listRemainingHours(date, now).length > 0 ? date : addCalendarDays(date, 1);
}

export function listNightOptions(firstDate: CalendarDate): ChoiceOption<CalendarDate>[] {
  return Array.from({ length: NIGHT_OPTION_COUNT }, (_, index) => {
    const value = addCalendarDays(firstDate, index);
    return { value, label: index === 0 ? 'Tonight' : formatCalendarDate(value, 'weekdayDate') };
  });
}

/** An empty cell repeats the hour before it, and is never read as 0. */
export function listDraftHours({ nightDate, cells }: ForecastValues, now: Date): DraftHour[] {
  let cloudPct: number | null = null;
  let seeing: number | null = null;
  return listRemainingHours(nightDate, now).map((hourAt) => {
    const clockTime = formatInstant(hourAt, 'time', 'society');
    cloudPct = parseNumberInput(cells[clockTime]?.cloudPct ?? '') ?? cloudPct;
    seeing = parseNumberInput(cells[clockTime]?.seeing ?? '') ?? seeing;
    return { hourAt, clockTime, cloudPct, seeing };
  });
}
