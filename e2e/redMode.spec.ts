import { expect } from '@playwright/test';
import sharp from 'sharp';

import { loadScreenshotFixtures } from './support/loadScreenshotFixtures';
import { test } from './support/test';

/** Each tab, with a text that it shows once its content has loaded. */
const TAB_TEXTS = {
  Home: 'Featured',
  Sky: 'Live',
  Events: /seats left/,
  Community: 'Astrophotography',
  Profile: 'Sign out',
};

// Tall enough to show each tab without scrolling.
test.use({ viewport: { width: 390, height: 3000 } });

/** Returns the highest value, from 0 to 255, of each channel over every pixel of the screen. */
async function measureChannelMaxima(app) {
  await app.waitForRendering();
  const { channels } = await sharp(await app.page.screenshot()).stats();
  const [red, green, blue] = channels.map(({ max }) => max);
  return { red, green, blue };
}

async function expectOnlyRedLight(app, viewName) {
  const { red, green, blue } = await measureChannelMaxima(app);
  expect({ green, blue }, viewName).toEqual({ green: 0, blue: 0 });
  expect(red, viewName).toBeGreaterThan(200);
}

test('red mode leaves no green or blue light on any tab, dialog, toast, photo or map', async ({
  app,
  backend,
}) => {
  const { asMember } = await loadScreenshotFixtures(backend);
  await app.open('Home', { ...asMember, device: { locationPermission: 'denied' } });

  await app.getButton('Turn red mode on').click();

  for (const [tabName, text] of Object.entries(TAB_TEXTS)) {
    await app.openTab(tabName);
    await app.getText(text).first().waitFor();
    await expectOnlyRedLight(app, `${tabName} tab`);
  }

  await app.openTab('Sky');
  await app.getButton('Location: Imphal (default)').click();
  await app.getText('See the sky from').waitFor();
  await expectOnlyRedLight(app, 'dialog');

  await app.getControl('radio', /^Your location/).click();
  await app.getText('Location access is off for Atiya').waitFor();
  await expectOnlyRedLight(app, 'toast');

  await app.getButton('Dark-Sky Map').click();
  await app.getButton('Map pin: Shirui Kashong').waitFor();
  await expectOnlyRedLight(app, 'map');

  await app.open('Gallery');
  await app.getButton(/^Horsehead/).click();
  await app.page.locator('img[src*="/image/full"]').first().waitFor({ state: 'attached' });
  await expectOnlyRedLight(app, 'photo');
});

test('the same measurement finds green and blue light with red mode off', async ({ app }) => {
  await app.open('Home');

  const { green, blue } = await measureChannelMaxima(app);

  expect(Math.min(green, blue)).toBeGreaterThan(100);
});
