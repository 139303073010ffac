import { computeSkyCalendar } from '../../../src/astronomy/calendar/skyCalendar';
import { IMPHAL } from '../../../src/geography/coordinates';
import { runToCompletion } from '../../support/runToCompletion';

export function listMonthEntries(month, observer = IMPHAL, zone = 'society') {
  return runToCompletion(computeSkyCalendar(month, observer, zone));
}

export function listYearEntries(year) {
  return Array.from({ length: 12 }, (_, index) =>
    listMonthEntries(`${year}-${String(index + 1).padStart(2, '0')}`),
  ).flat();
}
