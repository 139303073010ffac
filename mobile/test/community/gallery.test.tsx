import { screen } from '@testing-library/react-native';

import { advanceTime, apiMock, renderApp, TEST_MEMBER, TEST_TIME } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const PHOTOS = ['Orion', 'Moon', 'Saturn'].map((title) => ({
  id: title,
  title,
  memberId: `${title}-author`,
  memberName: 'Test Author',
  target: null,
  equipment: null,
  capturedAt: null,
  status: 'approved',
  hidden: false,
  imageUrl: `/${title}/full`,
  thumbnailUrl: `/${title}/thumbnail`,
}));

/** The cursor is the page's index. */
function mockPages(url, pages) {
  apiMock.onGet(url).reply(({ params }) => {
    const index = Number(params.cursor ?? 0);
    const nextCursor = index + 1 < pages.length ? String(index + 1) : null;
    return [200, { items: pages[index], nextCursor }];
  });
}

beforeEach(() => {
  mockPages('/photos', [PHOTOS.slice(0, 2), PHOTOS.slice(2)]);
  for (const photo of PHOTOS) apiMock.onGet(`/photos/${photo.id}`).reply(200, photo);
});

describe('the viewer', () => {
  async function openFirstPhoto() {
    await renderApp('Gallery');
    await pressButton(/^Orion/);
  }

  it('offers no previous photo at the start of the grid', async () => {
    await openFirstPhoto();

    expect(screen.getByLabelText('Next photo')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Previous photo')).not.toBeOnTheScreen();
  });

  it("moves into the grid's next page, and stops at its end", async () => {
    await openFirstPhoto();

    await pressButton('Next photo');
    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Saturn' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Next photo')).not.toBeOnTheScreen();
  });

  it('moves past a photo that was deleted after the grid loaded', async () => {
    await openFirstPhoto();
    apiMock.onGet('/photos/Moon').reply(404, { code: 'NOT_FOUND', message: 'No longer available' });
    await pressButton('Next photo');
    expect(screen.getByText('No longer available')).toBeOnTheScreen();

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Saturn' })).toBeOnTheScreen();
  });
});

it("blocks a photo's author from the viewer, and returns to the gallery", async () => {
  apiMock.onPut('/blocks/Orion-author').reply(204);
  await renderApp('Gallery', { member: TEST_MEMBER });
  await pressButton(/^Orion/);

  await pressButton('Block member');
  await pressButton('Block');

  expect(screen.getByText('Member blocked')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
});

describe('a member on the second page of the block list', () => {
  async function renderWithBlocks(screenName, params) {
    const pages = ['other-member', 'Moon-author'].map((id) => [{ id, blockedAt: TEST_TIME }]);
    mockPages('/blocks', pages);
    await renderApp(screenName, { member: TEST_MEMBER, params });
    await advanceTime(10);
    await advanceTime(10);
  }

  it('has no photo in the gallery', async () => {
    await renderWithBlocks('Gallery');

    expect(screen.getByLabelText(/^Orion, /)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Moon, /)).not.toBeOnTheScreen();
  });

  it('has no entry in a challenge', async () => {
    const challenge = {
      id: 'january',
      month: '2027-01',
      goal: 'Goal',
      deadline: TEST_TIME,
      imageId: null,
    };
    apiMock.onGet('/challenges/january').reply(200, challenge);
    mockPages('/challenges/january/entries', [PHOTOS.map((photo) => ({ id: photo.id, photo }))]);

    await renderWithBlocks('Challenge', { challengeId: challenge.id });

    expect(screen.getByText('Orion')).toBeOnTheScreen();
    expect(screen.queryByText('Moon')).not.toBeOnTheScreen();
  });
});
