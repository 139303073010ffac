import type { CalendarDate } from '@atiya/core/time/timeZone';

/** Options of `selectPage` for a table that is listed by its `date` column, latest first. */
export const DATE_PAGE_OPTIONS = {
  timeColumn: 'date',
  idColumn: 'id',
  direction: 'desc',
  // A cursor holds an instant. PostgreSQL drops its time when it reads the value as a date.
  getTime: ({ date }: { date: CalendarDate }): string => `${date}T00:00:00Z`,
} as const;
