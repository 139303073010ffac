import { describe, expect, it } from 'vitest';

import { getEventGroup } from '../../src/rules/eventGroup';
import { haveCoordinatesMoved } from '../../src/rules/eventMove';
import { getRegistrationState } from '../../src/rules/registration';
import { formatEventDates, formatEventSchedule } from '../../src/time/eventTimes';

const EVENT = {
  startsAt: '2027-02-06T22:00:00+05:30',
  endsAt: '2027-02-07T02:00:00+05:30',
  capacity: 2,
  registeredCount: 0,
  registrationOpen: true,
  cancellationReason: null,
};
const BEFORE_START = '2027-02-06T21:59:59+05:30';
const AFTER_END = '2027-02-07T02:00:01+05:30';

it.each([
  [BEFORE_START, 'upcoming'],
  [EVENT.startsAt, 'ongoing'],
  ['2027-02-07T00:30:00+05:30', 'ongoing'],
  [EVENT.endsAt, 'ongoing'],
  [AFTER_END, 'past'],
])('groups an event from 22:00 to 02:00 at %s as %s', (now, expectedGroup) => {
  expect(getEventGroup(EVENT, new Date(now))).toBe(expectedGroup);
});

it.each([
  ['open', {}, undefined, BEFORE_START],
  ['open', {}, undefined, EVENT.endsAt],
  ['open', { capacity: null, registeredCount: 900 }, undefined, BEFORE_START],
  ['full', { capacity: 0 }, undefined, BEFORE_START],
  ['full', { registeredCount: 2 }, undefined, BEFORE_START],
  ['closed', { registrationOpen: false }, undefined, BEFORE_START],
  ['registered', { registeredCount: 2, registrationOpen: false }, 'registered', BEFORE_START],
  ['waiting', { registrationOpen: false }, 'waiting', BEFORE_START],
  ['open', {}, 'waiting', EVENT.startsAt],
  ['ended', {}, 'registered', AFTER_END],
  ['cancelled', { cancellationReason: 'Rain' }, 'registered', BEFORE_START],
])(
  'returns the state %s for %o and own status %s at %s',
  (expectedState, fields, ownStatus, now) => {
    expect(getRegistrationState({ ...EVENT, ...fields }, new Date(now), ownStatus)).toBe(
      expectedState,
    );
  },
);

it.each([
  [{ lat: 25.12, lng: 94.363 }, true],
  [{ lat: 25.117, lng: 94.36 }, true],
  [{ lat: 25.12, lng: 94.361 }, false],
  [{ lat: null, lng: null }, false],
])('reports a change from 25.12, 94.36 to %o as a move: %s', (coordinates, expectedResult) => {
  expect(haveCoordinatesMoved({ lat: 25.12, lng: 94.36 }, coordinates)).toBe(expectedResult);
});

describe('event times', () => {
  const eveningEvent = { ...EVENT, endsAt: '2027-02-06T23:30:00+05:30' };

  it.each([
    ['Saturday 6 February', eveningEvent, BEFORE_START],
    ['Sat 6 Feb 2027', eveningEvent, '2028-01-01T00:00:00+05:30'],
    ['Sat 6 Feb – Sun 7 Feb', EVENT, BEFORE_START],
  ])('formats the dates as %s', (expectedText, event, now) => {
    expect(formatEventDates(event, new Date(now))).toBe(expectedText);
  });

  it.each([
    ['Sat 6 Feb 2027, 22:00 – 23:30 IST', eveningEvent],
    ['Sat 6 Feb 2027, 22:00 – Sun 7 Feb 2027, 02:00 IST', EVENT],
  ])('formats the schedule as %s', (expectedText, event) => {
    expect(formatEventSchedule(event)).toBe(expectedText);
  });
});
