import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('sky tab, sites and nights', async ({ app, backend }) => {
  const { asGuest } = await loadScreenshotFixtures(backend);

  await app.open('Sky', asGuest);
  await app.saveScreenshot('sky');
  await app.getButton('Location: Imphal (default)').click();
  await app.saveScreenshot('sky-sites');
  await app.pressDialogButton('Close');

  await app.getButton('Choose a night').click();
  await app.getText(/is the darkest night/).waitFor();
  await app.saveScreenshot('night-picker');
});

test('sky tab by day and in polar night', async ({ app }) => {
  await app.open('Sky', { now: '2027-03-11T08:00:00Z' });
  await app.saveScreenshot('sky-daytime');

  const kiruna = { latitudeDegrees: 67.86, longitudeDegrees: 20.23 };
  await app.open('Sky', { now: '2027-12-18T18:00:00Z', device: { coordinates: kiruna } });
  await app.getButton('Location: Imphal (default)').click();
  await app.getControl('radio', /^Your location/).click();
  await app.getButton('All seven').click();
  await app.saveScreenshot('sky-polar-night');
});

test('full-screen chart', async ({ app }) => {
  const now = '2027-01-14T15:30:00Z';
  const heading = { headingDegrees: 120, needsCalibration: true };

  await app.open('SkyChart', { now, device: { heading, locationPermission: 'granted' } });
  await app.saveScreenshot('sky-chart');
  await app.getControl('switch', 'Follow compass').click();
  await app.getButton('Zoom in').click();
  await app.saveScreenshot('sky-chart-compass');

  await app.open('SkyChart', {
    now,
    params: { objectId: 'm42', nightDate: '2027-01-14', time: '2027-01-14T16:00:00Z' },
  });
  await app.saveScreenshot('sky-chart-object');
  await app.getButton('Turn red mode on').click();
  await app.saveScreenshot('sky-chart-red-mode');
});
