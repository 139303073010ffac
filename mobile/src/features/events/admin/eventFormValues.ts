import type { AdminEvent, EventInput } from '@atiya/core/schemas/event';
import { addCalendarDays, fromWallClock, getCalendarDate } from '@atiya/core/time/timeZone';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInWeek } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { parseNumberInput } from '@/utils/parseNumberInput';

type NumberField = 'lat' | 'lng' | 'capacity';

export type EventFormValues = Omit<EventInput, NumberField> &
  Record<NumberField, string> & {
    /** The saved version that the form started from, or null for a new event. */
    version: number | null;
  };

export function createNewEventValues(now: Date): EventFormValues {
  const date = addCalendarDays(getCalendarDate(now, 'society'), 7);
  return {
    title: '',
    type: 'stargazing',
    description: '',
    startsAt: fromWallClock(date, '18:00', 'society').toISOString(),
    endsAt: fromWallClock(date, '21:00', 'society').toISOString(),
    venue: '',
    lat: '',
    lng: '',
    capacity: '',
    registrationOpen: true,
    calendarSupported: true,
    published: true,
    version: null,
  };
}

export function toEventFormValues(event: AdminEvent): EventFormValues {
  return {
    title: event.title,
    type: event.type,
    description: event.description,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    venue: event.venue,
    lat: String(event.lat ?? ''),
    lng: String(event.lng ?? ''),
    capacity: String(event.capacity ?? ''),
    registrationOpen: event.registrationOpen,
    calendarSupported: event.calendarSupported,
    published: event.published,
    version: event.version,
  };
}

export function shiftEventTimes(values: EventFormValues, offsetMs: number): EventFormValues {
  return {
    ...values,
    startsAt: addMilliseconds(values.startsAt, offsetMs).toISOString(),
    endsAt: addMilliseconds(values.endsAt, offsetMs).toISOString(),
  };
}

/** Returns a draft on the same weekday and hours, in the first week after both `event` and `now`. */
export function createDuplicateValues(event: AdminEvent, now: Date): EventFormValues {
  const elapsedMs = Math.max(differenceInMilliseconds(now, event.startsAt), 0);
  const weekCount = Math.floor(elapsedMs / millisecondsInWeek) + 1;
  return {
    ...shiftEventTimes(toEventFormValues(event), weekCount * millisecondsInWeek),
    registrationOpen: true,
    published: false,
    version: null,
  };
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function getEditedValues(
  values: EventFormValues,
  initialValues: EventFormValues,
): Partial<EventFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field as keyof EventFormValues],
    ),
  );
}

export function toEventInput(values: EventFormValues): EventInput {
  return {
    ...values,
    lat: parseNumberInput(values.lat),
    lng: parseNumberInput(values.lng),
    capacity: parseNumberInput(values.capacity),
  };
}
