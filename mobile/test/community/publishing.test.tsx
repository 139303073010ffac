import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, renderApp, TEST_ADMIN, TEST_MEMBER } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const NO_IMAGE = { imageId: null, imageUrl: null, thumbnailUrl: null, imageCredit: '' };

const ARTICLE = {
  ...NO_IMAGE,
  id: 'public-article',
  kind: 'learning',
  title: 'Public guide',
  summary: '',
  body: 'Text.',
  imageTitle: '',
  sources: [],
  public: true,
  position: 10,
};

function enterTitleAndText() {
  return fillFields({ Title: 'A title', Text: '## A heading' });
}

describe('the digest', () => {
  it.each([
    ['2027-01-11', 'Society digest · 11 Jan'],
    ['2026-01-14', 'Society digest · 14 Jan 2026'],
  ])('shows the date of a digest from %s', async (date, expectedLabel) => {
    const digest = { ...NO_IMAGE, id: 'digest', date, title: 'Earlier digest', body: 'Look up.' };
    apiMock.onGet('/digest').reply(200, { digest });

    await renderApp('Home');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('reading', () => {
  async function renderArticle(body) {
    apiMock.onGet('/content').reply(200, [{ ...ARTICLE, body }]);
    await renderApp('ContentDetail', { params: { contentId: ARTICLE.id } });
  }

  it('opens only http and https links', async () => {
    Linking.openURL.mockResolvedValue(true);
    await renderArticle('[web](https://example.org) [phone](tel:123) [script](javascript:void(0))');

    for (const text of ['web', 'phone', 'script']) fireEvent.press(screen.getByText(text));

    expect(Linking.openURL.mock.calls).toEqual([['https://example.org']]);
  });

  it('sets emphasis in the italic font', async () => {
    await renderArticle('The star *Betelgeuse*');

    expect(screen.getByText('Betelgeuse')).toHaveStyle({ fontFamily: 'Figtree_400Regular_Italic' });
  });

  it('shows HTML as text', async () => {
    await renderArticle('<div>A block</div>\n\nAn <b>inline</b> tag & **bold**');

    expect(screen.getByText('<div>A block</div>')).toBeOnTheScreen();
    expect(screen.getByText('An <b>inline</b> tag & bold')).toBeOnTheScreen();
  });

  it.each([
    ['a verified member', TEST_MEMBER, 2],
    ['an unverified member', { ...TEST_MEMBER, emailVerified: false }, 1],
  ])(
    'lists the articles open to %s, with no token on the public request',
    async (_label, member, expectedCount) => {
      const memberArticle = {
        ...ARTICLE,
        id: 'member-article',
        title: 'Member guide',
        public: false,
      };
      apiMock.onGet('/content').reply(200, [ARTICLE]);
      apiMock.onGet('/content/members-only').reply(200, [memberArticle]);

      await renderApp('ContentList', { params: { kind: 'learning' }, member });

      expect(screen.getAllByText(/ guide$/)).toHaveLength(expectedCount);
      const publicRequest = apiMock.history.get.find(({ url }) => url === '/content');
      expect(publicRequest.headers.Authorization).toBeUndefined();
    },
  );
});

describe('editors', () => {
  it('previews unsaved Markdown', async () => {
    await renderApp('ContentEditor', { params: { kind: 'story' }, member: TEST_ADMIN });
    await enterTitleAndText();

    await pressButton('Preview');

    expect(screen.getByRole('heading', { name: 'A heading' })).toBeOnTheScreen();
  });

  it('saves a new article after the last one of its section', async () => {
    apiMock
      .onGet('/content')
      .reply(200, [ARTICLE, { ...ARTICLE, id: 'story', kind: 'story', position: 90 }]);
    apiMock.onPut().reply(204);
    await renderApp('ContentEditor', { params: { kind: 'learning' }, member: TEST_ADMIN });
    await enterTitleAndText();

    await pressButton('Save article');

    expect(JSON.parse(apiMock.history.put[0].data).position).toBe(20);
  });

  it('retries a timed-out save under the same id', async () => {
    apiMock.onPut().timeout();
    await renderApp('DigestEditor', { params: {}, member: TEST_ADMIN });
    await enterTitleAndText();
    await pressButton('Save digest');

    await pressButton('Retry');

    const [firstUrl, secondUrl] = apiMock.history.put.map(({ url }) => url);
    expect(firstUrl).toMatch(/^\/admin\/digests\/[\da-f-]{36}$/);
    expect(secondUrl).toBe(firstUrl);
  });
});
