import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';

import { insertMember } from '../support/insertMember';
import { countMediaFiles, createImage, insertPhoto, uploadPhoto } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, sendRequest } = backend;

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const FILE_PART =
  '--boundary\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nbytes';

let member;

beforeEach(async () => {
  member = await insertMember(database);
});

async function downloadImage(url) {
  return (await sendRequest('GET', url, { member })).rawPayload;
}

async function listOwnPhotos() {
  return (await sendRequest('GET', '/me/photos', { member })).json().items;
}

it('stores an upload as pending, whatever status it asks for', async () => {
  const fields = { title: ' ꯊꯥ ', target: 'Moon', equipment: '', capturedAt: '2027-01-02' };

  const response = await uploadPhoto(backend, member, { ...fields, status: 'approved' });

  expect(response.statusCode).toBe(201);
  expect(response.json()).toMatchObject({
    ...fields,
    title: 'ꯊꯥ',
    equipment: null,
    status: 'pending',
  });
});

it.each([
  [
    'a 4032×3024 JPEG with orientation 6',
    createImage(4032, 3024).withMetadata({ orientation: 6 }),
    1536,
    2048,
  ],
  ['an 800×600 PNG', createImage(800, 600).png(), 800, 600],
])('stores %s upright and never enlarged', async (_, image, width, height) => {
  const photo = (await uploadPhoto(backend, member, {}, await image.toBuffer())).json();

  const metadata = await sharp(await downloadImage(photo.imageUrl)).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width, height });
});

it.each(['imageUrl', 'thumbnailUrl'])('removes GPS tags from the file at %s', async (urlField) => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '24/1 49/1 1/1' };
  const bytes = await createImage().withExif({ IFD3: gpsTags }).toBuffer();

  const photo = (await uploadPhoto(backend, member, {}, bytes)).json();

  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  expect(await sharp(await downloadImage(photo[urlField])).metadata()).not.toHaveProperty('exif');
});

it('creates no second photo or file when a stored upload is resumed', async () => {
  const id = randomUUID();
  await uploadPhoto(backend, member, { id });

  await uploadPhoto(backend, member, { id, title: 'Orion rising' });

  expect(await listOwnPhotos()).toMatchObject([{ id, title: 'Orion rising' }]);
  expect(await countMediaFiles(backend)).toBe(2);
});

it('stores one photo when a resume overlaps the first attempt', async () => {
  const fields = { id: randomUUID() };

  const responses = await Promise.all([1, 2].map(() => uploadPhoto(backend, member, fields)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201]);
  expect(await countMediaFiles(backend)).toBe(2);
});

it("refuses the id of another member's photo and writes no file", async () => {
  const { id } = await insertPhoto(database, await insertMember(database));

  const response = await uploadPhoto(backend, member, { id });

  expect(response.statusCode).toBe(404);
  expect(await countMediaFiles(backend)).toBe(0);
});

it('deletes the files of a failed upload and keeps those of a committed one', async () => {
  await uploadPhoto(backend, member);
  const { writeFile } = backend.mediaStorage;
  vi.spyOn(backend.mediaStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await uploadPhoto(backend, member);
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    database,
  );

  expect(await listOwnPhotos()).toHaveLength(1);
  expect(await countMediaFiles(backend)).toBe(2);
});

it.each([
  ['title', ' ', 'Enter a title'],
  ['title', 'a\0b', 'Remove the unreadable character'],
  ['equipment', 'x'.repeat(301), 'Use at most 300 characters'],
  ['capturedAt', '2027-02-30', 'Choose a date'],
])('names the invalid field %s (case %#)', async (field, value, expectedMessage) => {
  const response = await uploadPhoto(backend, member, { [field]: value });

  expect(response.json().fieldErrors).toEqual({ [field]: expectedMessage });
});

it.each([
  ['text', async () => Buffer.from('not an image'), 'not a readable JPEG or PNG'],
  ['an empty file', async () => Buffer.alloc(0), 'not a readable JPEG or PNG'],
  ['a GIF', () => createImage().gif().toBuffer(), 'not a readable JPEG or PNG'],
  [
    'a truncated JPEG',
    async () => (await createImage(800, 600).toBuffer()).subarray(0, 900),
    'not a readable JPEG or PNG',
  ],
  ['a file of 15 MB and 1 byte', async () => Buffer.alloc(15 * 2 ** 20 + 1), 'at most 15 MB'],
  ['a file of 16 MB', async () => Buffer.alloc(16 * 2 ** 20), 'at most 15 MB'],
  ['56 megapixels', () => createImage(8000, 7000).toBuffer(), 'at most 52 megapixels'],
])('refuses %s and names the cause', async (_, createBytes, expectedText) => {
  const response = await uploadPhoto(backend, member, {}, await createBytes());

  expect(response.json().fieldErrors.image).toContain(expectedText);
});

it.each([
  ['no boundary', 'multipart/form-data', FILE_PART],
  ['no parts', MULTIPART_TYPE, 'text'],
  ['no content', MULTIPART_TYPE, ''],
  ['a truncated file', MULTIPART_TYPE, FILE_PART],
  ['two files', MULTIPART_TYPE, `${FILE_PART}\r\n${FILE_PART}\r\n--boundary--`],
  ['JSON', 'application/json', '{"title":"Orion"}'],
])('returns 400 for a body with %s', async (_, contentType, body) => {
  const headers = { 'content-type': contentType };

  const response = await sendRequest('POST', '/photos', { member, headers, body });

  expect(response.statusCode).toBe(400);
});

it('accepts 30 photos a day, counting parallel uploads', async () => {
  await insertPhoto(database, member, { createdAt: '2020-01-01T00:00:00Z' });
  await Promise.all(Array.from({ length: 29 }, () => insertPhoto(database, member)));

  const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(backend, member)));

  const refusals = responses.filter(({ statusCode }) => statusCode === 429);
  expect(refusals).toHaveLength(2);
  expect(refusals[0].json().message).toBe('You can add at most 30 photos a day');
});

it.each([{ emailVerified: false }, { status: 'suspended' }])(
  'returns 403 to an uploader with %o',
  async (overrides) => {
    const response = await uploadPhoto(backend, await insertMember(database, overrides));

    expect(response.statusCode).toBe(403);
  },
);
