import { mockPickedImage } from '../support/mockImagePicker';

import { act, screen } from '@testing-library/react-native';

import { countDrafts, discardDrafts } from '@/state/journalDraftStore';
import { setSession } from '@/state/sessionStore';

import { createFakeDevice } from '../../../dev/preview/createFakeDevice';
import { createDelayedReply } from '../support/createDelayedReply';
import {
  advanceTime,
  apiMock,
  renderApp,
  setNetworkConnected,
  TEST_MEMBER,
  TEST_TIME,
} from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const ENTRY_URL = /^\/journal\/[^/]+$/;
const IMAGE_URL = /\/image$/;
const PREFILL = { target: 'Saturn', observedAt: TEST_TIME, locationName: 'Ukhrul' };
const OTHER_MEMBER = { ...TEST_MEMBER, id: '00000000-0000-4000-8000-000000000002' };

let files;

async function fillNewEntry() {
  await renderApp('Journal', { member: TEST_MEMBER, adapters: { files } });
  await pressButton('New entry');
  await fillFields({ Target: 'Saturn' });
  await pressControl('radio', '4');
  await pressButton('Choose a photo');
}

async function saveDraftOffline() {
  await fillNewEntry();
  await setNetworkConnected(false);
  await pressButton('Save entry');
}

async function restoreNetwork() {
  await setNetworkConnected(true);
  await advanceTime(50);
}

async function startSession(member) {
  await act(async () => setSession({ token: 'second-token', member }));
  await advanceTime(50);
}

function echoEntry({ url, data }) {
  return [200, { ...JSON.parse(data), id: url.split('/').at(-1), imageUrl: null }];
}

function listPutUrls(urlPattern) {
  return apiMock.history.put.map(({ url }) => url).filter((url) => urlPattern.test(url));
}

beforeEach(() => {
  files = {
    ...createFakeDevice().adapters.files,
    persistFile: async () => 'draft.jpg',
    deleteFile: jest.fn(),
  };
  mockPickedImage();
  apiMock.onGet('/journal').reply(200, { items: [], nextCursor: null });
  apiMock.onPut(ENTRY_URL).reply(echoEntry);
  apiMock.onPut(IMAGE_URL).reply(204);
});

it('saves the prefilled target, time and site', async () => {
  await renderApp('JournalEditor', { member: TEST_MEMBER, params: { prefill: PREFILL } });
  await pressControl('radio', '4');

  await pressButton('Save entry');

  expect(apiMock.history.put.map(({ data }) => JSON.parse(data))).toEqual([
    { ...PREFILL, seeing: 4, notes: '' },
  ]);
});

it.each([
  ['a guest', undefined],
  ['an unverified member', { ...TEST_MEMBER, emailVerified: false }],
])('shows the locked screen to %s in place of the editor', async (_, member) => {
  await renderApp('JournalEditor', { member, params: { prefill: PREFILL } });

  expect(screen.getByText('For verified members')).toBeOnTheScreen();
});

it('keeps the typed text through a 401', async () => {
  await fillNewEntry();
  await setNetworkConnected(false);
  await advanceTime(31_000);
  apiMock.onGet('/journal').reply(401);
  await restoreNetwork();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  apiMock.onGet('/journal').reply(200, { items: [], nextCursor: null });

  await startSession(TEST_MEMBER);

  expect(screen.getByLabelText('Target', { includeHiddenElements: true })).toHaveDisplayValue(
    'Saturn',
  );
});

it('sends a draft and its photo once when the network returns, then deletes the file', async () => {
  await saveDraftOffline();

  await restoreNetwork();
  await advanceTime(120_000);

  expect([listPutUrls(ENTRY_URL).length, listPutUrls(IMAGE_URL).length]).toEqual([1, 1]);
  expect(files.deleteFile.mock.calls).toEqual([['draft.jpg']]);
  expect(countDrafts(TEST_MEMBER.id)).toBe(0);
});

it('retries under the same id when the upload of the photo times out', async () => {
  apiMock.onPut(IMAGE_URL).timeout();
  await fillNewEntry();
  await pressButton('Save entry');
  apiMock.onPut(IMAGE_URL).reply(204);

  await advanceTime(60_000);

  const [firstUrl, ...retryUrls] = listPutUrls(ENTRY_URL);
  expect(new Set(retryUrls)).toEqual(new Set([firstUrl]));
  expect(countDrafts(TEST_MEMBER.id)).toBe(0);
});

