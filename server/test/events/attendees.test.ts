import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { createEventRequests, getIds } from '../support/eventRequests';
import { insertEvent, insertRegistration } from '../support/insertEvent';
import { insertAdmin, insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { sendAdminRequest } = backend;
const { suspendMember } = createEventRequests(backend);

const STARTS_AT = '2027-02-06T12:00:00.000Z';
let event;

beforeEach(async () => {
  backend.clock.setNow(STARTS_AT);
  event = await insertEvent(backend.database, { startsAt: STARTS_AT });
});

async function insertAttendee(memberFields, status = 'registered') {
  const member = await insertMember(backend.database, memberFields);
  return insertRegistration(backend.database, {
    eventId: event.id,
    memberId: member.id,
    status,
    createdAt: '2027-01-14T19:00:00Z',
  });
}

function putCheckIn(registration, isCheckedIn) {
  return sendAdminRequest('PUT', `/admin/registrations/${registration.id}/check-in`, {
    isCheckedIn,
  });
}

async function getAttendees() {
  return (await sendAdminRequest('GET', `/admin/events/${event.id}/attendees`)).json().items;
}

async function getExport() {
  return (await sendAdminRequest('GET', `/admin/events/${event.id}/attendees/export`)).json();
}

it('pages through the attendees who have not cancelled, each once', async () => {
  const registrations = await Promise.all(Array.from({ length: 31 }, () => insertAttendee({})));
  await insertAttendee({}, 'cancelled');

  const pages = await backend.listPages(
    await insertAdmin(backend.database),
    `/admin/events/${event.id}/attendees`,
  );

  expect(pages).toHaveLength(2);
  expect(getIds(pages.flat()).sort()).toEqual(getIds(registrations).sort());
});

it('exports registered members by name, then the waiting list in order', async () => {
  await insertAttendee({ name: 'Member D' });
  await insertAttendee({ name: 'member C' });
  await insertAttendee({ name: 'Member B' }, 'waiting');
  await insertAttendee({ name: 'Member E' }, 'cancelled');
  await insertAttendee({ name: 'Member A' }, 'waiting');

  const rows = parse((await getExport()).text, { bom: true, columns: true });

  expect(rows.map((row) => [row.Name, row['Waiting position']])).toEqual([
    ['member C', ''],
    ['Member D', ''],
    ['Member B', '1'],
    ['Member A', '2'],
  ]);
});

describe('check-in', () => {
  it('keeps the first time when it is repeated', async () => {
    const registration = await insertAttendee({});
    await putCheckIn(registration, true);
    backend.clock.setNow(event.endsAt);

    await putCheckIn(registration, true);

    expect(await getAttendees()).toMatchObject([{ checkedInAt: STARTS_AT }]);
  });

  it('can be undone', async () => {
    const registration = await insertAttendee({});
    await putCheckIn(registration, true);

    await putCheckIn(registration, false);

    expect(await getAttendees()).toMatchObject([{ checkedInAt: null }]);
  });

  it('survives a suspension during the event', async () => {
    const registration = await insertAttendee({});
    await putCheckIn(registration, true);
    backend.clock.setNow('2027-02-06T13:00:00Z');

    await suspendMember({ id: registration.memberId });

    expect(await getAttendees()).toMatchObject([{ status: 'registered' }]);
  });

  it('returns 404 for a member without a seat', async () => {
    const response = await putCheckIn(await insertAttendee({}, 'waiting'), true);

    expect(response.statusCode).toBe(404);
  });
});

describe('CSV export', () => {
  it('writes UTF-8 with a byte order mark, CRLF and times in IST', async () => {
    const member = { name: 'ꯑꯇꯤꯌꯥ', membershipNo: '007', email: 'a@example.org' };
    await putCheckIn(await insertAttendee(member), true);

    expect(await getExport()).toEqual({
      fileName: 'attendees-2027-02-06.csv',
      text:
        '\uFEFF"Name","Membership number","Email","Status","Waiting position","Signed up (IST)","Checked in (IST)"\r\n' +
        '"ꯑꯇꯤꯌꯥ","No. 007","a@example.org","Registered",,"15 Jan 2027, 00:30","6 Feb 2027, 17:30"\r\n',
    });
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Member, "A"', 'Member, "A"'],
    ['Member\n=1+1', 'Member\n=1+1'],
  ])('keeps the name %j as text in one cell', async (name, expectedCell) => {
    await insertAttendee({ name });

    const { text } = await getExport();

    expect(parse(text, { bom: true, columns: true })).toMatchObject([{ Name: expectedCell }]);
  });
});
