import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setSession } from '@/state/sessionStore';
import { useSettingsStore } from '@/state/settingsStore';

import { createEvent } from './support/createEvent';
import { pressText } from './support/userActions';
import {
  advanceTime,
  apiMock,
  renderApp,
  setAppState,
  setNetworkConnected,
  TEST_MEMBER,
} from './support/renderApp';

const REGISTRATION = { eventId: 'event-1', status: 'registered', waitingPosition: null };
const MOVED_TIMES = { startsAt: '2027-01-20T08:30:00.000Z', endsAt: '2027-01-20T10:30:00.000Z' };

function mockEvents(events, registrations = []) {
  apiMock.onGet('/events').reply(200, events);
  apiMock.onGet('/me/registrations').reply(200, registrations);
}

function renderDetail(options = {}) {
  return renderApp('EventDetail', {
    params: { eventId: 'event-1' },
    member: TEST_MEMBER,
    ...options,
  });
}

async function refetchOnForeground() {
  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');
  await advanceTime(10);
  await advanceTime(10);
}

describe('Events', () => {
  it('filters by type', async () => {
    mockEvents([createEvent(), createEvent({ id: 'event-2', title: 'Optics', type: 'workshop' })]);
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

  it('opens a listed past event offline', async () => {
    const pastEvent = createEvent({ startsAt: '2026-01-01T08:30Z', endsAt: '2026-01-01T10:30Z' });
    mockEvents([]);
    apiMock.onGet('/events/past').reply(200, { items: [pastEvent], nextCursor: null });
    await renderApp('Events');
    await pressText('Past');
    await setNetworkConnected(false);

    await pressText('Black holes');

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
    [/the sky over Imphal/, { type: 'stargazing' }, {}],
  ])('shows %s for event %o and member %o', async (expectedText, eventFields, memberFields) => {
    mockEvents([createEvent(eventFields)]);

    await renderDetail({ member: { ...TEST_MEMBER, ...memberFields } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lets a registered member cancel when the event is full and closed', async () => {
    mockEvents([createEvent({ registeredCount: 40, registrationOpen: false })], [REGISTRATION]);
    apiMock.onDelete('/events/event-1/registration').reply(204);
    await renderDetail();

    await pressText('Cancel');
    await pressText('Cancel registration');

    expect(screen.getByText('Your registration is cancelled')).toBeOnTheScreen();
  });

  it('shows a duplicate as registered, even when the refetch fails', async () => {
    mockEvents([createEvent()]);
    await renderDetail();
    apiMock.onPost().reply(409, { code: 'ALREADY_REGISTERED', message: 'Duplicate' });
    apiMock.onGet('/me/registrations').networkError();

    await pressText('Register');

    expect(screen.getByText('Registered')).toBeOnTheScreen();
  });

  it('disables registration offline', async () => {
    mockEvents([createEvent()]);
    await renderDetail();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Needs internet' })).toBeDisabled();
  });

  it('opens directions to the coordinates of the venue', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockEvents([createEvent({ lat: 25.1167, lng: 94.3667 })]);
    await renderDetail();

    await pressText('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('25.1167%2C94.3667'));
  });

  it('shares the details as text', async () => {
    mockEvents([createEvent()]);
    const device = await renderDetail();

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

    await renderDetail();

    expect(screen.getByText('Directions')).toBeOnTheScreen();
    expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
  });

  it('offers Settings when permission is denied', async () => {
    await renderDetail({ device: { calendarPermission: 'denied' } });

    await pressText('Add to calendar');

    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  });

  it('updates the entry after the event moved', async () => {
    const device = await renderDetail();
    await pressText('Add to calendar');
    mockEvents([createEvent(MOVED_TIMES)]);
    await refetchOnForeground();

    await pressText('Add to calendar');

    expect(Object.values(device.calendarEntries)).toMatchObject([
      { startsAt: new Date(MOVED_TIMES.startsAt) },
    ]);
  });

  it('creates the entry again after it was deleted', async () => {
    const device = await renderDetail();
    await pressText('Add to calendar');
    device.calendarEntries = {};

    await pressText('Add to calendar');

    expect(Object.values(device.calendarEntries)).toHaveLength(1);
  });
});

describe('reminders', () => {
  const otherReminder = { id: 'other:1' };
  let device;

  beforeEach(async () => {
    mockEvents([createEvent()]);
    device = await renderDetail({ device: { reminders: [otherReminder] } });
    apiMock.onPost().reply(201, { status: 'registered' });
    mockEvents([createEvent()], [REGISTRATION]);
    await pressText('Register');
    await pressText('Remind me');
  });

  it('are set a day and two hours before, and say to check the app', () => {
    const body = expect.stringContaining('Check the app for changes');

    expect(device.reminders).toMatchObject([
      otherReminder,
      { time: new Date('2027-01-16T08:30:00Z'), body },
      { time: new Date('2027-01-17T06:30:00Z'), body },
    ]);
  });

  it('follow a move, omitting a time that has passed', async () => {
    mockEvents([createEvent({ startsAt: '2027-01-15T08:30:00Z' })], [REGISTRATION]);

    await refetchOnForeground();

    expect(device.reminders).toMatchObject([
      otherReminder,
      { time: new Date('2027-01-15T06:30:00Z') },
    ]);
  });

  it.each([
    [
      'the event is cancelled',
      () => mockEvents([createEvent({ cancellationReason: 'Rain' })], [REGISTRATION]),
    ],
    ['the registration is cancelled', () => mockEvents([createEvent()])],
    ['the member signs out', () => setSession(null)],
    ['the setting is turned off', () => useSettingsStore.setState({ notifyEvents: false })],
  ])('are removed when %s', async (_, applyChange) => {
    await act(async () => applyChange());
    await refetchOnForeground();

    expect(device.reminders).toEqual([otherReminder]);
  });
});
