import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { setSession } from '@/state/sessionStore';
import { useSettingsStore } from '@/state/settingsStore';

import { createEvent } from '../support/createEvent';
import { refetchOnForeground } from '../support/refetchOnForeground';
import {
  advanceTime,
  apiMock,
  renderApp,
  setAppState,
  setNetworkConnected,
  TEST_MEMBER,
} from '../support/renderApp';
import { fillFields, pressButton, pressText } from '../support/userActions';
import { mockEvents, renderEventDetail } from './eventSupport';

const REGISTRATION = { eventId: 'event-1', status: 'registered', waitingPosition: null };

describe('registration', () => {
  it('lets a registered member cancel when the event is full and closed', async () => {
    mockEvents([createEvent({ registeredCount: 40, registrationOpen: false })], [REGISTRATION]);
    apiMock.onDelete('/events/event-1/registration').reply(204);
    await renderEventDetail();

    await pressText('Cancel');
    await pressText('Cancel registration');

    expect(screen.getByText('Your registration is cancelled')).toBeOnTheScreen();
  });

  it('shows a duplicate as registered, even when the refetch fails', async () => {
    mockEvents([createEvent()]);
    await renderEventDetail();
    apiMock.onPost().reply(409, { code: 'ALREADY_REGISTERED', message: 'Duplicate' });
    apiMock.onGet('/me/registrations').networkError();

    await pressText('Register');

    expect(screen.getByText('Registered')).toBeOnTheScreen();
  });

  it('disables registration offline', async () => {
    mockEvents([createEvent()]);
    await renderEventDetail();

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Needs internet' })).toBeDisabled();
  });

  it('sends one request for a double tap on Register', async () => {
    mockEvents([createEvent()]);
    apiMock.onPost().reply(201, { status: 'registered' });
    await renderEventDetail();

    fireEvent.press(screen.getByText('Register'));
    await pressText('Register');

    expect(apiMock.history.post).toHaveLength(1);
  });

  it('confirms the seat when the refetch after it never answers', async () => {
    mockEvents([createEvent()]);
    await renderEventDetail();
    apiMock.onPost().reply(201, { status: 'registered' });
    apiMock.onGet('/me/registrations').reply(() => new Promise(() => {}));

    await pressText('Register');
    await advanceTime(3000);

    expect(screen.getByText('You have a seat')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
  });

  it('shows the seat when the member’s registrations have never loaded', async () => {
    mockEvents([createEvent()]);
    apiMock.onGet('/me/registrations').networkError();
    apiMock.onPost().reply(201, { status: 'registered' });
    await renderEventDetail();

    await pressText('Register');

    expect(screen.getByText('Registered')).toBeOnTheScreen();
  });

  it('explains a suspension that happened while the screen was open', async () => {
    mockEvents([createEvent()]);
    await renderEventDetail();
    apiMock.onGet('/me').reply(200, { ...TEST_MEMBER, status: 'suspended' });
    apiMock.onPost().reply(403, { code: 'SUSPENDED', message: 'Suspended' });

    await pressText('Register');

    expect(screen.getByText(/Your membership is suspended/)).toBeOnTheScreen();
    expect(screen.queryByText('Register')).not.toBeOnTheScreen();
  });

  it('does not show one member’s seats to the next who signs in', async () => {
    mockEvents([createEvent()], [REGISTRATION]);
    await renderApp('Profile', { member: TEST_MEMBER });
    mockEvents([createEvent()]);
    apiMock.onPost().reply(200, { token: 'other', member: { ...TEST_MEMBER, id: 'member-2' } });

    await pressButton('Sign out');
    await pressButton('Sign out');
    await fillFields({ Email: 'other@example.org', Password: 'the password' });
    await pressButton('Sign in');

    expect(screen.getByText('Nothing booked yet')).toBeOnTheScreen();
  });
});

describe('a waiting member', () => {
  const fullEvent = createEvent({ registeredCount: 40, waitingCount: 1 });

  beforeEach(async () => {
    mockEvents([fullEvent], [{ ...REGISTRATION, status: 'waiting', waitingPosition: 1 }]);
    await renderEventDetail();
  });

  it('sees a promotion within a minute', async () => {
    mockEvents([fullEvent], [REGISTRATION]);

    await advanceTime(60_010);

    expect(screen.getByText('Registered')).toBeOnTheScreen();
  });

  it('sends no request from the background', async () => {
    await setAppState('background');
    apiMock.resetHistory();

    await advanceTime(120_000);

    expect(apiMock.history.get).toEqual([]);
  });
});

describe('reminders', () => {
  const otherReminder = { id: 'other:1' };
  let device;

  beforeEach(async () => {
    mockEvents([createEvent()]);
    device = await renderEventDetail({ device: { reminders: [otherReminder] } });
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

  it('are turned off when the notification permission is revoked', async () => {
    device.reminderPermission = 'denied';

    await refetchOnForeground();

    expect(useSettingsStore.getState().notifyEvents).toBe(false);
  });

  it('are kept by a restart offline', async () => {
    const expectedReminders = [...device.reminders];
    // The cache is written to storage after a delay.
    await advanceTime(5000);
    screen.unmount();
    queryClient.clear();
    await setNetworkConnected(false);

    device = await renderEventDetail({ device });

    expect(screen.getByText('Registered')).toBeOnTheScreen();
    expect(device.reminders).toEqual(expectedReminders);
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
