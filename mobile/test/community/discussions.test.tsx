import { act, screen } from '@testing-library/react-native';

import { setSession, useSessionStore } from '@/state/sessionStore';

import { refetchOnForeground } from '../support/refetchOnForeground';
import {
  advanceTime,
  apiMock,
  renderApp,
  setNetworkConnected,
  TEST_MEMBER,
  TEST_TIME,
} from '../support/renderApp';
import { fillFields, pressButton, pressText } from '../support/userActions';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const THREAD = {
  id: 'thread-id',
  memberId: 'author-id',
  authorName: 'Test Author',
  title: 'Dew on the lens',
  body: 'What helps?',
  excerpt: 'What helps?',
  hidden: false,
  replyCount: 0,
  createdAt: TEST_TIME,
  editedAt: null,
  lastActivityAt: TEST_TIME,
};
const REPLIES_URL = '/threads/thread-id/replies';

async function openThread(overrides) {
  apiMock.onGet('/threads/thread-id').reply(200, { ...THREAD, ...overrides });
  apiMock.onGet(REPLIES_URL).reply(200, { items: [], nextCursor: null });
  await renderApp('Thread', { member: TEST_MEMBER, params: { threadId: THREAD.id } });
}

async function sendReply(body) {
  await fillFields({ 'Your reply': body });
  await pressText('Send');
}

function listPostedIds() {
  return apiMock.history.post.map((request) => JSON.parse(request.data).id);
}

it('shows an unverified member the locked screen and requests no thread', async () => {
  await renderApp('Discussions', { member: { ...TEST_MEMBER, emailVerified: false } });

  expect(screen.getByText('For verified members')).toBeOnTheScreen();
  expect(apiMock.history.get.map((request) => request.url)).not.toContain('/threads');
});

it('titles a thread with no author "Deleted post"', async () => {
  await openThread({ memberId: null, authorName: null, title: '', body: '' });

  expect(screen.getByText('Deleted post')).toBeOnTheScreen();
});

it('keeps the reply and shows "Needs internet" while offline', async () => {
  await openThread();
  await setNetworkConnected(false);

  await sendReply('A hood');

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('A hood');
});

it('gives each posted reply its own id', async () => {
  await openThread();
  apiMock.onPost(REPLIES_URL).reply(201, {});

  await sendReply('A hood');
  await sendReply('Or a heater');

  expect(new Set(listPostedIds()).size).toBe(2);
});

it('keeps the reply through a new sign-in', async () => {
  await openThread();
  await fillFields({ 'Your reply': 'A hood' });

  await act(async () => setSession(null));
  await act(async () => setSession({ token: 'new-token', member: TEST_MEMBER }));
  await advanceTime(10);

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('A hood');
});

it('blocks an author after confirmation', async () => {
  await openThread();
  apiMock.onPut('/blocks/author-id').reply(204);

  await pressButton('Options for thread by Test Author');
  await pressText('Block member');
  await pressText('Block');

  expect(screen.getByText('Member blocked')).toBeOnTheScreen();
});

it('says that an open thread is no longer available once it is deleted', async () => {
  await openThread();
  apiMock.reset();
  apiMock.onAny().reply(404, { code: 'NOT_FOUND', message: 'This is no longer available' });

  await sendReply('A hood');

  expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(THREAD.body)).not.toBeOnTheScreen();
});

it('treats a 404 for a deletion as success', async () => {
  await openThread({ memberId: TEST_MEMBER.id });
  apiMock.onDelete().reply(404, { code: 'NOT_FOUND', message: 'This is no longer available' });

  await pressButton('Options for thread by Test Author');
  await pressText('Delete thread');
  await pressText('Delete');

  expect(screen.getByText('Thread deleted')).toBeOnTheScreen();
});

it('unblocks a member from the list', async () => {
  const blockedMember = { id: 'author-id', name: 'Test Author', blockedAt: TEST_TIME };
  apiMock.onGet('/blocks').replyOnce(200, { items: [blockedMember], nextCursor: null });
  apiMock.onGet('/blocks').replyOnce(200, { items: [], nextCursor: null });
  apiMock.onDelete('/blocks/author-id').reply(204);
  await renderApp('BlockedMembers', { member: TEST_MEMBER });

  await pressText('Unblock');

  expect(screen.getByText('Member unblocked')).toBeOnTheScreen();
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

describe('when Wi-Fi is connected but carries no data', () => {
  it('keeps the cached list on screen', async () => {
    apiMock.onGet('/threads').reply(200, { items: [THREAD], nextCursor: null });
    await renderApp('Discussions', { member: TEST_MEMBER });
    apiMock.reset();
    apiMock.onAny().timeout();

    await refetchOnForeground();
    await advanceTime(5000);

    expect(apiMock.history.get.map((request) => request.url)).toContain('/threads');
    expect(screen.getByText(THREAD.title)).toBeOnTheScreen();
  });

  it('times a write out at 15 s and keeps the member signed in', async () => {
    await openThread();
    apiMock.reset();
    apiMock.onAny().timeout();

    await sendReply('A hood');

    expect(apiMock.history.post[0].timeout).toBe(15_000);
    expect(screen.getByText('The connection timed out')).toBeOnTheScreen();
    expect(useSessionStore.getState().session.member).toEqual(TEST_MEMBER);
  });

  it('sends the same reply id on Retry', async () => {
    await openThread();
    apiMock.onPost(REPLIES_URL).timeoutOnce().onPost(REPLIES_URL).replyOnce(201, {});
    await sendReply('A hood');

    await pressText('Retry');

    const [firstId, secondId] = listPostedIds();
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
  });
});
