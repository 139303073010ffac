import { formatCalendarDate } from '@atiya/core/time/formatting';

import type { SelectedNight } from '@/features/sky/useSelectedNight';

/** "Tonight" or "Sat 6 Feb" */
export function getNightLabel({ night, isTonight }: SelectedNight): string {
  return isTonight ? 'Tonight' : formatCalendarDate(night.date, 'weekdayDate');
}
