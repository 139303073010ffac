import { TEST_PASSWORD } from '../../dev/fixtures/testLogins';

async function fillNameAndEmail(app, email) {
  await app.getField('Name').fill('Sample Newcomer');
  await app.getField('Email').fill(email);
}

export async function submitApplication(app, email) {
  await fillNameAndEmail(app, email);
  await app.getButton('Send application').click();
}

export async function submitSignUp(app, email) {
  await fillNameAndEmail(app, email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.getControl('switch', /^I accept/).check();
  await app.getButton('Create account').click();
}
