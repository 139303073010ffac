import { randomUUID } from 'node:crypto';

import { encodeImage } from '../../../src/media/encodeImage';
import { storeImage } from '../../../src/media/imageFiles';
import { createImage } from '../../support/observations';
import { backend } from './routeBackend';

const image = await encodeImage(await createImage().toBuffer());
let monthCount = 0;

/** Returns a past `YYYY-MM` that no earlier call returned, for a column with a unique date. */
export function createUniqueMonth() {
  return new Date(Date.UTC(2000, monthCount++)).toISOString().slice(0, 7);
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.org`;
}

/** Returns the storage path. */
export function storeTestImage() {
  return storeImage(backend.mediaStorage, image);
}

/** Returns the input of a request to the URL of `row`. */
export function createRowInput(row, body?) {
  return { params: { id: row.id }, body };
}

export function createImageInput(row) {
  return { params: { id: row.id, variant: 'full' } };
}
