import { screen } from '@testing-library/react-native';

import { createEvent } from '../support/createEvent';
import { advanceTime, apiMock, renderApp, TEST_ADMIN, TEST_MEMBER } from '../support/renderApp';
import { fillFields, pressButton, pressText } from '../support/userActions';

function mockSavedEvent(fields = {}) {
  apiMock
    .onGet('/admin/events/event-1')
    .reply(200, createEvent({ published: true, version: 1, ...fields }));
}

function renderEditor(params) {
  return renderApp('EventEditor', { params, member: TEST_ADMIN });
}

describe('a 401 on save', () => {
  async function signInAs(member) {
    apiMock.onPost('/auth/login').reply(200, { token: 'new-token', member });
    await fillFields({ Email: member.email, Password: 'the password' });
    await pressButton('Sign in');
  }

  beforeEach(async () => {
    mockSavedEvent();
    apiMock.onPut().replyOnce(401, { code: 'UNAUTHENTICATED', message: 'Sign in to continue' });
    apiMock.onPut().replyOnce(200, createEvent({ published: true }));
    await renderEditor({ eventId: 'event-1' });
    await fillFields({ Title: 'Neutron stars' });
    await pressButton('Save changes');
  });

  it('saves the edit after the admin signs in again', async () => {
    await signInAs(TEST_ADMIN);

    await pressButton('Save changes');

    expect(JSON.parse(apiMock.history.put[1].data)).toMatchObject({ title: 'Neutron stars' });
    expect(screen.getByText('The event is saved')).toBeOnTheScreen();
  });

  it('closes the form when another member signs in', async () => {
    await signInAs({ ...TEST_MEMBER, id: 'member-2' });

    expect(screen.queryByDisplayValue('Neutron stars')).not.toBeOnTheScreen();
  });
});

describe('a save over a newer edit', () => {
  beforeEach(async () => {
    mockSavedEvent();
    await renderEditor({ eventId: 'event-1' });
    await fillFields({ Title: 'Neutron stars' });
    mockSavedEvent({ capacity: 60, version: 2 });
    apiMock.onPut().reply(409, { code: 'EDIT_CONFLICT', message: 'Another admin changed this' });
    await pressText('Save changes');
  });

  it('shows the refusal and keeps the form', () => {
    expect(screen.getByText('Another admin changed this')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Neutron stars');
  });

  it('saves both admins’ edits after Merge', async () => {
    await pressText('Merge');
    await pressText('Save changes');

    expect(apiMock.history.put.map(({ data }) => JSON.parse(data))).toMatchObject([
      { title: 'Neutron stars', capacity: 40, version: 1 },
      { title: 'Neutron stars', capacity: 60, version: 2 },
    ]);
  });
});

it('duplicates a past event as a draft on the next same weekday', async () => {
  mockSavedEvent({ startsAt: '2026-12-05T12:00:00.000Z', endsAt: '2026-12-05T15:00:00.000Z' });
  await renderEditor({ duplicatedEventId: 'event-1' });

  await pressText('Save draft');

  expect(JSON.parse(apiMock.history.post[0].data)).toMatchObject({
    title: 'Black holes',
    startsAt: '2027-01-16T12:00:00.000Z',
    endsAt: '2027-01-16T15:00:00.000Z',
    published: false,
  });
});

it('fills the venue from a dark-sky spot, and shows the sky there', async () => {
  mockSavedEvent({ startsAt: '2027-02-06T12:00:00.000Z', endsAt: '2027-02-06T17:30:00.000Z' });
  apiMock
    .onGet('/spots')
    .reply(200, [{ id: 'spot-1', name: 'Ukhrul', lat: 25.1167, lng: 94.3667 }]);
  await renderEditor({ eventId: 'event-1' });
  await advanceTime(10);

  await pressText('Ukhrul');
  await advanceTime(500);

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Ukhrul');
  expect(screen.getByText('No Moon, dark from 17:51')).toBeOnTheScreen();
  expect(screen.getByText('Saving emails the change to 28 members.')).toBeOnTheScreen();
});

it('warns when a new venue keeps the coordinates of the old one', async () => {
  mockSavedEvent({ venue: 'Ukhrul', lat: 25.1167, lng: 94.3667 });
  await renderEditor({ eventId: 'event-1' });

  await fillFields({ Venue: 'Society hall' });

  expect(screen.getByText(/Directions still leads to Ukhrul/)).toBeOnTheScreen();
});

it('says that a change of coordinates alone is emailed', async () => {
  mockSavedEvent({ lat: 25.1167, lng: 94.3667 });
  await renderEditor({ eventId: 'event-1' });

  await fillFields({ Latitude: '25.13' });

  expect(screen.getByText('Saving emails the change to 28 members.')).toBeOnTheScreen();
});
