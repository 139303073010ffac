import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createEventRequests } from '../support/eventRequests';
import { insertEvent } from '../support/insertEvent';
import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const MEMBER_COUNT = 6;

const backend = await setUpTestBackend();
const requests = createEventRequests(backend);

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      'register',
      'join',
      'join',
      'join',
      'cancel',
      'leave',
      'delete',
      'suspend',
      'edit',
    ),
    memberIndex: fc.nat(MEMBER_COUNT - 1),
    capacity: fc.constantFrom(0, 1, 2, 2, 3, 3, null),
    registrationOpen: fc.constantFrom(true, true, false),
  }),
  { minLength: 25, maxLength: 25 },
);

async function applyOperation(event, member, { type, capacity, registrationOpen }) {
  const handlers = {
    register: () => requests.postRegistration(event, member),
    join: () => requests.joinWaitingList(event, member),
    cancel: () => requests.deleteRegistration(event, member),
    leave: () => requests.leaveWaitingList(event, member),
    delete: () => requests.deleteMember(member),
    suspend: () => requests.suspendMember(member),
    edit: async () =>
      requests.putEvent(await requests.getEventRow(event), { capacity, registrationOpen }),
  };
  expect((await handlers[type]()).statusCode).not.toBe(500);
}

/** The rules restated over two arrays of member ids. */
function applyToModel(model, memberId, { type, capacity, registrationOpen }) {
  const hasFreeSeat = () => model.registered.length < (model.capacity ?? Infinity);

  if (type === 'edit') {
    if ((capacity ?? Infinity) >= model.registered.length)
      Object.assign(model, { capacity, registrationOpen });
  } else if (type === 'register' || type === 'join') {
    const isListed = [...model.registered, ...model.waiting].includes(memberId);
    if (!isListed && model.registrationOpen && (type === 'join' || hasFreeSeat()))
      model.waiting.push(memberId);
  } else {
    model.waiting = model.waiting.filter((id) => id !== memberId);
    if (type !== 'leave') model.registered = model.registered.filter((id) => id !== memberId);
  }
  while (model.registrationOpen && hasFreeSeat() && model.waiting.length > 0) {
    model.registered.push(model.waiting.shift());
  }
}

async function insertScenario() {
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => insertMember(backend.database)),
  );
  return { members, event: await insertEvent(backend.database, { capacity: 2 }) };
}

async function readSeatState(event) {
  return {
    ...(await requests.getEventRow(event)),
    registered: await requests.listMemberIds(event, 'registered'),
    waiting: await requests.listMemberIds(event, 'waiting'),
  };
}

function expectInvariants(state) {
  const freeSeatCount = (state.capacity ?? Infinity) - state.registered.length;
  expect(freeSeatCount).toBeGreaterThanOrEqual(0);
  expect(state.registrationOpen && freeSeatCount > 0 && state.waiting.length > 0).toBe(false);
  expect(state).toMatchObject({
    registeredCount: state.registered.length,
    waitingCount: state.waiting.length,
  });
}

it('matches the model after every operation of a random sequence', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const { event, members } = await insertScenario();
    const model = { capacity: 2, registrationOpen: true, registered: [], waiting: [] };

    for (const operation of operations) {
      const member = members[operation.memberIndex];
      await applyOperation(event, member, operation);
      applyToModel(model, member.id, operation);
      if (['delete', 'suspend'].includes(operation.type)) {
        members[operation.memberIndex] = await insertMember(backend.database);
      }

      const state = await readSeatState(event);
      expectInvariants(state);
      expect(state).toMatchObject(model);
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 20 });
});

it('keeps the invariants when the operations of a random sequence run concurrently', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const { event, members } = await insertScenario();
    for (const member of members) await requests.joinWaitingList(event, member);

    await Promise.all(
      operations.map((operation) =>
        applyOperation(event, members[operation.memberIndex], operation),
      ),
    );

    expectInvariants(await readSeatState(event));
  });

  await fc.assert(property, { seed: 2027, numRuns: 15 });
});
