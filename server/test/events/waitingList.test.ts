import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';

import { createEventRequests, getIds } from '../support/eventRequests';
import { insertAttendees, insertEvent } from '../support/insertEvent';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const requests = createEventRequests(backend);
const { database, clock, runJobs } = backend;

let event;
let seatHolder;
let waitingMembers;

beforeEach(async () => {
  clock.setNow('2027-01-14T12:00:00Z');
  event = await insertEvent(database, { capacity: 1, startsAt: '2027-02-06T12:00:00Z' });
  [seatHolder] = await insertAttendees(database, event, 'registered', 1);
  waitingMembers = await insertAttendees(database, event, 'waiting', 5);
});

async function getWaitingPosition(member) {
  const response = await backend.sendRequest('GET', '/me/registrations', { member });
  return response.json()[0].waitingPosition;
}

async function listRecipients() {
  return (await runJobs()).map((mail) => mail.recipient).sort();
}

describe('joining and leaving', () => {
  it('adds a member at the end of the list', async () => {
    const member = await insertMember(database);

    const response = await requests.joinWaitingList(event, member);

    expect(response.json()).toEqual({ status: 'waiting' });
    expect(await getWaitingPosition(member)).toBe(6);
  });

  it('keeps the position of a member who joins twice', async () => {
    const response = await requests.joinWaitingList(event, waitingMembers[1]);

    expect(response.json().code).toBe('ALREADY_WAITING');
    expect(await getWaitingPosition(waitingMembers[1])).toBe(2);
  });

  it('puts a member who leaves and rejoins last', async () => {
    await requests.leaveWaitingList(event, waitingMembers[0]);
    await requests.joinWaitingList(event, waitingMembers[0]);

    expect(await getWaitingPosition(waitingMembers[0])).toBe(5);
    expect(await getWaitingPosition(waitingMembers[1])).toBe(1);
  });

  it('registers a member who joins while a seat is free', async () => {
    const openEvent = await insertEvent(database, { capacity: 1, startsAt: event.startsAt });

    const response = await requests.joinWaitingList(openEvent, seatHolder);

    expect(response.json()).toEqual({ status: 'registered' });
  });

  it('keeps the seat of a member who leaves the list just after a promotion', async () => {
    await requests.deleteRegistration(event, seatHolder);

    const response = await requests.leaveWaitingList(event, waitingMembers[0]);

    expect(response.json().code).toBe('ALREADY_REGISTERED');
    expect(await requests.listMemberIds(event, 'registered')).toEqual([waitingMembers[0].id]);
  });

  it('refuses to add a member once the event has started', async () => {
    clock.setNow(event.startsAt);

    const response = await requests.joinWaitingList(event, await insertMember(database));

    expect(response.json().code).toBe('WAITING_LIST_ENDED');
  });
});

describe('promotion', () => {
  it.each([
    ['a cancellation', () => requests.deleteRegistration(event, seatHolder)],
    ['an account deletion', () => requests.deleteMember(seatHolder)],
    ['a suspension', () => requests.suspendMember(seatHolder)],
  ])('registers and emails the first member after %s', async (_, releaseSeat) => {
    await releaseSeat();

    expect(await requests.listMemberIds(event, 'registered')).toEqual([waitingMembers[0].id]);
    expect(await listRecipients()).toEqual([waitingMembers[0].email]);
  });

  it('states the event’s times in IST', async () => {
    await requests.deleteRegistration(event, seatHolder);

    const [mail] = await runJobs();

    expect(mail.subject).toBe('You have a seat: Test Event');
    expect(mail.body).toContain('When: Sat 6 Feb 2027, 17:30 – 19:30 IST\nWhere: Society hall');
  });

  it('registers and emails the first 3 of 5 when capacity is raised by 3', async () => {
    const expectedMembers = waitingMembers.slice(0, 3);

    const response = await requests.putEvent(event, { capacity: 4 });

    expect(response.json()).toMatchObject({ registeredCount: 4, waitingCount: 2 });
    expect(await requests.listMemberIds(event, 'registered')).toEqual(
      getIds([seatHolder, ...expectedMembers]),
    );
    expect(await listRecipients()).toEqual(expectedMembers.map(({ email }) => email).sort());
  });

  it('registers everyone when the capacity is removed', async () => {
    await requests.putEvent(event, { capacity: null });

    expect(await requests.getEventRow(event)).toMatchObject({
      registeredCount: 6,
      waitingCount: 0,
    });
  });

  it('refuses a freed seat to a member further down the list', async () => {
    await requests.deleteRegistration(event, seatHolder);

    const response = await requests.postRegistration(event, waitingMembers[1]);

    expect(response.json().code).toBe('EVENT_FULL');
  });

  it.each([
    ['registration is closed', () => requests.putEvent(event, { registrationOpen: false })],
    ['the event has started', () => clock.setNow(event.startsAt)],
  ])('promotes nobody when %s', async (_, arrangeEvent) => {
    await arrangeEvent();

    await requests.deleteRegistration(event, seatHolder);

    expect(await requests.getEventRow(event)).toMatchObject({
      registeredCount: 0,
      waitingCount: 5,
    });
    expect(await listRecipients()).toEqual([]);
  });

  it('promotes nobody when the event is cancelled', async () => {
    await requests.cancelEvent(event);

    await requests.deleteMember(seatHolder);

    expect(await requests.listMemberIds(event, 'registered')).toEqual([]);
  });

  it('resumes when registration reopens', async () => {
    const closedEvent = (await requests.putEvent(event, { registrationOpen: false })).json();
    await requests.deleteRegistration(event, seatHolder);

    await requests.putEvent(closedEvent, { registrationOpen: true });

    expect(await listRecipients()).toEqual([waitingMembers[0].email]);
  });

  it('resumes when a started event is postponed', async () => {
    clock.setNow(event.startsAt);
    await requests.deleteRegistration(event, seatHolder);

    await requests.putEvent(event, {
      startsAt: addDays(event.startsAt, 1),
      endsAt: addDays(event.endsAt, 1),
    });

    expect(await requests.listMemberIds(event, 'registered')).toEqual([waitingMembers[0].id]);
  });

  it('lets a member who was waiting take a seat that is freed after the start', async () => {
    clock.setNow(event.startsAt);
    await requests.deleteRegistration(event, seatHolder);

    await requests.postRegistration(event, waitingMembers[3]);

    expect(await requests.getEventRow(event)).toMatchObject({
      registeredCount: 1,
      waitingCount: 4,
    });
  });
});

describe('suspension', () => {
  it('removes the member from the waiting list', async () => {
    await requests.suspendMember(waitingMembers[0]);

    expect(await requests.listMemberIds(event, 'waiting')).toEqual(getIds(waitingMembers.slice(1)));
  });

  it('keeps the attendance of a past event', async () => {
    clock.setNow(addDays(event.endsAt, 1));

    await requests.suspendMember(seatHolder);

    expect(await requests.listMemberIds(event, 'registered')).toEqual([seatHolder.id]);
  });
});
