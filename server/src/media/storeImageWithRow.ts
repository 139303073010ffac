import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { EncodedImage } from './encodeImage';
import { storeImage } from './imageFiles';

/**
 * Keeps the files of `image` if and only if a row that refers to them is committed. `writeRow`
 * returns the storage path that the row holds afterwards, which is an earlier one for a repeat.
 */
export async function storeImageWithRow(
  request: FastifyRequest,
  image: EncodedImage,
  writeRow: (transaction: Database, storagePath: string) => Promise<string | null>,
): Promise<void> {
  const { mediaStorage, privilegedDatabase } = request.server;
  const storagePath = randomUUID();

  // The job outlives a rollback or a crash, and is cancelled only by the commit.
  await sql`
    select graphile_worker.add_job(
      'deleteImage', ${JSON.stringify({ storagePath })},
      run_at => now() + interval '1 hour', job_key => ${storagePath}
    )`.execute(privilegedDatabase);

  await request.runTransaction(async (transaction) => {
    const rowStoragePath = await writeRow(transaction, storagePath);
    if (rowStoragePath === storagePath) await storeImage(mediaStorage, image, storagePath);
    await sql`select cancel_delete_image_job(${storagePath})`.execute(transaction);
  });
}
