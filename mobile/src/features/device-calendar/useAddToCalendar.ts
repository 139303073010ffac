import { SOCIETY_TIME_ZONE } from '@atiya/core/time/timeZone';
import { useMutation } from '@tanstack/react-query';

import type { CalendarAdapter, DeviceCalendarEntry } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import { showErrorToast, showPermissionToast } from '@/services/errorToasts';
import { useCalendarEntryStore } from '@/state/calendarEntryStore';
import { showToast } from '@/state/toastStore';

/** `sourceId` identifies what the entry is for, so that adding it again updates the same entry. */
type CalendarItem = Omit<DeviceCalendarEntry, 'timeZone'> & { sourceId: string };

async function addToCalendar(
  calendar: CalendarAdapter,
  { sourceId, ...entry }: CalendarItem,
): Promise<void> {
  if (!(await calendar.requestPermission())) {
    return showPermissionToast('Allow calendar access to add this');
  }
  const existingId = useCalendarEntryStore.getState()[sourceId];
  const entryId = await calendar.saveEntry({ ...entry, timeZone: SOCIETY_TIME_ZONE }, existingId);
  useCalendarEntryStore.setState({ [sourceId]: entryId });
  showToast(entryId === existingId ? 'Your calendar is up to date' : 'Added to your calendar');
}

export function useAddToCalendar(): (item: CalendarItem) => void {
  const { calendar } = useDevice();
  return useMutation({
    // Mutations in one scope run in series, so a double tap finds the first tap's entry.
    scope: { id: 'deviceCalendar' },
    mutationFn: (item: CalendarItem) => addToCalendar(calendar, item),
    onError: (error) => showErrorToast(error),
  }).mutate;
}
