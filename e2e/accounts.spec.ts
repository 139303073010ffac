import { expect } from '@playwright/test';

import { insertMemberWithPassword, readEmailedCode } from '../server/test/support/accounts';
import { insertAdmin } from '../server/test/support/insertMember';
import { submitApplication, submitSignUp } from './support/accountForms';
import { dropNextResponse } from './support/dropNextResponse';
import { pauseNextRequest } from './support/pauseNextRequest';
import { test } from './support/test';

const EMAIL = 'newcomer@example.org';
const NEW_PASSWORD = 'a new test password';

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

test('Retry completes a password reset whose response was lost', async ({ app, backend, page }) => {
  const { email } = await insertMemberWithPassword(backend.database);
  await app.open('ForgotPassword', { params: { email } });
  await app.getButton('Send code').click();
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getField('6-digit code').fill(await readEmailedCode(backend, email));
  await dropNextResponse(page, '**/auth/reset-password');

  await app.getButton('Save and sign in').click();
  await app.getButton('Retry').click();

  await expect(app.getText('Your new password is set')).toBeVisible();
});

test.describe('a password change whose response was lost', () => {
  async function retryPasswordChange(app, member, currentPassword) {
    await app.open('ChangePassword', { member });
    await app.getField('Current password').fill(currentPassword);
    await app.getField('New password').fill(NEW_PASSWORD);
    await dropNextResponse(app.page, '**/me/password');
    await app.getButton('Save password').click();
    await app.getButton('Retry').click();
  }

  test('is completed by Retry', async ({ app, backend }) => {
    const member = await insertMemberWithPassword(backend.database);

    await retryPasswordChange(app, member, member.password);

    await expect(app.getText('Your password was changed')).toBeVisible();
  });

  test('is still refused for a wrong current password', async ({ app, backend }) => {
    const member = await insertMemberWithPassword(backend.database);

    await retryPasswordChange(app, member, 'a wrong password');

    await expect(app.getText('This is not your current password')).toBeVisible();
  });
});

test('a sign-in that succeeds after its screen was left closes no other screen', async ({
  app,
  backend,
  page,
}) => {
  const { email, password } = await insertMemberWithPassword(backend.database);
  const resumeRequest = await pauseNextRequest(page, '**/auth/login');
  await app.open('SignIn');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();
  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.getButton('Forgot password').click();

  await resumeRequest();
  await page.getByText('Signed in as').waitFor({ state: 'attached' });

  await expect(app.getButton('Send code')).toBeVisible();
});
