import { expect } from '@playwright/test';

import { loadStarterSpots } from '../server/src/modules/spots/loadStarterSpots';
import { insertAdmin } from '../server/test/support/insertMember';
import { test } from './support/test';

test('a guest picks between two adjacent pins offline and opens the sky there', async ({
  app,
  backend,
}) => {
  await loadStarterSpots(backend.database);
  await app.open('DarkSkyMap');
  await app.getButton('Map pin: Ukhrul').waitFor();
  await app.setOffline(true);

  await app.getButton('Map pin: Ukhrul').click();
  await expect(app.getControl('dialog', 'Ukhrul')).toContainText('Bortle 4');
  await app.pressDialogButton('Close');
  await app.getButton('Map pin: Shirui Kashong').click();
  await app.pressDialogButton('See the sky from here');

  await expect(app.getButton('Location: Shirui Kashong')).toBeVisible();
});

test('a sky event that an admin publishes reaches the device calendar', async ({
  app,
  backend,
}) => {
  const options = { member: await insertAdmin(backend.database), now: '2027-01-14T15:30:00Z' };
  await app.open('AdminSkyEvents', options);
  await app.getButton('New sky event').click();
  await app.getField('Title').fill('Test conjunction');
  await app.pickValue('Peak date', '2027-02-01');
  await app.pickValue('Peak time', '04:00');
  await app.getField('Visibility note').fill('Low in the east');
  await app.getButton('Save sky event').click();
  await app.getText('The sky event was saved').waitFor();

  await app.open('SkyCalendar', options);
  await app.getButton('Next month').click();
  await app.getButton('Add to calendar: Test conjunction').click();
  await app.getText('Added to your calendar').waitFor();

  expect(Object.values((await app.getDeviceState()).calendarEntries)).toMatchObject([
    { title: 'Test conjunction', startsAt: new Date('2027-01-31T22:30:00Z') },
  ]);
});

test('an admin renames a spot and then deletes it', async ({ app, backend }) => {
  await loadStarterSpots(backend.database);
  await app.open('AdminSpots', { member: await insertAdmin(backend.database) });

  await app.getText('Kamjong').click();
  await app.getField('Name').fill('Kamjong ridge');
  await app.getButton('Save spot').click();
  await app.getText('Kamjong ridge').click();
  await app.getButton('Delete spot').click();
  await app.pressDialogButton('Delete');

  await expect(app.getButton(/Bortle \d/)).toHaveCount(7);
});
