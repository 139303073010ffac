import * as z from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';
import { pageQuerySchema } from './page';

const MAX_CAPACITY = 100_000;

const eventTypeSchema = z.enum(['talk', 'workshop', 'stargazing'], 'Choose a type of event');

export type EventType = z.infer<typeof eventTypeSchema>;

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  type: eventTypeSchema,
  description: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  venue: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Null is unlimited. */
  capacity: z.number().nullable(),
  registrationOpen: z.boolean(),
  calendarSupported: z.boolean(),
  registeredCount: z.number(),
  waitingCount: z.number(),
  /** Null unless the event is cancelled. */
  cancellationReason: z.string().nullable(),
  /** The three values before the latest move. All are null for an event that never moved. */
  previousStartsAt: z.string().nullable(),
  previousEndsAt: z.string().nullable(),
  previousVenue: z.string().nullable(),
  /** True once a change of `lat` and `lng` has been announced. */
  coordinatesMoved: z.boolean(),
});

export type SocietyEvent = z.infer<typeof eventSchema>;

export type EventTimes = Pick<SocietyEvent, 'startsAt' | 'endsAt'>;

export const adminEventSchema = eventSchema.extend({ published: z.boolean(), version: z.number() });

export type AdminEvent = z.infer<typeof adminEventSchema>;

export const eventInputSchema = z
  .object({
    title: createRequiredTextSchema(120, 'Enter a title'),
    type: eventTypeSchema,
    description: createTextSchema(4000),
    startsAt: instantSchema,
    endsAt: instantSchema,
    venue: createRequiredTextSchema(160, 'Enter the venue'),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    capacity: z
      .int(`Enter a whole number from 0 to ${MAX_CAPACITY}, or leave it empty`)
      .min(0)
      .max(MAX_CAPACITY)
      .nullable(),
    registrationOpen: z.boolean(),
    calendarSupported: z.boolean(),
    published: z.boolean(),
  })
  .refine(({ startsAt, endsAt }) => new Date(endsAt) > new Date(startsAt), {
    path: ['endsAt'],
    error: 'The end must be after the start',
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    error: 'Enter the latitude too',
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: 'Enter the longitude too',
  });

export type EventInput = z.infer<typeof eventInputSchema>;

export const newEventSchema = eventInputSchema.safeExtend({ id: idSchema });

/** `version` is that of the event that the admin started from. */
export const eventUpdateSchema = eventInputSchema.safeExtend({ version: z.int32() });

export const eventCancellationSchema = z.object({
  reason: createRequiredTextSchema(500, 'Say why the event is cancelled'),
});

export const pastEventQuerySchema = pageQuerySchema.extend({ type: eventTypeSchema.optional() });

/** `current` is upcoming or ongoing. */
export const adminEventQuerySchema = pageQuerySchema.extend({
  period: z.enum(['current', 'past']).default('current'),
});

export type EventPeriod = z.infer<typeof adminEventQuerySchema>['period'];
