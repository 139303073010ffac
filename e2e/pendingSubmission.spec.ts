import { expect } from '@playwright/test';

import { insertMember } from '../server/test/support/insertMember';
import { test } from './support/test';

let pendingRoutes;

async function completeRequest(app) {
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await pendingRoutes[0].continue();
  await expect(app.getText('Thread posted')).toBeVisible();
}

test.beforeEach(async ({ app, backend, page }) => {
  pendingRoutes = [];
  await page.route(`${backend.apiUrl}/threads`, (route, request) =>
    request.method() === 'POST' ? pendingRoutes.push(route) : route.continue(),
  );
  await app.open('Discussions', { member: await insertMember(backend.database) });
  await app.getButton('New thread').click();
  await app.getField('Title').fill('Geminids');
  await app.getField('Message').fill('Who is going out?');
});

test('two taps in one frame send one request', async ({ app }) => {
  await app.getButton('Post thread').evaluate((button) => {
    button.click();
    button.click();
  });
  await completeRequest(app);

  expect(pendingRoutes).toHaveLength(1);
  await expect(app.getButton('New thread')).toBeVisible();
});

test('a success after the form was left closes no other screen', async ({ app }) => {
  await app.getButton('Post thread').click();
  await app.getButton('Back').click();
  await app.pressDialogButton('Discard');
  await app.getButton('Blocked members').click();

  await completeRequest(app);

  await expect(app.getText('Nobody is blocked')).toBeVisible();
});

test('a success closes the discard prompt with the form', async ({ app }) => {
  await app.getButton('Post thread').click();
  await app.getButton('Back').click();
  await app.getText('Discard your changes?').waitFor();

  await completeRequest(app);

  await expect(app.getText('Discard your changes?')).toBeHidden();
  await expect(app.getButton('New thread')).toBeVisible();
});
