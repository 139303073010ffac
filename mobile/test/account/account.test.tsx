import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { SESSION_STORAGE_KEY } from '@/services/sessionPersistence';
import { countDrafts } from '@/state/journalDraftStore';

import { addRefusedDraft } from '../support/addRefusedDraft';
import { refetchOnForeground } from '../support/refetchOnForeground';
import {
  advanceTime,
  apiMock,
  readStoredText,
  renderApp,
  setNetworkConnected,
  TEST_ADMIN,
  TEST_MEMBER,
} from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

const UNVERIFIED_MEMBER = { ...TEST_MEMBER, emailVerified: false };
const SESSION = { token: 'new-token', member: TEST_MEMBER };

async function submitNameChange() {
  const device = await renderApp('ChangeName', { member: TEST_MEMBER });
  await fillFields({ Name: 'Unsaved Name' });
  await pressButton('Save name');
  return device;
}

describe('sign-out', () => {
  it('clears the token and the cached member data, even offline', async () => {
    const device = await renderApp('Profile', { member: TEST_MEMBER });
    const queryKey = ['member', 'test'];
    await queryClient.fetchQuery({
      queryKey,
      queryFn: () => 'private',
      meta: { isPersisted: true },
    });
    await advanceTime(2000);
    expect(await readStoredText()).toContain('private');
    await setNetworkConnected(false);

    await pressButton('Sign out');
    await pressButton('Sign out');
    await advanceTime(2000);

    expect(device.secureItems[SESSION_STORAGE_KEY]).toBeNull();
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
    expect(await readStoredText()).not.toContain('private');
  });

  it('asks the server to revoke the token', async () => {
    await renderApp('Profile', { member: TEST_MEMBER });

    await pressButton('Sign out');
    await pressButton('Sign out');

    const [{ url, headers }] = apiMock.history.post;
    expect([url, headers.Authorization]).toEqual(['/auth/logout', 'Bearer test-token']);
  });

  it('discards journal drafts only after a warning', async () => {
    addRefusedDraft();
    await renderApp('Profile', { member: TEST_MEMBER });

    await pressButton('Sign out');
    expect(screen.getByText(/1 unsaved journal draft/)).toBeOnTheScreen();
    expect(countDrafts(TEST_MEMBER.id)).toBe(1);

    await pressButton('Discard and sign out');
    expect(countDrafts(TEST_MEMBER.id)).toBe(0);
  });
});

it.each([
  ['a timeout', (handler) => handler.timeoutOnce()],
  ['a 503', (handler) => handler.replyOnce(503)],
])('keeps the session and the text after %s, and saves on Retry', async (_name, failRequest) => {
  failRequest(apiMock.onPatch('/me'));
  apiMock.onPatch('/me').replyOnce(200, TEST_MEMBER);
  const device = await submitNameChange();

  await pressButton('Retry');

  expect(JSON.parse(apiMock.history.patch[1].data)).toEqual({ name: 'Unsaved Name' });
  expect(screen.getByText('Your name was changed')).toBeOnTheScreen();
  expect(device.secureItems[SESSION_STORAGE_KEY]).toContain('test-token');
});

describe('after a 401', () => {
  beforeEach(() => {
    apiMock.onPatch('/me').reply(401, { code: 'UNAUTHENTICATED', message: 'Sign in to continue' });
  });

  it('clears the token and opens sign-in, but keeps journal drafts', async () => {
    addRefusedDraft();

    const device = await submitNameChange();

    expect(device.secureItems[SESSION_STORAGE_KEY]).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(countDrafts(TEST_MEMBER.id)).toBe(1);
  });

  it('returns from sign-in to the form, with its text', async () => {
    apiMock.onPost('/auth/login').reply(200, SESSION);
    await submitNameChange();

    await fillFields({ Email: TEST_MEMBER.email, Password: 'the password' });
    await pressButton('Sign in');

    expect(screen.getByDisplayValue('Unsaved Name')).toBeOnTheScreen();
  });

  it('returns from a password reset to the form, with its text', async () => {
    apiMock.onPost('/auth/forgot-password').reply(204);
    apiMock.onPost('/auth/reset-password').reply(200, SESSION);
    await submitNameChange();

    await fillFields({ Email: TEST_MEMBER.email });
    await pressButton('Forgot password');
    await pressButton('Send code');
    await fillFields({ '6-digit code': '012345', 'New password': 'the new password' });
    await pressButton('Save and sign in');

    expect(screen.getByDisplayValue('Unsaved Name')).toBeOnTheScreen();
  });

  it('returns from sign-up and a code pasted as " 012 345 " to the form, with its text', async () => {
    apiMock.onPost('/auth/signup').reply(201, { ...SESSION, member: UNVERIFIED_MEMBER });
    apiMock.onPost('/auth/verify', { code: '012345' }).reply(200, TEST_MEMBER);
    await submitNameChange();

    await pressButton(/^Sign up/);
    await fillFields({ Name: 'Typed', Email: TEST_MEMBER.email, Password: 'the password' });
    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Create account');
    await fillFields({ '6-digit code': ' 012 345 ' });
    await advanceTime(10);

    expect(screen.getByDisplayValue('Unsaved Name')).toBeOnTheScreen();
  });
});

