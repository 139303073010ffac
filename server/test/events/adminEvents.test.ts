import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createEventRequests, getIds } from '../support/eventRequests';
import { createEventInput, insertAttendees, insertEvent } from '../support/insertEvent';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, clock, runJobs, sendAdminRequest } = backend;
const { putEvent, cancelEvent, getEventRow } = createEventRequests(backend);

const PAST_START = '2020-01-01T12:00:00Z';
const COORDINATES = { lat: 25.12, lng: 94.36 };

async function insertOversubscribedEvent(fields = {}) {
  const event = await insertEvent(database, { capacity: 1, ...fields });
  const [registered] = await insertAttendees(database, event, 'registered', 1);
  const [waiting] = await insertAttendees(database, event, 'waiting', 1);
  await insertAttendees(database, event, 'cancelled', 1);
  return { event, emails: [registered.email, waiting.email].sort() };
}

describe('creating', () => {
  it('keeps one event with the latest fields when a request is retried', async () => {
    const input = createEventInput({ id: randomUUID(), published: false });
    await sendAdminRequest('POST', '/admin/events', input);

    await sendAdminRequest('POST', '/admin/events', { ...input, title: 'Corrected' });

    const { items } = (await sendAdminRequest('GET', '/admin/events')).json();
    expect(items).toMatchObject([{ id: input.id, title: 'Corrected', published: false }]);
  });

  it.each([
    ['endsAt', { endsAt: PAST_START }],
    ['startsAt', { startsAt: '9999-01-01T00:00:00Z' }],
    ['title', { title: '  ' }],
    ['venue', { venue: 'Hall\0' }],
    ['capacity', { capacity: -1 }],
    ['capacity', { capacity: 1.5 }],
    ['capacity', { capacity: 2 ** 40 }],
    ['lat', { lat: 124.8, lng: 93.9 }],
    ['lng', { lat: 24.8 }],
  ])('names %s when refusing %o', async (expectedField, fields) => {
    const input = createEventInput({ id: randomUUID(), ...fields });

    const response = await sendAdminRequest('POST', '/admin/events', input);

    expect(response.statusCode).toBe(400);
    expect(response.json().fieldErrors).toHaveProperty(expectedField);
  });
});

it('lists past events apart from current ones', async () => {
  const pastEvent = await insertEvent(database, { startsAt: PAST_START });
  await insertEvent(database);

  const response = await sendAdminRequest('GET', '/admin/events?period=past');

  expect(getIds(response.json().items)).toEqual([pastEvent.id]);
});

describe('editing', () => {
  it('refuses a capacity below the seats taken, naming the count', async () => {
    const event = await insertEvent(database, { capacity: 5 });
    await insertAttendees(database, event, 'registered', 3);

    const response = await putEvent(event, { capacity: 2 });

    expect(response.json().fieldErrors.capacity).toContain('3 seats are already taken');
  });

  it('refuses a save over a newer edit', async () => {
    const event = await insertEvent(database);
    await putEvent(event, { title: 'First edit' });

    const response = await putEvent(event, { title: 'Second edit' });

    expect([response.statusCode, response.json().code]).toEqual([409, 'EDIT_CONFLICT']);
    expect(await getEventRow(event)).toMatchObject({ title: 'First edit' });
  });

  it('accepts a repeated save without sending its mail again', async () => {
    const { event } = await insertOversubscribedEvent();
    await putEvent(event, { venue: 'Ukhrul' });

    const response = await putEvent(event, { venue: 'Ukhrul' });

    expect(response.statusCode).toBe(200);
    expect(await runJobs()).toHaveLength(2);
  });

  it('refuses to unpublish an event that has registrations', async () => {
    const { event } = await insertOversubscribedEvent();

    const response = await putEvent(event, { published: false });

    expect(response.json().fieldErrors).toHaveProperty('published');
  });
});

