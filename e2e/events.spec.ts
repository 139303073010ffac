import { expect } from '@playwright/test';

import { insertMemberWithPassword } from '../server/test/support/accounts';
import { insertAttendees, insertEvent } from '../server/test/support/insertEvent';
import { insertAdmin, insertMember } from '../server/test/support/insertMember';
import { dropNextResponse } from './support/dropNextResponse';
import { pauseNextRequest } from './support/pauseNextRequest';
import { test } from './support/test';

/** 21:00 in Imphal. */
const NOW = '2027-01-14T15:30:00Z';

function openEvent(app, event, options = {}) {
  return app.open('EventDetail', { params: { eventId: event.id }, ...options });
}

test('acceptance 1: an empty Upcoming group says so', async ({ app }) => {
  await app.open('Events');

  await expect(app.getControl('radio', 'Upcoming')).toBeChecked();
  await expect(app.getText('No events in this group')).toBeVisible();
});

test('acceptance 2: an event that an admin creates around now is ongoing', async ({
  app,
  backend,
}) => {
  await app.open('AdminEvents', { member: await insertAdmin(backend.database), now: NOW });

  await app.getButton('New event').click();
  await app.getField('Title').fill('Jupiter watch');
  await app.getField('Venue').fill('Society hall');
  await app.pickValue('Starts date', '2027-01-14');
  await app.pickValue('Starts time', '20:00');
  await app.pickValue('Ends time', '22:00');
  await app.getButton('Publish event').click();
  await expect(app.getText('Manage event')).toBeVisible();
  await app.open('Events');

  await expect(app.getText('No events in this group')).toBeVisible();
  await app.getControl('radio', 'Ongoing').click();
  await expect(app.getButton(/Jupiter watch Thu 20:00 · Society hall/)).toBeVisible();
});

test('acceptance 3: after one member takes the only seat, another sees Full', async ({
  app,
  backend,
}) => {
  const event = await insertEvent(backend.database, { capacity: 1 });
  await openEvent(app, event, { member: await insertMember(backend.database) });

  await app.getButton('Register').click();
  await expect(app.getText('Registered')).toBeVisible();
  await openEvent(app, event, { member: await insertMember(backend.database) });

  await expect(app.getText('Full')).toBeVisible();
  await expect(app.getButton('Register')).toHaveCount(0);
});

test('acceptance 4: a guest who taps Register signs in and returns to the event', async ({
  app,
  backend,
}) => {
  const { email, password } = await insertMemberWithPassword(backend.database);
  await openEvent(app, await insertEvent(backend.database));

  await app.getButton('Register').click();
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();
  await app.getButton('Register').click();

  await expect(app.getText('Registered')).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 12: Add to calendar creates one entry with the event’s instants', async ({
    app,
    backend,
  }) => {
    const startsAt = new Date('2027-02-06T22:00:00+05:30');
    const endsAt = new Date('2027-02-07T02:00:00+05:30');
    await openEvent(app, await insertEvent(backend.database, { startsAt, endsAt }), { now: NOW });

    await app.getButton('Add to calendar').dblclick();

    await expect(app.getText('Your calendar is up to date')).toBeVisible();
    await expect(app.getText('Sat 6 Feb – Sun 7 Feb')).toBeVisible();
    await expect(app.getText('22:00 – 02:00 IST')).toBeVisible();
    expect(Object.values((await app.getDeviceState()).calendarEntries)).toMatchObject([
      { title: 'Test Event', location: 'Society hall', timeZone: 'Asia/Kolkata', startsAt, endsAt },
    ]);
  });
});

test('a registration whose response is lost shows as registered, and Retry takes no second seat', async ({
  app,
  backend,
  page,
}) => {
  const event = await insertEvent(backend.database, { capacity: 5 });
  await openEvent(app, event, { member: await insertMember(backend.database) });
  await dropNextResponse(page, '**/registration');

  await app.getButton('Register').click();
  await expect(app.getText('Registered')).toBeVisible();
  await app.getButton('Retry').click();

  await expect(app.getText('You have a seat')).toBeVisible();
  await expect(app.getText('4 of 5 seats left')).toBeVisible();
});

test('an event that was only listed is readable after a restart with no server', async ({
  app,
  backend,
  page,
}) => {
  const event = await insertEvent(backend.database);
  const [member] = await insertAttendees(backend.database, event, 'registered', 1);
  await app.open('Events', { member });
  await page.waitForFunction(() =>
    ['An evening talk.', 'waitingPosition'].every((text) =>
      Object.values(localStorage).join().includes(text),
    ),
  );

  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await app.getButton(/Test Event/).click();

  await expect(app.getText('An evening talk.')).toBeVisible();
  await expect(app.getText('Registered')).toBeVisible();
});

test('an organiser seats a waiting member, checks them in, exports the list and cancels', async ({
  app,
  backend,
}) => {
  const event = await insertEvent(backend.database, { capacity: 0 });
  const member = await insertMember(backend.database, { name: 'ꯑꯇꯤꯌꯥ' });
  await openEvent(app, event, { member });
  await app.getButton('Join waiting list').click();
  await expect(app.getText('No. 1 in line')).toBeVisible();

  await openEvent(app, event, { member: await insertAdmin(backend.database) });
  await app.getButton('Manage this event').click();
  await app.getButton('Edit or move').click();
  await app.getField('Capacity').fill('1');
  await app.getButton('Save changes').click();
  await app.getButton(/^Attendees/).click();
  await app.getControl('checkbox', /ꯑꯇꯤꯌꯥ/).click();
  await expect(app.getText('1 of 1 checked in')).toBeVisible();
  await app.getButton('Export CSV').click();
  await expect
    .poll(async () => (await app.getDeviceState()).sharedFiles[0]?.text)
    .toMatch(/^\uFEFF"Name".*\r\n"ꯑꯇꯤꯌꯥ"/);

  await app.getButton('Back').click();
  await app.getButton(/^Cancel event/).click();
  await app.getField('Reason').fill('Heavy rain.');
  await app.getButton('Cancel the event').click();

  await expect(app.getText('This event is cancelled. Heavy rain.')).toBeVisible();
  expect(await backend.runJobs()).toMatchObject([
    { recipient: member.email, subject: 'You have a seat: Test Event' },
    { recipient: member.email, subject: 'Cancelled: Test Event' },
  ]);
});

test('a double tap on Cancel, and on its confirmation, frees the seat', async ({
  app,
  backend,
}) => {
  const event = await insertEvent(backend.database, { capacity: 5 });
  const [member] = await insertAttendees(backend.database, event, 'registered', 1);
  await openEvent(app, event, { member });

  await app.getButton('Cancel').dblclick({ delay: 60 });
  await app.getButton('Cancel registration').dblclick({ delay: 60 });

  await expect(app.getText('5 of 5 seats left')).toBeVisible();
});

test('a save that succeeds after the editor was left closes no other screen', async ({
  app,
  backend,
  page,
}) => {
  const event = await insertEvent(backend.database);
  await openEvent(app, event, { member: await insertAdmin(backend.database) });
  await app.getButton('Manage this event').click();
  await app.getButton('Edit or move').click();
  await app.getField('Title').fill('Jupiter watch');
  const resumeRequest = await pauseNextRequest(page, `**/admin/events/${event.id}`);
  await app.getButton('Save changes').dblclick();
  await app.getButton('Back').click();
  await app.pressDialogButton('Discard');

  await resumeRequest();

  await expect(app.getText('The event is saved')).toBeVisible();
  await expect(app.getButton('Edit or move')).toBeVisible();
});
