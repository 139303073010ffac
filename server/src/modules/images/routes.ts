import { randomUUID } from 'node:crypto';

import { uploadedImageSchema } from '@atiya/core/schemas/publishedImage';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { imageParametersSchema, sendImage } from '../../media/imageFiles';
import { readImageUpload } from '../../media/readImageUpload';
import { storeImageWithRow } from '../../media/storeImageWithRow';
import { getImageStoragePath, insertImage } from './queries';

// The bytes behind an id never change: a replacement is a new upload with a new id.
const IMMUTABLE_CACHE_POLICY = 'public, max-age=31536000, immutable';

export const imageRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/admin/images',
    { config: { access: 'admin' }, schema: { response: { 201: uploadedImageSchema } } },
    async (request, reply) => {
      const { image } = await readImageUpload(request);
      const id = randomUUID();
      await storeImageWithRow(request, image, async (transaction, storagePath) => {
        await insertImage(transaction, { id, storagePath });
        return storagePath;
      });
      return reply.code(201).send({ id });
    },
  );

  server.get(
    '/images/:id/:variant',
    {
      config: { access: 'public' },
      schema: { params: imageParametersSchema },
      // Set once the status is known, so that an error response is never cached for a year.
      onSend: async (_request, reply) => {
        if (reply.statusCode < 400) reply.header('cache-control', IMMUTABLE_CACHE_POLICY);
      },
    },
    async (request, reply) => {
      const { id, variant } = request.params;
      const storagePath = await request.runTransaction((transaction) =>
        getImageStoragePath(transaction, id),
      );
      await sendImage(reply, storagePath, variant);
    },
  );
};
