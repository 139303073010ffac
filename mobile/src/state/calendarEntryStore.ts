import { createPersistedStore } from './createPersistedStore';

/** The id of the device calendar's entry for each event or sky event that was added. */
export const useCalendarEntryStore = createPersistedStore<Record<string, string>>(
  'calendarEntries',
  {},
);
