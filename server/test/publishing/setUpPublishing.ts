import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach } from 'vitest';

import { insertAdmin } from '../support/insertMember';
import { countMediaFiles } from '../support/observations';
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
  let admin;
  beforeEach(async () => {
    backend.clock.setNow('2027-01-14T15:30:00Z');
    admin = await insertAdmin(backend.database);
  });

  function sendAdminRequest(method, url, body?) {
    return backend.sendRequest(method, url, { member: admin, body });
  }

  function uploadFile(bytes) {
    const formData = new FormData();
    formData.append('image', new Blob([bytes]), 'image.png');
    return sendAdminRequest('POST', '/admin/images', formData);
  }

  return {
    ...backend,
    sendAdminRequest,
    uploadFile,

    putItem: (resource, input, id = randomUUID()) =>
      sendAdminRequest('PUT', `/admin/${resource}/${id}`, input),

    /** Uploads a 1200×800 PNG and returns its id. */
    async uploadImage() {
      const image = sharp({
        create: { width: 1200, height: 800, channels: 3, background: 'navy' },
      });
      return (await uploadFile(await image.png().toBuffer())).json().id;
    },

    countMediaFiles: () => countMediaFiles(backend),
  };
}
