import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('sky calendar, dark-sky map and their editors', async ({ app, backend }) => {
  const { asGuest, asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('DarkSkyMap', asGuest);
  await app.saveScreenshot('dark-sky-map');
  await app.getButton('Map pin: Shirui Kashong').click();
  await app.saveScreenshot('dark-sky-map-spot');

  await app.open('SkyCalendar', asGuest);
  await app.saveScreenshot('sky-calendar');

  await app.open('AdminSpots', asAdmin);
  await app.saveScreenshot('admin-spots');
  await app.getText('Ukhrul').click();
  await app.saveScreenshot('admin-spot-editor');

  await app.open('AdminSkyEvents', asAdmin);
  await app.saveScreenshot('admin-sky-events');
  await app.getButton('New sky event').click();
  await app.getControl('radio', 'Eclipse').click();
  await app.getButton('Save sky event').click();
  await app.saveScreenshot('admin-sky-event-editor-errors');
});

test('sky calendar and dark-sky map with an empty database', async ({ app }) => {
  await app.open('SkyCalendar', { now: '2027-08-01T06:30:00Z' });
  await app.saveScreenshot('sky-calendar-solar-eclipse');

  await app.open('DarkSkyMap');
  await app.saveScreenshot('dark-sky-map-empty');
});