describe('moving', () => {
  it('emails everyone registered or waiting the new and the previous times', async () => {
    clock.setNow('2027-01-14T12:00:00Z');
    const { event, emails } = await insertOversubscribedEvent({ startsAt: '2027-02-06T12:00:00Z' });

    await putEvent(event, { startsAt: '2027-02-07T16:30:00Z', endsAt: '2027-02-07T20:30:00Z' });

    const mails = await runJobs();
    expect(mails.map((mail) => mail.recipient).sort()).toEqual(emails);
    expect(mails[0].body).toContain('Sun 7 Feb 2027, 22:00 – Mon 8 Feb 2027, 02:00 IST');
    expect(mails[0].body).toContain('Before the change:\nWhen: Sat 6 Feb 2027, 17:30 – 19:30 IST');
  });

  it('publishes the previous venue', async () => {
    await putEvent(await insertEvent(database), { venue: 'Ukhrul' });

    const response = await backend.sendRequest('GET', '/events');

    expect(response.json()).toMatchObject([{ venue: 'Ukhrul', previousVenue: 'Society hall' }]);
  });

  it('emails and publishes a move of the coordinates alone', async () => {
    const { event, emails } = await insertOversubscribedEvent(COORDINATES);

    const response = await putEvent(event, { lng: 94.363 });

    const mails = await runJobs();
    expect(response.json().coordinatesMoved).toBe(true);
    expect(mails.map((mail) => mail.recipient).sort()).toEqual(emails);
    expect(mails[0].body).toContain('The meeting point on the map has changed');
  });

  it.each([
    ['added coordinates', {}, COORDINATES],
    ['removed coordinates', COORDINATES, { lat: null, lng: null }],
    ['coordinates corrected by 100 m', COORDINATES, { lng: 94.361 }],
    ['a new description', {}, { description: 'Bring a torch.' }],
    ['a correction to a past event', { startsAt: PAST_START }, { venue: 'Ukhrul' }],
  ])('sends no mail for %s', async (_, fields, changes) => {
    const { event } = await insertOversubscribedEvent(fields);

    const response = await putEvent(event, changes);

    expect(response.json()).toMatchObject({ ...changes, previousVenue: null });
    expect(await runJobs()).toEqual([]);
  });
});

describe('cancelling', () => {
  it('emails the reason once to everyone registered or waiting', async () => {
    const { event, emails } = await insertOversubscribedEvent();

    await cancelEvent(event, 'Landslide on the road');
    await cancelEvent(event, 'Landslide on the road');

    const mails = await runJobs();
    expect(mails.map((mail) => mail.recipient).sort()).toEqual(emails);
    expect(mails[0].body).toContain('Reason: Landslide on the road');
  });

  it('writes a title with a line break and markup as plain text', async () => {
    const { event } = await insertOversubscribedEvent({ title: '<b>Mars</b>\r\nBcc: 100%s' });

    await cancelEvent(event);

    const [mail] = await runJobs();
    expect(mail.subject).toBe('Cancelled: <b>Mars</b> Bcc: 100%s');
    expect(mail.body).toContain('\n<b>Mars</b> Bcc: 100%s\n');
  });

  it('requires a reason', async () => {
    const response = await cancelEvent(await insertEvent(database), ' ');

    expect(response.json().fieldErrors).toHaveProperty('reason');
  });

  it('refuses a later edit', async () => {
    const event = (await cancelEvent(await insertEvent(database))).json();

    const response = await putEvent(event, { venue: 'Ukhrul' });

    expect(response.json().code).toBe('EVENT_CANCELLED');
  });
});

describe('deleting', () => {
  it('removes an event without active registrations', async () => {
    const event = await insertEvent(database);
    await insertAttendees(database, event, 'cancelled', 1);

    await sendAdminRequest('DELETE', `/admin/events/${event.id}`);

    expect(await getEventRow(event)).toBeUndefined();
  });

  it('refuses an event that has registrations', async () => {
    const { event } = await insertOversubscribedEvent();

    const response = await sendAdminRequest('DELETE', `/admin/events/${event.id}`);

    expect(response.statusCode).toBe(409);
  });
});
