import * as z from 'zod';

// PostgreSQL text cannot hold NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const MAX_INSTANT_LENGTH = '2027-01-01T00:00:00.123456789+05:30'.length;

const DATE_RANGE_MESSAGE = 'Choose a date between 1900 and 2199';

function isInSupportedYears(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '2200';
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character');
}

/** Trimmed text that fails with `emptyMessage` when it is empty. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export const idSchema = z.uuid();

export const idParametersSchema = z.object({ id: idSchema });

export const emailSchema = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.email, 'Enter a valid email address');

export const personNameSchema = createRequiredTextSchema(100, 'Enter your name');

/** An ISO 8601 instant with a zone. The server always answers in UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  // PostgreSQL refuses a timestamp whose fraction of a second has very many digits.
  .max(MAX_INSTANT_LENGTH, 'Choose a date and time')
  .refine(isInSupportedYears, DATE_RANGE_MESSAGE)
  // PostgreSQL refuses offsets of 16 hours or more.
  .refine((instant) => !/[+-](1[5-9]|2\d):\d\d$/.test(instant), 'Choose a valid time zone');

export const calendarDateSchema = z.iso
  .date('Choose a date')
  .refine(isInSupportedYears, DATE_RANGE_MESSAGE);

export const latitudeSchema = z.number('Enter a latitude from −90 to 90').min(-90).max(90);

export const longitudeSchema = z.number('Enter a longitude from −180 to 180').min(-180).max(180);
