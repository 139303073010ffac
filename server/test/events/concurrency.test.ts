import { expect, it, vi } from 'vitest';

import { RegistrationBatcher } from '../../src/modules/registrations/RegistrationBatcher';
import { createEventRequests, getIds } from '../support/eventRequests';
import { insertEvent, insertRegistration } from '../support/insertEvent';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database } = backend;
const requests = createEventRequests(backend);

function insertMembers(count) {
  return Promise.all(Array.from({ length: count }, () => insertMember(database)));
}

async function countStatusCodes(event, members) {
  const responses = await Promise.all(
    members.map((member) => requests.postRegistration(event, member)),
  );
  const counts = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

it.each([
  { memberCount: 2, capacity: 1 },
  { memberCount: 200, capacity: 10 },
])(
  'registers exactly $capacity of $memberCount concurrent members',
  async ({ memberCount, capacity }) => {
    const event = await insertEvent(database, { capacity });

    const counts = await countStatusCodes(event, await insertMembers(memberCount));

    expect(counts).toEqual({ 201: capacity, 409: memberCount - capacity });
    expect(await requests.listMemberIds(event, 'registered')).toHaveLength(capacity);
  },
);

it('tells exactly the seated members so when the batches of several servers race', async () => {
  const event = await insertEvent(database, { capacity: 10 });
  const members = await insertMembers(40);
  const batchers = Array.from(
    { length: 8 },
    () => new RegistrationBatcher(database, backend.clock),
  );

  const outcomes = await Promise.all(
    members.map(({ id }, index) => batchers[index % 8].createRegistration(event.id, id, false)),
  );

  const seatedIds = getIds(members.filter((_, index) => outcomes[index] === 'registered'));
  expect(seatedIds).toHaveLength(10);
  expect((await requests.listMemberIds(event, 'registered')).sort()).toEqual(seatedIds.sort());
});

it('starts a new batch after one fails to get a connection', async () => {
  const event = await insertEvent(database);
  const member = await insertMember(database);
  const batcher = new RegistrationBatcher(database, backend.clock);
  vi.spyOn(backend.pool, 'connect').mockRejectedValueOnce(new Error('Connection refused'));

  await expect(batcher.createRegistration(event.id, member.id, false)).rejects.toThrow('refused');

  expect(await batcher.createRegistration(event.id, member.id, false)).toBe('registered');
});

it('gives one seat to concurrent requests from one member', async () => {
  const event = await insertEvent(database);

  const counts = await countStatusCodes(event, Array(10).fill(await insertMember(database)));

  expect(counts).toEqual({ 201: 1, 409: 9 });
});

it('refuses a request for a full event while another transaction locks the event', async () => {
  const event = await insertEvent(database, { capacity: 0 });
  const member = await insertMember(database);

  const response = await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('events').select('id').forUpdate().execute();
    return requests.postRegistration(event, member);
  });

  expect(response.json().code).toBe('EVENT_FULL');
});

it('leaves no seat with a member who is suspended while registering', async () => {
  const event = await insertEvent(database);
  const members = await insertMembers(30);

  for (const member of members) {
    await Promise.all([requests.postRegistration(event, member), requests.suspendMember(member)]);
  }

  expect(await requests.listMemberIds(event, 'registered')).toEqual([]);
});

it('promotes in order, without a deadlock, when members leave several events at once', async () => {
  const events = await Promise.all([1, 2, 3].map(() => insertEvent(database, { capacity: 20 })));
  const members = await insertMembers(45);
  for (const [index, member] of members.entries()) {
    // Opposite row orders would make cascades lock the events in opposite orders.
    for (const event of index % 2 === 0 ? events : events.toReversed()) {
      const status = index < 20 ? 'registered' : 'waiting';
      await insertRegistration(database, { eventId: event.id, memberId: member.id, status });
    }
  }

  const results = await Promise.all(
    members
      .slice(0, 20)
      .flatMap((member, index) => [
        requests.deleteRegistration(events[index % 3], member),
        index % 4 < 2 ? requests.deleteMember(member) : requests.suspendMember(member),
      ]),
  );

  expect(results.filter((result) => result.statusCode >= 500)).toEqual([]);
  for (const event of events) {
    expect(await requests.listMemberIds(event, 'registered')).toEqual(
      getIds(members.slice(20, 40)),
    );
  }
});
