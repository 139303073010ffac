import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

import { type DisplayZone, type Instant, toWallClock } from './timeZone';

/** A month without a zone, as `YYYY-MM`. */
export type CalendarMonth = string;

export function getCalendarMonth(time: Instant, zone: DisplayZone): CalendarMonth {
  return lightFormat(toWallClock(time, zone), 'yyyy-MM');
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return lightFormat(addMonths(new UTCDateMini(`${month}-01`), monthCount), 'yyyy-MM');
}
