import { expect } from '@playwright/test';

import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

const PREVIEW_MARKDOWN = `A **bold** word, an *emphasised* one, ꯑꯇꯤꯌꯥ and a [link](https://example.org).

> A quotation.

### A small heading

1. First step
2. Second step
   - A detail

| Planet | Colour |
| --- | --- |
| Mars | Orange |

<b>HTML stays text</b>`;

test('home and reading', async ({ app, backend }) => {
  const { asGuest } = await loadScreenshotFixtures(backend);

  await app.open('Home', asGuest);
  await expect(app.getText('Featured')).toBeVisible();
  await app.saveScreenshot('home');
  await app.getButton(/^The Omega Nebula/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('home-carousel-scrolled');
  await app.getButton(/^The Omega Nebula/).click();
  await app.saveScreenshot('featured-image');

  for (const kind of ['laureate', 'story', 'manipur_scientist', 'learning']) {
    await app.open('ContentList', { ...asGuest, params: { kind } });
    await app.saveScreenshot(`articles-${kind}`);
  }
  await app.page.getByPlaceholder('Search articles').fill('quasar jets');
  await app.saveScreenshot('articles-no-match');
  await app.getButton('Show all').click();
  await app.getButton(/^Your first night out/).click();
  await app.saveScreenshot('article');
  await app.page.mouse.wheel(0, 10_000);
  await app.saveScreenshot('article-end');
});

test('home and reading with an empty database', async ({ app }) => {
  await app.open('Home', { now: '2027-01-27T05:00:00Z' });
  await app.saveScreenshot('home-empty');
  await app.open('ContentList', { params: { kind: 'learning' } });
  await app.saveScreenshot('articles-empty');
});

test('home and reading with no connection', async ({ app, backend, page }) => {
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
  await app.open('Home', { now: '2027-03-11T12:45:00Z' });
  await app.saveScreenshot('home-error');
  await app.setOffline(true);
  await app.openTab('Community');
  await app.getButton(/^Learning/).click();
  await app.saveScreenshot('articles-offline');
  await app.getButton('Back').click();
  await app.openTab('Home');
  await app.saveScreenshot('home-offline');
});

test.describe('in Kiruna', () => {
  test.use({ timezoneId: 'Europe/Stockholm' });

  test('home in polar night and polar day', async ({ app, page }) => {
    const coordinates = { latitudeDegrees: 67.86, longitudeDegrees: 20.23 };
    const settings = { state: { useLocation: true, lastCoordinates: coordinates }, version: 1 };
    await page.addInitScript(
      (json) => localStorage.setItem('atiya.settings', json),
      JSON.stringify(settings),
    );
    const device = { locationPermission: 'granted', coordinates };

    await app.open('Home', { now: '2027-12-18T18:00:00Z', device });
    await app.saveScreenshot('home-polar-night');
    await app.open('Home', { now: '2028-06-21T20:00:00Z', device });
    await app.saveScreenshot('home-polar-day');
  });
});

test('publishing editors', async ({ app, backend }) => {
  const { asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('AdminDigests', asAdmin);
  await app.saveScreenshot('admin-digests');
  await app.getButton('New digest').click();
  await app.getButton('Save digest').click();
  await app.saveScreenshot('admin-digest-editor-errors');

  await app.open('AdminFeaturedImages', asAdmin);
  await app.saveScreenshot('admin-featured-images');
  await app.getButton(/^The Andromeda Galaxy/).click();
  await app.saveScreenshot('admin-featured-image-editor');

  await app.open('AdminContent', asAdmin);
  await app.saveScreenshot('admin-articles');
  await app.getButton(/^Finding north/).click();
  await app.saveScreenshot('admin-article-editor');
  await app.getField('Text').fill(PREVIEW_MARKDOWN);
  await app.getButton('Preview').click();
  await app.saveScreenshot('admin-article-preview');
});
