import { millisecondsInHour } from 'date-fns/constants';

import type { CalendarMonth } from '../time/calendarMonth';
import { addCalendarDays, type CalendarDate } from '../time/timeZone';
import { computeMoonPhase, type MoonPhase } from './moonPhase';
import { computeNight } from './night';
import type { Observer } from './observer';
import { getDurationMs } from './timeSpan';

export type NightSummary = {
  date: CalendarDate;
  /** At local mean midnight. */
  moonPhase: MoonPhase;
  darkHours: number;
  moonlessHours: number;
};

export function listMonthDates(month: CalendarMonth): CalendarDate[] {
  return Array.from({ length: 31 }, (_, index) => addCalendarDays(`${month}-01`, index)).filter(
    (date) => date.startsWith(month),
  );
}

/** Summarises each night of `month`, yielding after each one. */
export function* computeMonthOfNights(
  observer: Observer,
  month: CalendarMonth,
): Generator<void, NightSummary[]> {
  const summaries: NightSummary[] = [];
  for (const date of listMonthDates(month)) {
    const { frame, darkness, moonlessSpans } = computeNight(observer, date);
    const moonlessMs = moonlessSpans.reduce((totalMs, span) => totalMs + getDurationMs(span), 0);
    summaries.push({
      date,
      moonPhase: computeMoonPhase(new Date(frame.midnightMs)),
      darkHours: darkness ? getDurationMs(darkness) / millisecondsInHour : 0,
      moonlessHours: moonlessMs / millisecondsInHour,
    });
    yield;
  }
  return summaries;
}
