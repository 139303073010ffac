import { expect, it } from 'vitest';

import {
  emailSchema,
  instantSchema,
  latitudeSchema,
  personNameSchema,
} from '../../src/schemas/fields';

it('trims and lower-cases an email address', () => {
  expect(emailSchema.parse(' Member@Example.ORG ')).toBe('member@example.org');
});

it.each(['ꯊꯣꯏꯕꯤ', 'থোইবী', 'Thoibi', 'Thoibi 🔭'])('accepts the name %s as typed', (name) => {
  expect(personNameSchema.parse(name)).toBe(name);
});

it.each([
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\uD83Db'],
])('rejects text containing %s', (_description, text) => {
  expect(personNameSchema.safeParse(text).success).toBe(false);
});

it.each(['0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:00', '2027-01-01T00:00:00'])(
  'rejects the instant %s',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

it('names the valid range when a latitude is outside it', () => {
  expect(latitudeSchema.safeParse(124.8).error.issues[0].message).toBe(
    'Enter a latitude from −90 to 90',
  );
});