it('keeps a draft through an expired session and sends it after the next sign-in', async () => {
  await saveDraftOffline();
  apiMock.onPut(ENTRY_URL).reply(401);
  await restoreNetwork();
  expect(countDrafts(TEST_MEMBER.id)).toBe(1);
  apiMock.onPut(ENTRY_URL).reply(echoEntry);

  await startSession(TEST_MEMBER);

  expect(listPutUrls(IMAGE_URL)).toHaveLength(1);
});

it('neither shows nor sends a draft while another member is signed in', async () => {
  await saveDraftOffline();

  await startSession(OTHER_MEMBER);
  await restoreNetwork();

  expect(screen.queryByText('Saturn')).not.toBeOnTheScreen();
  expect(apiMock.history.put).toHaveLength(0);
  expect(countDrafts(TEST_MEMBER.id)).toBe(1);
});

it('does not send a draft that is open in the editor', async () => {
  await saveDraftOffline();
  await pressButton(/Saturn/);

  await restoreNetwork();

  expect(screen.getByText('Edit draft')).toBeOnTheScreen();
  expect(apiMock.history.put).toHaveLength(0);
});

it('shows why the server refused a draft, and does not send it again', async () => {
  await saveDraftOffline();
  apiMock.onPut(ENTRY_URL).reply(429, { code: 'DAILY_LIMIT', message: 'Too many entries' });

  await restoreNetwork();
  await advanceTime(120_000);

  expect(screen.getByText(/Not saved: Too many entries/)).toBeOnTheScreen();
  expect(apiMock.history.put).toHaveLength(1);
});

it("deletes a draft's photo when the member's drafts are discarded", async () => {
  await saveDraftOffline();

  await act(() => discardDrafts(TEST_MEMBER.id, files));

  expect(files.deleteFile).toHaveBeenCalledWith('draft.jpg');
  expect(screen.getByText('No journal entries yet')).toBeOnTheScreen();
});

it('lists a saved entry when the connection drops before the list is refetched', async () => {
  await fillNewEntry();
  apiMock.onGet('/journal').networkError();

  await pressButton('Save entry');

  expect(screen.getByText('Saved to your journal')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Saturn/ })).toBeOnTheScreen();
});

it('does not list an entry for a member who signed in while it was being sent', async () => {
  apiMock.onPut(IMAGE_URL).reply(createDelayedReply(5000, 204));
  await fillNewEntry();
  await pressButton('Save entry');
  await startSession(OTHER_MEMBER);

  apiMock.onGet('/journal').networkError();
  await advanceTime(5000);

  expect(screen.getByText('No journal entries yet')).toBeOnTheScreen();
});

it('does not open a draft that is being sent', async () => {
  await saveDraftOffline();
  apiMock.onPut(ENTRY_URL).reply(createDelayedReply(5000, 200));

  await restoreNetwork();

  expect(screen.getByText('Saving to your journal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Saturn/ })).not.toBeOnTheScreen();
});

describe('the editor of a saved entry', () => {
  beforeEach(async () => {
    const entry = { ...PREFILL, id: 'entry-id', seeing: 4, notes: '', imageUrl: null };
    apiMock.onGet('/journal').reply(200, { items: [entry], nextCursor: null });
    await renderApp('JournalEditor', { member: TEST_MEMBER, params: { entryId: entry.id } });
  });

  async function deleteEntry() {
    await pressButton('Delete entry');
    await pressButton('Delete');
  }

  it('offers no deletion while a save is in flight', async () => {
    apiMock.onPut(ENTRY_URL).reply(createDelayedReply(5000, 200));

    await pressButton('Save entry');

    expect(screen.queryByText('Delete entry')).not.toBeOnTheScreen();
    expect(screen.getByText('Edit entry')).toBeOnTheScreen();
  });

  it('sends no save while a deletion is in flight', async () => {
    apiMock.onDelete(ENTRY_URL).reply(createDelayedReply(5000, 204));
    await deleteEntry();

    await pressButton('Save entry');

    expect(apiMock.history.put).toHaveLength(0);
  });

  it('discards a refused draft when its entry is deleted', async () => {
    apiMock.onPut(ENTRY_URL).reply(400, { code: 'INVALID_INPUT', message: 'Refused' });
    apiMock.onDelete(ENTRY_URL).reply(204);
    await pressButton('Save entry');

    await deleteEntry();

    expect(countDrafts(TEST_MEMBER.id)).toBe(0);
  });
});
