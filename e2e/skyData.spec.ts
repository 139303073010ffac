import { expect } from '@playwright/test';

import { REFERENCE_TLE } from '../core/test/astronomy/iss/referenceTle';
import { insertAdmin } from '../server/test/support/insertMember';
import { test } from './support/test';

const NOW = '2026-11-08T11:40:00Z';

test('acceptance 8: three failed ISS polls show Retry', async ({ app, backend, page }) => {
  backend.skyDataSource.isFailing = true;
  let pollCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/iss')) pollCount += 1;
  });

  await app.open('Sky', { now: NOW });

  await expect(app.getText('Live position unavailable')).toBeVisible({ timeout: 60_000 });
  await page.clock.fastForward(30_000);
  expect(pollCount).toBe(3);

  backend.skyDataSource.isFailing = false;
  backend.skyDataSource.hasSampleData = true;
  await app.getButton('Retry').click();
  await expect(app.getText('Live')).toBeVisible();
});

test('the forecast and orbit that an admin enters reach the Sky tab', async ({ app, backend }) => {
  await app.open('AdminQueue', { now: NOW, member: await insertAdmin(backend.database) });

  await app.getButton('Enter').click();
  await app.getField('Cloud % at 17:00').fill('35');
  await app.getField('Seeing 1–5 at 17:00').fill('4');
  await app.getButton('Save forecast').click();
  await app.getButton('Update').click();
  await app.getField('TLE or OMM JSON').fill(REFERENCE_TLE);
  await app.getButton('Update orbit').click();
  await expect(app.getText('Orbit updated')).toBeVisible();
  await expect(app.getButton(/^(Enter|Update)$/)).toHaveCount(0);
  await app.getButton('Back').click();
  await app.openTab('Sky');

  for (const text of ['35%', '4 of 5', 'Live', 'Today 17:31']) {
    await expect(app.getText(text)).toBeVisible();
  }
});
