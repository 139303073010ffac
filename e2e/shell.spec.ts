import { expect } from '@playwright/test';

import { test } from './support/test';

test('shows the offline banner only while there is no connection', async ({ app }) => {
  await app.open('Events');

  await app.setOffline(true);
  await expect(app.getText(/You are offline/)).toBeVisible();

  await app.setOffline(false);
  await expect(app.getText(/You are offline/)).toBeHidden();
});

test('keeps red mode after a restart', async ({ app, page }) => {
  await app.open('Events');
  await app.openTab('Sky');
  await app.getButton('Turn red mode on').click();

  await page.reload();

  await expect(app.getButton('Turn red mode off')).toBeVisible();
});
