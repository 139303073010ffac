import { expect } from '@playwright/test';

import { test } from './support/test';

/** 21:00 in Imphal. */
const NOW = '2027-01-14T15:30:00Z';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.mouse.up();
}

test('acceptance 7: with location denied, Sky shows Imphal and a Moon phase', async ({ app }) => {
  await app.open('Home', { now: NOW, device: { locationPermission: 'denied' } });

  await app.openTab('Sky');

  await expect(app.getText('Imphal (default)')).toBeVisible();
  await expect(app.getButton(/^Moon First quarter About 44% lit/)).toBeVisible();
});

test('dragging the slider moves the cards, and Now restores them', async ({ app, page }) => {
  await app.open('Sky', { now: NOW });
  const center = await getCenter(app.getControl('slider', 'Time of night'));

  await dragPointer(page, center, { ...center, x: center.x + 100 });
  await expect(app.getButton(/^Moon .* At 03:\d\d Not up$/)).toBeVisible();

  await app.getButton('Now').click();
  await expect(app.getButton(/^Moon .* Now 18° W$/)).toBeVisible();
});

test('a tap selects an object on the panned and zoomed chart', async ({ app, page }) => {
  await app.open('Sky', { now: NOW });
  await app.getButton('Open the sky chart full screen').click();
  await app.getButton('Zoom in').click();
  const chart = app.getControl('img', 'Sky chart');
  const label = chart.getByText('Sirius').last();
  const center = await getCenter(chart);
  const initialBox = await label.boundingBox();

  await dragPointer(page, center, { ...center, x: center.x + 120 });
  await expect.poll(async () => (await label.boundingBox()).x).toBeGreaterThan(initialBox.x + 90);
  const { x, y, height } = await label.boundingBox();
  await page.mouse.click(x, y + height / 2);

  await expect(app.getButton('Sirius Visible now · 44° up in the south-east')).toBeVisible();
});

test('no chart control covers the sky on a 320×568 screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const heading = { headingDegrees: 0, needsCalibration: false };

  await app.open('SkyChart', { now: NOW, device: { heading } });

  const horizon = app.getControl('img', 'Sky chart').locator('svg > circle').first();
  const zenith = await getCenter(horizon);
  const horizonRadius = Number(await horizon.getAttribute('r'));
  for (const label of ['Follow compass', 'Zoom out', 'Zoom in']) {
    const control = page.getByLabel(label);
    const { x, y } = await getCenter(control);
    const controlRadius = (await control.boundingBox()).width / 2;
    expect(Math.hypot(x - zenith.x, y - zenith.y)).toBeGreaterThan(horizonRadius + controlRadius);
  }
});

test.describe('on a phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Imphal has the same night and times', async ({ app }) => {
    await app.open('Sky', { now: NOW });

    await expect(app.getText('Thu 14 Jan')).toBeVisible();
    await expect(app.getText('21:00 IST')).toBeVisible();
    await expect(app.getText('17:38 – 05:08')).toBeVisible();
    await expect(app.getButton(/Rose 09:40 Sets 22:2[3-7]/)).toBeVisible();
  });

  test('"Your location" uses the zone of the phone', async ({ app }) => {
    const coordinates = { latitudeDegrees: 34.05, longitudeDegrees: -118.24 };
    await app.open('Sky', { now: NOW, device: { coordinates } });

    await app.getButton('Location: Imphal (default)').click();
    await app.getControl('radio', /^Your location/).click();

    await expect(app.getText('07:30')).toBeVisible();
    await expect(app.getText(/^Daylight/)).toBeVisible();
  });
});
