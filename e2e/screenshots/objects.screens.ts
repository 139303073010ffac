import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('object detail', async ({ app }) => {
  for (const objectId of ['jupiter', 'moon', 'm31', 'polaris', 'miaplacidus']) {
    await app.open('ObjectDetail', { now: '2027-01-14T15:30:00Z', params: { objectId } });
    await app.saveScreenshot(`object-${objectId}`);
  }
});

test('object search', async ({ app }) => {
  await app.open('ObjectSearch', { now: '2027-01-14T15:30:00Z' });
  await app.getControl('searchbox', 'Name or number').fill('andromeda');
  await app.saveScreenshot('object-search');
  await app.getControl('searchbox', 'Name or number').fill('m111');
  await app.saveScreenshot('object-search-empty');
});

test('telescope helper', async ({ app, backend }) => {
  await app.open('TelescopeHelper', { now: '2027-01-20T00:00:00Z' });
  await app.saveScreenshot('telescope-helper-dawn');

  const { asGuest } = await loadScreenshotFixtures(backend);
  await app.page.evaluate(() => localStorage.clear());
  await app.open('TelescopeHelper', asGuest);
  await app.getControl('radio', 'Binoculars').click();
  await app.saveScreenshot('telescope-helper');
});
