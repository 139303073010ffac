import { expect } from '@playwright/test';

import { insertMember } from '../server/test/support/insertMember';
import { choosePhoto } from './support/choosePhoto';
import { test } from './support/test';

test.beforeEach(async ({ app, backend }) => {
  await app.open('Journal', { member: await insertMember(backend.database) });
  await app.getButton('New entry').click();
  await app.getField('Target').fill('Saturn');
  await app.getControl('radio', '4').click();
  await app.getField('Notes').fill('Titan to the east.');
});

test('acceptance 11: a member creates, edits and deletes a journal entry', async ({ app }) => {
  await app.getButton('Save entry').click();

  await app.getButton(/Titan to the east/).click();
  await app.getField('Notes').fill('Titan and Rhea.');
  await app.getButton('Save entry').click();

  await app.getButton(/Titan and Rhea/).click();
  await app.getButton('Delete entry').click();
  await app.pressDialogButton('Delete');

  await expect(app.getText('No journal entries yet')).toBeVisible();
});

test('an offline draft survives a restart and is saved once, with its photo', async ({
  app,
  backend,
  page,
}) => {
  await choosePhoto(app);
  await app.setOffline(true);
  await app.getButton('Save entry').click();
  await expect(app.getText('Needs internet. Kept as a draft on this phone.')).toBeVisible();

  await page.goto('about:blank');
  await app.setOffline(false);
  await app.open('Journal');

  await expect(app.getText('1 draft saved to your journal')).toBeVisible();
  const entries = await backend.database.selectFrom('journalEntries').selectAll().execute();
  expect(entries).toMatchObject([{ target: 'Saturn', photoPath: expect.any(String) }]);
});
