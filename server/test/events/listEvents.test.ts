import { beforeEach, describe, expect, it } from 'vitest';

import { getIds } from '../support/eventRequests';
import { insertEvent } from '../support/insertEvent';
import { insertAdmin } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, clock, sendRequest } = await setUpTestBackend();

beforeEach(() => clock.setNow('2027-01-14T12:00:00Z'));

describe('GET /events', () => {
  it('lists the published events that are not past, by start time', async () => {
    const upcoming = await insertEvent(database, { startsAt: '2027-02-01T12:00:00Z' });
    const endingNow = await insertEvent(database, { startsAt: '2027-01-14T10:00:00Z' });
    await insertEvent(database, { startsAt: '2027-01-14T09:59:59Z' });

    const response = await sendRequest('GET', '/events');

    expect(getIds(response.json())).toEqual([endingNow.id, upcoming.id]);
  });

  it('returns 304 when the list is unchanged', async () => {
    await insertEvent(database, { startsAt: '2027-02-01T12:00:00Z' });
    const { etag } = (await sendRequest('GET', '/events')).headers;

    const response = await sendRequest('GET', '/events', { headers: { 'if-none-match': etag } });

    expect(response).toMatchObject({ statusCode: 304, body: '' });
  });
});

describe('GET /events/past', () => {
  it('pages through one type, newest first', async () => {
    const workshops = [];
    for (let day = 31; day >= 1; day -= 1) {
      const startsAt = new Date(Date.UTC(2026, 11, day)).toISOString();
      workshops.push(await insertEvent(database, { type: 'workshop', startsAt }));
      await insertEvent(database, { type: 'talk', startsAt });
    }

    const firstPage = (await sendRequest('GET', '/events/past?type=workshop')).json();
    const lastPage = (
      await sendRequest('GET', `/events/past?type=workshop&cursor=${firstPage.nextCursor}`)
    ).json();

    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(getIds(workshops));
    expect(lastPage.nextCursor).toBeNull();
  });

  it('names the field when the type is unknown', async () => {
    const response = await sendRequest('GET', '/events/past?type=party');

    expect(response.json().fieldErrors).toEqual({ type: 'Choose a type of event' });
  });
});

it('hides drafts from every public route, even with an admin token', async () => {
  const draft = await insertEvent(database, { published: false, startsAt: '2027-02-01T12:00:00Z' });
  await insertEvent(database, { published: false, startsAt: '2026-02-01T12:00:00Z' });
  const member = await insertAdmin(database);

  const [current, past, detail] = await Promise.all(
    ['/events', '/events/past', `/events/${draft.id}`].map((url) =>
      sendRequest('GET', url, { member }),
    ),
  );

  expect(current.json()).toEqual([]);
  expect(past.json().items).toEqual([]);
  expect(detail.statusCode).toBe(404);
});

it('returns a past event by id', async () => {
  const event = await insertEvent(database, { startsAt: '2026-02-01T12:00:00Z' });

  const response = await sendRequest('GET', `/events/${event.id}`);

  expect(response.json()).toMatchObject({ id: event.id, endsAt: '2026-02-01T14:00:00.000Z' });
});

it('returns 404 for a malformed id', async () => {
  expect((await sendRequest('GET', '/events/not-an-id')).statusCode).toBe(404);
});
