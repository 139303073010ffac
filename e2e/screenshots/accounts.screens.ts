import { APPROVED_APPLICANT_EMAIL, TEST_EMAILS } from '../../dev/fixtures/testLogins';
import { insertMember } from '../../server/test/support/insertMember';
import { submitApplication, submitSignUp } from '../support/accountForms';
import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

const MEMBER_LIST = `Name,Email,Membership number
Sample Founder,founder@example.org,101
Sample ꯑꯇꯤꯌꯥ,atiya@example.org,
Sample Founder,Founder@example.org,101
Sample Typo,typo@example,103
Sample Member,${TEST_EMAILS.member},0002`;

test('joining and signing in', async ({ app, backend }) => {
  const { asGuest } = await loadScreenshotFixtures(backend);

  await app.open('Profile', asGuest);
  await app.saveScreenshot('profile-guest');
  await app.getButton(/^Apply for membership/).click();
  await app.saveScreenshot('apply');
  await submitApplication(app, 'visitor@example.org');
  await app.getButton('Done').waitFor();
  await app.saveScreenshot('apply-sent');

  await app.open('SignIn', asGuest);
  await app.getField('Email').fill(TEST_EMAILS.member);
  await app.getField('Password').fill('wrong password');
  await app.getButton('Sign in').click();
  await app.getText('The email or password is wrong').waitFor();
  await app.saveScreenshot('sign-in-refused');
  await app.getButton('Forgot password').click();
  await app.saveScreenshot('forgot-password');
  await app.getButton('Send code').click();
  await app.getField('6-digit code').fill('012');
  await app.saveScreenshot('reset-password');

  await app.open('SignUp', asGuest);
  await app.saveScreenshot('sign-up');
  await submitSignUp(app, 'visitor@example.org');
  await app.getButton('Apply').waitFor();
  await app.saveScreenshot('sign-up-refused');
  await submitSignUp(app, APPROVED_APPLICANT_EMAIL);
  await app.getField('6-digit code').fill('0123');
  await app.saveScreenshot('verify-email');
  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.saveScreenshot('profile-unverified');
});

test('profile and privacy', async ({ app, backend }) => {
  const { asMember } = await loadScreenshotFixtures(backend);

  await app.open('Profile', asMember);
  await app.saveScreenshot('profile');
  for (const [label, fileName] of [
    [/^Change name/, 'change-name'],
    [/^Change password/, 'change-password'],
    [/^Privacy and your data/, 'privacy-notice'],
    [/^About and credits/, 'credits'],
  ]) {
    await app.getButton(label).click();
    await app.saveScreenshot(fileName);
    await app.getButton('Back').click();
  }
  await app.getButton('Delete account').click();
  await app.saveScreenshot('profile-delete');

  const member = await insertMember(backend.database, {
    name: 'Sample Suspended Member With A Long Name ꯑꯇꯤꯌꯥ',
    email: 'sample.member.with.a.long.address@example.org',
    status: 'suspended',
    joinedAt: asMember.now,
  });
  await app.open('Profile', { ...asMember, member });
  await app.getButton('Email the society').waitFor();
  await app.saveScreenshot('profile-suspended');
});

test('membership administration', async ({ app, backend }) => {
  const { asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('AdminQueue', asAdmin);
  await app.saveScreenshot('admin-queue');

  await app.open('AdminMembers', asAdmin);
  await app.saveScreenshot('admin-members');
  await app.getControl('radio', 'Not signed up').click();
  await app.saveScreenshot('admin-members-not-signed-up');
  await app.getControl('radio', 'Members').click();
  await app.page.getByPlaceholder('Name, email or number').fill('observer 40');
  await app.getText('Sample Unverified').waitFor({ state: 'hidden' });
  await app.getButton(/^Sample Observer 40/).click();
  await app.saveScreenshot('admin-member-actions');

  await app.open('MemberImport', asAdmin);
  await app.saveScreenshot('member-import');
  await app.getField('Member list (CSV)').fill(MEMBER_LIST);
  await app.getButton('Preview').click();
  await app.getButton('Import 2 members').waitFor();
  await app.saveScreenshot('member-import-preview');
});
