import { REFERENCE_TLE } from '../../core/test/astronomy/iss/referenceTle';
import { importForecast } from '../../server/src/modules/conditions/importForecast';
import { importOrbit } from '../../server/src/modules/iss/importOrbit';
import { insertAdmin } from '../../server/test/support/insertMember';
import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

const CSV_HEADER = 'site,time,cloud,seeing';

test('conditions and passes', async ({ app, backend }) => {
  const { asGuest } = await loadScreenshotFixtures(backend);

  await app.open('Sky', asGuest);
  await app.getText('Live').waitFor();
  await app.saveScreenshot('sky-data-live');
  await app.getButton('All passes').click();
  await app.getText('Appears').waitFor();
  await app
    .getButton(/^Set reminder/)
    .first()
    .click();
  await app.saveScreenshot('iss-passes');
});

test('forecast and orbit editors', async ({ app, backend }) => {
  const { asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('ForecastEditor', asAdmin);
  await app.getControl('checkbox', 'Ukhrul').click();
  await app.getField('Cloud % at 21:00').fill('15');
  await app.getField('Seeing 1–5 at 21:00').fill('4');
  await app.getField('Cloud % at 01:00').fill('60');
  await app.getField('Seeing 1–5 at 04:00').fill('7');
  await app.saveScreenshot('forecast-editor');

  await app.getButton('Import CSV').click();
  await app.getField('CSV text').fill(`${CSV_HEADER}\nImphal,02/01/2027 21:00,20,4`);
  await app.getButton('Import forecast').click();
  await app.getText(/^Row 2/).waitFor();
  await app.saveScreenshot('forecast-import-rejected');
  await app.getField('CSV text').fill(`${CSV_HEADER}\nImphal,14/01/2027 21:00,20,4`);
  await app.getButton('Import forecast').click();
  await app.getText(/^Imported/).waitFor();
  await app.saveScreenshot('forecast-import-saved');

  await app.open('OrbitEditor', asAdmin);
  await app.saveScreenshot('orbit-editor');
});

test('missing and stale sky data', async ({ app, backend }) => {
  const asAdmin = { now: '2026-11-13T15:30:00Z', member: await insertAdmin(backend.database) };

  await app.open('AdminQueue', asAdmin);
  await app.getButton('Update').waitFor();
  await app.saveScreenshot('sky-data-notices');
  await app.open('Home', asAdmin);
  await app.getText('No recent orbit').waitFor();
  await app.saveScreenshot('home-no-orbit');
  await app.open('IssPasses', asAdmin);
  await app.saveScreenshot('iss-passes-no-orbit');
  await app.open('Sky', asAdmin);
  await app.getButton('Retry').waitFor({ timeout: 60_000 });
  await app.saveScreenshot('sky-data-missing');

  const importTime = new Date('2026-11-13T10:00:00Z');
  const rows = [13, 14, 15, 16, 17].map((hour) => `Imphal,2026-11-13T${hour}:00Z,${hour * 3},3`);
  await importOrbit(backend.database, REFERENCE_TLE, importTime);
  await backend.database
    .transaction()
    .execute((transaction) =>
      importForecast(transaction, [CSV_HEADER, ...rows].join('\n'), importTime),
    );
  await app.open('Sky', asAdmin);
  await app.getText('Live').waitFor();
  await app.setOffline(true);
  await app.saveScreenshot('sky-data-stale-offline');
});
