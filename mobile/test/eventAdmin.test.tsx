import { screen } from '@testing-library/react-native';

import { apiMock, renderApp, TEST_ADMIN } from './support/renderApp';
import { fillFields } from './support/userActions';

it('searches attendees without regard to letter case', async () => {
  const attendee = { email: 'a@example.org', membershipNo: null, status: 'registered' };
  apiMock.onGet('/admin/events/event-1/attendees').reply(200, [
    { ...attendee, id: '1', name: 'First Member', checkedInAt: null },
    { ...attendee, id: '2', name: 'Second Member', checkedInAt: null },
  ]);
  await renderApp('EventAttendees', { params: { eventId: 'event-1' }, member: TEST_ADMIN });

  await fillFields({ 'Search attendees': ' SECOND' });

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Second Member/);
});
