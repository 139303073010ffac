import { apiMock, renderApp, TEST_MEMBER } from '../support/renderApp';

export function mockEvents(events, registrations = []) {
  apiMock.onGet('/events').reply(200, events);
  apiMock.onGet('/me/registrations').reply(200, registrations);
}

export function renderEventDetail(options = {}) {
  return renderApp('EventDetail', {
    params: { eventId: 'event-1' },
    member: TEST_MEMBER,
    ...options,
  });
}
