import { expect } from '@playwright/test';

import { loadPublishingFixtures } from '../dev/fixtures/publishing';
import { getStarterImagePath } from '../server/src/modules/content/starterFiles';
import { insertAdmin } from '../server/test/support/insertMember';
import { test } from './support/test';

const NOW = '2027-01-14T15:30:00Z';

test('a guest searches and reads articles offline once a list has loaded', async ({
  app,
  backend,
}) => {
  await loadPublishingFixtures(backend);
  await app.open('Community');
  await app.getButton(/^Learning/).click();
  await expect(app.getText('Your first night out')).toBeVisible();
  await app.getButton('Back').click();

  await app.setOffline(true);
  await app.getButton(/^Nobel Laureates/).click();
  await app.page.getByPlaceholder('Search articles').fill('fowler');
  await app.getButton(/^1983: /).click();

  await expect(app.getControl('heading', 'A weight limit for dead stars')).toBeVisible();
  await expect(app.getControl('link', /^Physics Today/)).toBeVisible();
  await app.getButton(/^1993: /).click();
  await expect(
    app.getControl('heading', '1993: Hulse, Taylor and the shrinking orbit'),
  ).toBeInViewport();
});

test('an admin uploads a featured image, and Home shows it after a restart', async ({
  app,
  backend,
  page,
}) => {
  await app.open('AdminFeaturedImages', { member: await insertAdmin(backend.database), now: NOW });
  await app.getButton('New featured image').click();

  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Choose an image').click();
  await (await fileChooser).setFiles(getStarterImagePath('ngc-300.jpg'));
  await expect(app.getButton('Replace the image')).toBeVisible();
  await app.getField('Title').fill('NGC 300');
  await app.getField('Credit').fill('ESO · CC BY 4.0');
  await app.getButton('Save featured image').click();

  await expect(app.getText('14 Jan 2027 · On Home')).toBeVisible();
  await app.open('Home');
  const slideImage = app.getButton('NGC 300. Image: ESO · CC BY 4.0').locator('img').last();
  await expect.poll(() => slideImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a digest written ahead appears on its date', async ({ app, backend }) => {
  await app.open('AdminDigests', { member: await insertAdmin(backend.database), now: NOW });
  await app.getButton('New digest').click();
  await app.pickValue('Date', '2027-01-15');
  await app.getField('Title').fill('Written ahead');
  await app.getField('Text').fill('Look west after dusk.');
  await app.getButton('Save digest').click();
  await expect(app.getText('15 Jan 2027 · Scheduled')).toBeVisible();

  await app.getButton('Back').click();
  await expect(app.getText(/notes on the night sky will appear here/)).toBeVisible();

  await app.open('Home', { now: '2027-01-14T18:31:00Z' });
  await expect(app.getText('Written ahead')).toBeVisible();
});
