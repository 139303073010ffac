import { expect } from '@playwright/test';

import { insertEvent } from '../../server/test/support/insertEvent';
import { insertMember } from '../../server/test/support/insertMember';
import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('events for members', async ({ app, backend }) => {
  const { asMember } = await loadScreenshotFixtures(backend);
  async function saveDetailScreenshot(title, name) {
    await app.getButton(title).click();
    await app.saveScreenshot(name);
    await app.getButton('Back').click();
  }

  await app.open('Events', asMember);
  await app.saveScreenshot('events');
  await saveDetailScreenshot(/New Moon star party/, 'event-detail');
  await saveDetailScreenshot(/How we weigh a black hole/, 'event-registered');
  await saveDetailScreenshot(/Late night by the lake/, 'event-cancelled');
  await app.getControl('radio', 'Past').click();
  await app.saveScreenshot('events-past');
  await app.getControl('radio', 'Ongoing').click();
  await app.getControl('radio', 'Talks').click();
  await app.saveScreenshot('events-empty');

  await app.getButton('Show all types').click();
  await app.getControl('radio', 'Upcoming').click();
  await app.getButton(/Night photos with a phone/).click();
  await app.saveScreenshot('event-full');
  await app.getButton('Join waiting list').click();
  await expect(app.getText('No. 3 in line')).toBeVisible();
  await app.saveScreenshot('event-waiting');
});

test('a moved event with long text, for an unverified member', async ({ app, backend }) => {
  const event = await insertEvent(backend.database, {
    title: 'Khongjomnubi (ꯈꯣꯡꯖꯣꯝꯅꯨꯕꯤ) and the winter sky: an all-night vigil',
    type: 'stargazing',
    venue: 'The football ground behind the higher secondary school, Tamenglong',
    startsAt: '2027-02-06T17:30:00Z',
    previousStartsAt: '2027-02-05T12:00:00Z',
    previousEndsAt: '2027-02-05T15:00:00Z',
    previousVenue: 'Ukhrul',
  });
  const member = await insertMember(backend.database, { emailVerified: false });

  await app.open('EventDetail', {
    params: { eventId: event.id },
    member,
    now: '2027-01-14T15:30:00Z',
  });
  await app.saveScreenshot('event-moved-unverified');
});

test('events for organisers', async ({ app, backend }) => {
  const { asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('AdminEvents', asAdmin);
  await app.saveScreenshot('admin-events');
  await app.getButton(/Night photos with a phone/).click();
  await app.saveScreenshot('admin-event');
  await app.getButton(/^Attendees/).click();
  await app.getControl('checkbox', /Observer 2,/).click();
  await expect(app.getText('1 of 8 checked in, 2 waiting')).toBeVisible();
  await app.saveScreenshot('admin-event-attendees');
  await app.getButton('Back').click();
  await app.getButton(/^Cancel event/).click();
  await app.saveScreenshot('admin-event-cancellation');
  await app.getButton('Back').click();
  await app.getButton('Edit or move').click();
  await app.getControl('radio', 'Kamjong').click();
  await app.saveScreenshot('admin-event-editor');
});
