import { idParametersSchema } from '@atiya/core/schemas/fields';
import { journalDetailsSchema, journalEntrySchema } from '@atiya/core/schemas/journalEntry';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { imageParametersSchema, sendImage } from '../../media/imageFiles';
import { readImageUpload } from '../../media/readImageUpload';
import { storeImageWithRow } from '../../media/storeImageWithRow';
import { requireMember } from '../../plugins/authentication';
import {
  deleteJournalEntry,
  getJournalPhotoPath,
  listJournalEntries,
  setJournalPhotoPath,
  upsertJournalEntry,
} from './queries';

const config = { access: 'verified' } as const;
const entryRouteOptions = {
  config,
  schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
};

export const journalRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/journal',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(journalEntrySchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listJournalEntries(transaction, requireMember(request).id, request.query.cursor),
      ),
  );

  // Creates or replaces. The phone generates `id`, so a draft that is sent twice is stored once.
  server.put(
    '/journal/:id',
    {
      config,
      schema: {
        params: idParametersSchema,
        body: journalDetailsSchema,
        response: { 200: journalEntrySchema },
      },
    },
    (request) => {
      const entryKey = { id: request.params.id, memberId: requireMember(request).id };
      return request.runTransaction((transaction) =>
        upsertJournalEntry(transaction, entryKey, request.body),
      );
    },
  );

  server.delete('/journal/:id', entryRouteOptions, async (request, reply) => {
    await request.runTransaction((transaction) =>
      deleteJournalEntry(transaction, request.params.id),
    );
    return reply.code(204).send();
  });

  server.get(
    '/journal/:id/image/:variant',
    { config, schema: { params: imageParametersSchema } },
    async (request, reply) => {
      const photoPath = await request.runTransaction((transaction) =>
        getJournalPhotoPath(transaction, request.params.id),
      );
      await sendImage(reply, photoPath, request.params.variant);
    },
  );

  server.put('/journal/:id/image', entryRouteOptions, async (request, reply) => {
    const { image } = await readImageUpload(request);
    await storeImageWithRow(request, image, (transaction, storagePath) =>
      setJournalPhotoPath(transaction, request.params.id, storagePath),
    );
    return reply.code(204).send();
  });

  server.delete('/journal/:id/image', entryRouteOptions, async (request, reply) => {
    await request.runTransaction((transaction) =>
      setJournalPhotoPath(transaction, request.params.id, null),
    );
    return reply.code(204).send();
  });
};
