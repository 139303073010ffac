import { expect, it } from 'vitest';

import { loadStarterContent } from '../../src/modules/content/loadStarterContent';
import { runCommand } from '../support/runCommand';
import { setUpPublishing } from './setUpPublishing';

const backend = await setUpPublishing();
const { getJson } = backend;

const STUB_IMAGE = { full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail') };

function loadWithStubImages() {
  return loadStarterContent({ ...backend, encodeImage: async () => STUB_IMAGE });
}

it('loads the starter content with the load-content command', async () => {
  // The command dates the featured images by the system clock.
  backend.clock.setNow(null);

  const { stdout } = await runCommand(backend, ['load-content']);

  expect(stdout).toBe('Articles added: 52\nFeatured images added: 6\nDark-sky spots added: 8\n');
  const [featuredImage] = await getJson('/featured-images');
  expect(featuredImage).toMatchObject({
    title: 'Khongjomnubi, the Pleiades',
    credit: 'HG731GZ · CC BY 3.0',
  });
  expect((await backend.sendRequest('GET', featuredImage.imageUrl)).statusCode).toBe(200);
});

it('gives every article a credited image and a linked source', async () => {
  await loadWithStubImages();

  const completeArticles = (await getJson('/content')).filter(
    ({ imageUrl, imageTitle, imageCredit, sources }) =>
      imageUrl && imageTitle && imageCredit && sources[0].includes(': http'),
  );
  expect(completeArticles).toHaveLength(52);
});

it('stores each item and image once when two loads run together', async () => {
  await Promise.all([loadWithStubImages(), loadWithStubImages()]);

  expect(await getJson('/content')).toHaveLength(52);
  expect(await backend.countMediaFiles()).toBe(2 * 41);
});

it("keeps an admin's edit", async () => {
  await loadWithStubImages();
  const [article] = await getJson('/content');
  await backend.putItem('content', { ...article, title: 'Edited' }, article.id);

  const addedCounts = await loadWithStubImages();

  expect(addedCounts).toEqual({ articleCount: 0, featuredImageCount: 0 });
  expect((await getJson('/content'))[0]).toEqual({ ...article, title: 'Edited' });
});

it.each(['content', 'featured-images'])(
  'does not restore what an admin deleted from %s',
  async (resource) => {
    await loadWithStubImages();
    const [deletedItem, ...remainingItems] = await getJson(`/${resource}`);
    await backend.sendAdminRequest('DELETE', `/admin/${resource}/${deletedItem.id}`);

    await loadWithStubImages();

    expect(await getJson(`/${resource}`)).toEqual(remainingItems);
  },
);
