import * as z from 'zod';

import { instantSchema, latitudeSchema, longitudeSchema } from './fields';

const MAX_SITE_COUNT = 100;
const MAX_HOUR_COUNT = 48;

export const cloudPctSchema = z.int('Enter cloud as a whole number from 0 to 100').min(0).max(100);

export const forecastSeeingSchema = z.int('Enter seeing from 1 to 5').min(1).max(5);

/** The forecast for the 60 minutes from `hourAt`, which may start at any minute. */
const forecastHourSchema = z.object({
  hourAt: instantSchema,
  cloudPct: cloudPctSchema,
  seeing: forecastSeeingSchema,
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;

/** `fetchedAt` is the time at which the society entered the forecast. */
export const hourlyConditionsSchema = forecastHourSchema.extend({ fetchedAt: instantSchema });

export type HourlyConditions = z.infer<typeof hourlyConditionsSchema>;

// `z.coerce` would read an empty parameter as 0.
const numberParameterSchema = z
  .string('Enter a number')
  .regex(z.regexes.number, 'Enter a number')
  .transform(Number);

export const conditionsQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lng: numberParameterSchema.pipe(longitudeSchema),
});

/** The same `hours` are saved for each of `sites`. */
export const forecastInputSchema = z.object({
  sites: z
    .array(z.object({ lat: latitudeSchema, lng: longitudeSchema }))
    .min(1, 'Choose at least one site')
    .max(MAX_SITE_COUNT, `Choose at most ${MAX_SITE_COUNT} sites`),
  hours: z
    .array(forecastHourSchema)
    .min(1, 'Enter at least one hour')
    .max(MAX_HOUR_COUNT, `Enter at most ${MAX_HOUR_COUNT} hours`),
});

export type ForecastInput = z.infer<typeof forecastInputSchema>;

export const savedForecastSchema = z.object({
  siteCount: z.int(),
  rowCount: z.int(),
  /** Rows that were left out for being more than a day old. */
  skippedRowCount: z.int(),
  firstHourAt: instantSchema,
  lastHourAt: instantSchema,
});

export type SavedForecast = z.infer<typeof savedForecastSchema>;
