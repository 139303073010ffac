import { expect } from '@playwright/test';

import { readEmailedCode } from '../server/test/support/accounts';
import { insertAdmin } from '../server/test/support/insertMember';
import { submitApplication, submitSignUp } from './support/accountForms';
import { test } from './support/test';

const EMAIL = 'newcomer@example.org';

function listRowsByEmail({ database }, table) {
  return database.selectFrom(table).selectAll().where('email', '=', EMAIL).execute();
}

test('acceptance 5: sign-up without an approved application is refused', async ({
  app,
  backend,
}) => {
  await app.open('Profile');
  await app.getButton(/^Sign up/).click();

  await submitSignUp(app, EMAIL);

  await expect(app.getText('This email has no approved membership application')).toBeVisible();
  await expect(app.getField('Email')).toHaveValue(EMAIL);
  expect(await listRowsByEmail(backend, 'members')).toEqual([]);
});

test('a newcomer applies, is approved, signs up, verifies and deletes the account', async ({
  app,
  backend,
}) => {
  await app.open('Profile');
  await app.getButton(/^Apply for membership/).click();
  await submitApplication(app, EMAIL);
  await app.getButton('Done').click();
  await expect(app.getText('Settings')).toBeVisible();

  await app.open('AdminQueue', { member: await insertAdmin(backend.database) });
  await app.getButton('Approve').click();
  await expect(app.getText('No applications are waiting')).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.getButton('Sign out').click();
  await app.pressDialogButton('Sign out');

  await app.getButton(/^Sign up/).click();
  await submitSignUp(app, EMAIL);
  await expect(app.getButton(/^Resend code in/)).toBeDisabled();
  const code = await readEmailedCode(backend, EMAIL);
  await app.getField('6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(app.getText('Email verified')).toBeVisible();
  await expect(app.getText('0001')).toBeVisible();

  await app.getButton('Delete account').click();
  await app.pressDialogButton('Delete my account');
  await expect(app.getText('Your account was deleted')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await listRowsByEmail(backend, 'members')).toEqual([]);
  expect(await listRowsByEmail(backend, 'applications')).toEqual([]);
});
