import { randomUUID } from 'node:crypto';

import { beforeEach } from 'vitest';

import { countMediaFiles, createImage, createUploadBody } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

export const DIGEST_INPUT = { date: '2027-01-14', title: 'Test digest', body: 'Look up.' };

export const FEATURED_IMAGE_INPUT = {
  date: '2027-01-14',
  title: 'Test image',
  credit: 'Test credit',
};

export const ARTICLE_INPUT = {
  kind: 'learning',
  title: 'Test article',
  summary: 'A summary.',
  body: 'Some **text**.',
  sources: ['A source: https://example.org/source'],
  public: true,
  position: 10,
};

/** A test backend at 21:00 IST on 2027-01-14, with helpers that send requests as an admin. */
export async function setUpPublishing() {
  const backend = await setUpTestBackend();
  const { clock, sendAdminRequest } = backend;
  beforeEach(() => clock.setNow('2027-01-14T15:30:00Z'));

  async function uploadFile(bytes) {
    return sendAdminRequest('POST', '/admin/images', await createUploadBody({}, bytes));
  }

  return {
    ...backend,
    uploadFile,

    putItem: (resource, input, id = randomUUID()) =>
      sendAdminRequest('PUT', `/admin/${resource}/${id}`, input),

    /** Uploads a 1200×800 PNG and returns its id. */
    async uploadImage() {
      return (await uploadFile(await createImage(1200, 800).png().toBuffer())).json().id;
    },

    countMediaFiles: () => countMediaFiles(backend),
  };
}
