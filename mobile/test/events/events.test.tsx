import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createEvent } from '../support/createEvent';
import { refetchOnForeground } from '../support/refetchOnForeground';
import {
  advanceTime,
  apiMock,
  renderApp,
  setNetworkConnected,
  TEST_MEMBER,
} from '../support/renderApp';
import { pressText } from '../support/userActions';
import { mockEvents, renderEventDetail } from './eventSupport';

const WORKSHOP_FIELDS = { id: 'event-2', title: 'Optics', type: 'workshop' };
const MOVED_TIMES = { startsAt: '2027-01-20T08:30:00.000Z', endsAt: '2027-01-20T10:30:00.000Z' };

describe('Events', () => {
  it('filters by type', async () => {
    mockEvents([createEvent(), createEvent(WORKSHOP_FIELDS)]);
    await renderApp('Events');

    await pressText('Workshops');

    expect(screen.getByText('Optics')).toBeOnTheScreen();
    expect(screen.queryByText('Black holes')).not.toBeOnTheScreen();
  });

  it.each([
    ['Ongoing', 2],
    ['Past', 4],
  ])('moves an event to %s after %i minutes offline', async (group, elapsedMinutes) => {
    mockEvents([createEvent({ startsAt: '2027-01-14T15:31:00Z', endsAt: '2027-01-14T15:33:00Z' })]);
    await renderApp('Events');
    await setNetworkConnected(false);

    for (let minute = 0; minute < elapsedMinutes; minute += 1) await advanceTime(60_000);

    expect(screen.getByText('No events in this group')).toBeOnTheScreen();
    await pressText(group);
    expect(screen.getByText('Black holes')).toBeOnTheScreen();
  });
});

describe('past events offline', () => {
  beforeEach(async () => {
    const times = { startsAt: '2026-01-01T08:30Z', endsAt: '2026-01-01T10:30Z' };
    const items = [createEvent(times), createEvent({ ...WORKSHOP_FIELDS, ...times })];
    mockEvents([]);
    apiMock.onGet('/events/past').reply(200, { items, nextCursor: null });
    await renderApp('Events');
    await pressText('Past');
    await setNetworkConnected(false);
  });

  it('opens one that was listed', async () => {
    await pressText('Black holes');

    expect(screen.getByText('An afternoon talk.')).toBeOnTheScreen();
  });

  it('filters them by type', async () => {
    await pressText('Workshops');

    expect(screen.getByText('Optics')).toBeOnTheScreen();
    expect(screen.queryByText('Black holes')).not.toBeOnTheScreen();
  });
});

describe('an event that ends while its screen is open', () => {
  beforeEach(async () => {
    mockEvents([createEvent({ startsAt: '2027-01-14T14:00:00Z', endsAt: '2027-01-14T15:30:30Z' })]);
    await renderEventDetail();
    await advanceTime(60_000);
  });

  it('can no longer be registered for', () => {
    expect(screen.getByText('This event has ended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Closed' })).toBeDisabled();
  });

  it('stays readable when it leaves the list and its own request fails', async () => {
    mockEvents([]);
    apiMock.onGet('/events/event-1').networkError();

    await refetchOnForeground();

    expect(screen.getByText('An afternoon talk.')).toBeOnTheScreen();
  });
});

describe('Event Detail', () => {
  it.each([
    ['Full', { capacity: 0, registeredCount: 0 }, {}],
    ['No seat limit', { capacity: null }, {}],
    ['Closed', { registrationOpen: false }, {}],
    ['Verify your email', {}, { emailVerified: false }],
    [/Your membership is suspended/, {}, { status: 'suspended' }],
    [/meeting point on the map has changed/, { coordinatesMoved: true }, {}],
    [/the sky over Imphal/, { type: 'stargazing' }, {}],
  ])('shows %s for event %o and member %o', async (expectedText, eventFields, memberFields) => {
    mockEvents([createEvent(eventFields)]);

    await renderEventDetail({ member: { ...TEST_MEMBER, ...memberFields } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that an open event was removed', async () => {
    mockEvents([createEvent()]);
    await renderEventDetail();
    mockEvents([]);

    await refetchOnForeground();

    expect(screen.getByText('It may have been removed.')).toBeOnTheScreen();
  });

  it('opens directions to the coordinates of the venue', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockEvents([createEvent({ lat: 25.1167, lng: 94.3667 })]);
    await renderEventDetail();

    await pressText('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('25.1167%2C94.3667'));
  });

  it('shares the details as text', async () => {
    mockEvents([createEvent()]);
    const device = await renderEventDetail();

    fireEvent.press(screen.getByLabelText('Share'));

    expect(device.sharedTexts).toEqual([
      'Black holes\nSun 17 Jan 2027, 14:00 – 16:00 IST\nSociety hall\n\nAn afternoon talk.',
    ]);
  });
});

describe('Add to calendar', () => {
  beforeEach(() => mockEvents([createEvent()]));

  it('is absent for an unsupported event', async () => {
    mockEvents([createEvent({ calendarSupported: false })]);

    await renderEventDetail();

    expect(screen.getByText('Directions')).toBeOnTheScreen();
    expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
  });

  it('offers Settings when permission is denied', async () => {
    await renderEventDetail({ device: { calendarPermission: 'denied' } });

    await pressText('Add to calendar');

    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  });

  it('updates the entry after the event moved', async () => {
    const device = await renderEventDetail();
    await pressText('Add to calendar');
    mockEvents([createEvent(MOVED_TIMES)]);
    await refetchOnForeground();

    await pressText('Add to calendar');

    expect(Object.values(device.calendarEntries)).toMatchObject([
      { startsAt: new Date(MOVED_TIMES.startsAt) },
    ]);
  });

  it('creates the entry again after it was deleted', async () => {
    const device = await renderEventDetail();
    await pressText('Add to calendar');
    device.calendarEntries = {};

    await pressText('Add to calendar');

    expect(Object.values(device.calendarEntries)).toHaveLength(1);
  });
});