it('does not sign up until the notice and rules are accepted', async () => {
  await renderApp('SignUp');
  await fillFields({ Name: 'Typed', Email: TEST_MEMBER.email, Password: 'the password' });

  await pressButton('Create account');

  expect(screen.getByText('Accept these to create your account')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

it('disables sign-in with "Needs internet" while offline', async () => {
  await renderApp('Profile');

  await setNetworkConnected(false);

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('replaces the typed digits with a code that is pasted after them', async () => {
  await renderApp('ResetPassword', { params: { email: TEST_MEMBER.email } });
  await fillFields({ '6-digit code': '999999' });

  await fillFields({ '6-digit code': '999999 012 345 ' });

  expect(screen.getByDisplayValue('012345')).toBeOnTheScreen();
});

it('counts 60 s down before another resend', async () => {
  apiMock.onPost('/auth/resend').reply(204);
  await renderApp('VerifyEmail', { member: UNVERIFIED_MEMBER });

  await pressButton('Resend code');
  expect(screen.getByRole('button', { name: 'Resend code in 60 s' })).toBeDisabled();
  await advanceTime(59_000);
  expect(screen.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it('shows a suspension and whom to contact on return to the app', async () => {
  apiMock.onGet('/society').reply(200, { name: 'Society', contactEmail: 'society@example.org' });
  apiMock.onGet('/me').reply(200, TEST_MEMBER);
  await renderApp('Profile', { member: TEST_MEMBER });
  apiMock.onGet('/me').reply(200, { ...TEST_MEMBER, status: 'suspended' });

  await refetchOnForeground();

  expect(screen.getByText(/suspended. Contact society@example.org/)).toBeOnTheScreen();
});

it('refreshes the member after a 403', async () => {
  apiMock.onGet('/me').replyOnce(200, TEST_MEMBER);
  apiMock.onGet('/me').replyOnce(200, { ...TEST_MEMBER, status: 'suspended' });
  apiMock.onPatch('/me').reply(403, { code: 'SUSPENDED', message: 'Suspended' });

  const device = await submitNameChange();

  expect(device.secureItems[SESSION_STORAGE_KEY]).toContain('"status":"suspended"');
});

it("downloads the export with the member's token", async () => {
  apiMock.onGet('/me').reply(200, TEST_MEMBER);
  const shareDownload = jest.fn();
  await renderApp('Profile', { member: TEST_MEMBER, adapters: { share: { shareDownload } } });

  await pressButton('Export my data');

  expect(shareDownload.mock.calls).toMatchObject([
    [{ url: 'https://api.example.org/me/export', headers: { Authorization: 'Bearer test-token' } }],
  ]);
});

it('imports a member list only when its preview is confirmed', async () => {
  const row = { rowNumber: 2, name: 'A', email: 'a@example.org', outcome: 'new' };
  apiMock.onPost(/member-import/).reply(200, { rows: [row] });
  await renderApp('Admin', {
    member: TEST_ADMIN,
    device: { documentText: 'Name,Email\nA,a@example.org' },
  });
  await pressButton('Import a member list');
  await pressButton('Choose a file');

  await pressButton('Preview');
  expect(apiMock.history.post.map(({ url }) => url)).toEqual(['/admin/member-import/preview']);

  await pressButton('Import 1 member');
  expect(screen.getByText('Imported 1 new member')).toBeOnTheScreen();
  expect(screen.getByText('Run the society')).toBeOnTheScreen();
});

describe('an admin who is demoted while the app is open', () => {
  function demoteAdmin() {
    apiMock.onGet('/me').reply(200, { ...TEST_ADMIN, role: 'member' });
    apiMock.onGet('/admin/members').reply(403, { code: 'FORBIDDEN', message: 'For admins' });
    return refetchOnForeground();
  }

  it('loses the admin tools', async () => {
    await renderApp('Admin', { member: TEST_ADMIN });

    await demoteAdmin();

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });

  it('no longer sees the email addresses that were loaded', async () => {
    const items = [{ ...TEST_MEMBER, id: 'member-2', email: 'other@example.org' }];
    apiMock.onGet('/admin/members').reply(200, { items, nextCursor: null });
    await renderApp('AdminMembers', { member: TEST_ADMIN });
    const contactLine = screen.getByText(/other@example.org/);

    await demoteAdmin();

    expect(contactLine).not.toBeOnTheScreen();
  });
});
