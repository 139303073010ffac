import { screen } from '@testing-library/react-native';

import { advanceTime, apiMock, renderApp, TEST_ADMIN } from '../support/renderApp';
import { fillFields, pressControl } from '../support/userActions';

const ATTENDEES_URL = '/admin/events/event-1/attendees';

function createAttendee(sequenceNumber, name, status = 'registered') {
  const contact = { email: 'member@example.org', membershipNo: null };
  return {
    ...contact,
    id: String(sequenceNumber),
    sequenceNumber,
    name,
    status,
    checkedInAt: null,
  };
}

const FIRST_PAGE = { items: [createAttendee(1, 'First Member')], nextCursor: 'cursor-1' };
const LAST_PAGE = {
  items: [createAttendee(2, 'Second Member'), createAttendee(3, 'Third Member', 'waiting')],
  nextCursor: null,
};

async function renderAttendees(lastPageResponse = [200, LAST_PAGE]) {
  apiMock
    .onGet(ATTENDEES_URL)
    .reply(({ params }) => (params.cursor ? lastPageResponse : [200, FIRST_PAGE]));
  await renderApp('EventAttendees', { params: { eventId: 'event-1' }, member: TEST_ADMIN });
  await advanceTime(100);
}

it('counts the attendees of every page', async () => {
  await renderAttendees();

  expect(screen.getByText('0 of 2 checked in, 1 waiting')).toBeOnTheScreen();
});

it('shows no partial list when a later page fails', async () => {
  await renderAttendees([403, { code: 'NOT_ADMIN', message: 'Only admins can do this' }]);

  expect(screen.getByText('Only admins can do this')).toBeOnTheScreen();
  expect(screen.queryByText('First Member')).toBeNull();
});

it('searches every page with no signal, in any letter case', async () => {
  await renderAttendees();
  apiMock.onGet(ATTENDEES_URL).networkError();

  await fillFields({ 'Search attendees': ' SECOND' });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Second Member/);
});

it('shows a saved check-in when the refetch after it fails', async () => {
  await renderAttendees();
  apiMock
    .onPut('/admin/registrations/2/check-in')
    .reply(200, { checkedInAt: '2027-02-06T12:00:00Z' });
  apiMock.onGet(ATTENDEES_URL).networkError();

  await pressControl('checkbox', /Second Member/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Second Member/);
});
