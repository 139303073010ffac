import { expect } from '@playwright/test';

import { insertEvent } from '../server/test/support/insertEvent';
import { insertMember } from '../server/test/support/insertMember';
import { test } from './support/test';

test('a member finds the Andromeda Galaxy with no signal and starts a journal entry', async ({
  app,
  backend,
}) => {
  await app.open('ObjectSearch', {
    member: await insertMember(backend.database),
    now: '2027-01-14T15:30:00Z',
  });
  await app.setOffline(true);

  await app.getControl('searchbox', 'Name or number').fill('M 31');
  await app.getText('Andromeda Galaxy').click();
  await expect(app.getText('Visible now · 31° up in the north-west')).toBeVisible();
  await app.getButton('Log this').click();

  await expect(app.getField('Target')).toHaveValue('Andromeda Galaxy');
});

test("an event's sky card opens the Sky tab at its venue and night", async ({ app, backend }) => {
  const event = await insertEvent(backend.database, {
    type: 'stargazing',
    venue: 'Ukhrul',
    lat: 25.12,
    lng: 94.36,
    startsAt: '2027-02-06T17:30:00+05:30',
    endsAt: '2027-02-06T23:00:00+05:30',
  });
  await app.open('EventDetail', { params: { eventId: event.id }, now: '2027-01-14T15:30:00Z' });

  await app.getText('No Moon, dark from 17:51').click();

  await expect(app.getButton('Location: Ukhrul')).toBeVisible();
  await expect(app.getText(/6 Feb/).first()).toBeVisible();
});
