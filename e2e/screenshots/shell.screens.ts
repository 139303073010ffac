import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('community and admin menus', async ({ app, backend }) => {
  const { asGuest, asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('Community', asGuest);
  await app.saveScreenshot('community');
  await app.setOffline(true);
  await app.getButton('Turn red mode on').click();
  await app.saveScreenshot('community-red-mode-offline');
  await app.getButton('Turn red mode off').click();
  await app.setOffline(false);

  await app.open('Admin', asAdmin);
  await app.saveScreenshot('admin');
});
