import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import {
  ARTICLE_INPUT,
  DIGEST_INPUT,
  FEATURED_IMAGE_INPUT,
  setUpPublishing,
} from './setUpPublishing';

const backend = await setUpPublishing();
const { sendRequest, sendAdminRequest, putItem, uploadImage, countMediaFiles } = backend;

async function getImageStatusCode(imageId) {
  return (await sendRequest('GET', `/images/${imageId}/full`)).statusCode;
}

it.each([
  ['imageUrl', 1200],
  ['thumbnailUrl', 480],
])('serves %s to a guest as an immutable JPEG', async (urlField, expectedWidth) => {
  await putItem('content', { ...ARTICLE_INPUT, imageId: await uploadImage() });
  const [article] = (await sendRequest('GET', '/content')).json();

  const response = await sendRequest('GET', article[urlField]);

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({
    format: 'jpeg',
    width: expectedWidth,
  });
});

it('does not mark the 404 for an unknown image as immutable', async () => {
  const response = await sendRequest('GET', `/images/${randomUUID()}/full`);

  expect([response.statusCode, response.headers['cache-control']]).toEqual([404, 'no-cache']);
});

it('refuses a file that is not an image, and stores nothing', async () => {
  const response = await backend.uploadFile(Buffer.from('plain text'));

  expect(response.statusCode).toBe(400);
  expect(await countMediaFiles()).toBe(0);
});

it('refuses an upload by route and policy from a member who is not an admin', async () => {
  const member = await insertMember(backend.database);

  expect((await sendRequest('POST', '/admin/images', { member })).statusCode).toBe(403);
  await expect(
    backend.runAsMember(member, (transaction) =>
      transaction.insertInto('images').values({ storagePath: 'path' }).execute(),
    ),
  ).rejects.toThrow('row-level security');
});

it('deletes the files of a replaced image', async () => {
  const id = randomUUID();
  await putItem('digests', { ...DIGEST_INPUT, imageId: await uploadImage() }, id);
  const newImageId = await uploadImage();

  await putItem('digests', { ...DIGEST_INPUT, imageId: newImageId }, id);

  expect(await countMediaFiles()).toBe(2);
  expect(await getImageStatusCode(newImageId)).toBe(200);
});

it.each([
  ['digests', DIGEST_INPUT],
  ['featured-images', FEATURED_IMAGE_INPUT],
  ['content', ARTICLE_INPUT],
])('deletes the files with their item in %s', async (resource, input) => {
  const id = randomUUID();
  await putItem(resource, { ...input, imageId: await uploadImage() }, id);

  await sendAdminRequest('DELETE', `/admin/${resource}/${id}`);

  expect(await countMediaFiles()).toBe(0);
});

it('keeps an image that another item still shows', async () => {
  const [digestId, imageId] = [randomUUID(), await uploadImage()];
  await putItem('digests', { ...DIGEST_INPUT, imageId }, digestId);
  await putItem('content', { ...ARTICLE_INPUT, imageId });

  await sendAdminRequest('DELETE', `/admin/digests/${digestId}`);

  expect(await countMediaFiles()).toBe(2);
});

it.each([
  ['2027-01-15T15:29:00Z', 2],
  ['2027-01-15T15:31:00Z', 0],
])('keeps an unused upload for one day (next save at %s)', async (now, expectedFileCount) => {
  await uploadImage();
  backend.clock.setNow(now);

  await putItem('digests', DIGEST_INPUT);

  expect(await countMediaFiles()).toBe(expectedFileCount);
});
