import { expect, it } from 'vitest';

import { deliverQueuedMail } from '../support/deliverQueuedMail';
import { createEventRequests } from '../support/eventRequests';
import { insertAttendees, insertEvent } from '../support/insertEvent';
import { setUpTestBackend } from '../support/setUpTestBackend';
import { findEmailAddresses } from './support/findEmailAddresses';

const backend = await setUpTestBackend();
const { cancelEvent, putEvent } = createEventRequests(backend);

it.each([
  ['a cancellation', (event) => cancelEvent(event)],
  ['a move', (event) => putEvent(event, { venue: 'Ukhrul' })],
  ['new seats', (event) => putEvent(event, { capacity: 3 })],
])(
  'announces %s in one mail per member, which holds no other address',
  async (_name, changeEvent) => {
    const event = await insertEvent(backend.database, { capacity: 0 });
    const members = await insertAttendees(backend.database, event, 'waiting', 3);

    await changeEvent(event);
    const messages = await deliverQueuedMail(backend);

    const addressLists = messages.map(({ headerLines, text }) =>
      findEmailAddresses([...headerLines.map(({ line }) => line), text].join('\n')),
    );
    expect(addressLists.sort()).toEqual(members.map(({ email }) => [email]).sort());
  },
);
