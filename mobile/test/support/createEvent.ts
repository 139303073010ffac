/** Returns an event as the API sends it: Sunday 17 January, 14:00 to 16:00 in Imphal. */
export function createEvent(overrides = {}) {
  return {
    id: 'event-1',
    title: 'Black holes',
    type: 'talk',
    description: 'An afternoon talk.',
    startsAt: '2027-01-17T08:30:00.000Z',
    endsAt: '2027-01-17T10:30:00.000Z',
    venue: 'Society hall',
    lat: null,
    lng: null,
    capacity: 40,
    registrationOpen: true,
    calendarSupported: true,
    registeredCount: 28,
    waitingCount: 0,
    cancellationReason: null,
    previousStartsAt: null,
    previousEndsAt: null,
    previousVenue: null,
    coordinatesMoved: false,
    ...overrides,
  };
}
