import { Readable } from 'node:stream';

import type { ExportedRows } from '@atiya/core/schemas/dataExport';
import type { FastifyReply } from 'fastify';

import type { MediaStorage } from '../../adapters/mediaStorage';
import { readImage } from '../../media/imageFiles';

function listStoragePaths({ photos, journalEntries }: ExportedRows): string[] {
  return [
    ...photos.map((photo) => photo.storagePath),
    ...journalEntries.map((entry) => entry.photoPath),
  ].filter((storagePath) => typeof storagePath === 'string');
}

/** Returns null for an image that was deleted after its row was read. */
function readDataUrl(mediaStorage: MediaStorage, storagePath: string): Promise<string | null> {
  return readImage(mediaStorage, storagePath, 'full').then(
    (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`,
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    },
  );
}

async function* generateJson(
  mediaStorage: MediaStorage,
  rows: ExportedRows,
): AsyncGenerator<string> {
  yield JSON.stringify(rows, null, 2).replace(/\n}$/, ',\n  "images": [');
  for (const [index, storagePath] of listStoragePaths(rows).entries()) {
    const image = { storagePath, dataUrl: await readDataUrl(mediaStorage, storagePath) };
    yield `${index > 0 ? ',' : ''}\n    ${JSON.stringify(image)}`;
  }
  yield '\n  ]\n}\n';
}

/** Streams `rows` and their images as one JSON document, with one image in memory at a time. */
export async function sendDataExport(reply: FastifyReply, rows: ExportedRows): Promise<void> {
  const chunks = generateJson(reply.server.mediaStorage, rows);
  await reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(chunks, { objectMode: false }));
}
