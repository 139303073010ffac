import { expect, it } from 'vitest';

import { areConditionsStale, findConditionsAt, listHourStarts } from '../../src/rules/conditions';

it.each([
  ['2027-01-14T15:00:00.000Z', false],
  ['2027-01-14T15:00:00.001Z', true],
])('reports conditions from 12:00 at %s as stale: %s', (now, expected) => {
  expect(areConditionsStale({ fetchedAt: '2027-01-14T12:00:00Z' }, new Date(now))).toBe(expected);
});

it.each([
  ['12:59', undefined],
  ['13:00', 10],
  ['13:59', 10],
  ['14:00', 20],
  ['15:00', undefined],
])('finds the row whose hour contains %s', (time, expectedCloudPct) => {
  const rows = [
    { hourAt: '2027-01-14T13:00:00Z', cloudPct: 10 },
    { hourAt: '2027-01-14T14:00:00Z', cloudPct: 20 },
  ];

  expect(findConditionsAt(rows, new Date(`2027-01-14T${time}Z`))?.cloudPct).toBe(expectedCloudPct);
});

it('lists the aligned hours that lie mostly in a span', () => {
  const span = { startsAt: new Date('2027-01-14T11:16Z'), endsAt: new Date('2027-01-14T13:10Z') };

  expect(listHourStarts(span, new Date('2027-01-14T18:30Z'))).toEqual([
    new Date('2027-01-14T11:30Z'),
    new Date('2027-01-14T12:30Z'),
  ]);
});
