import { currentDigestSchema, digestInputSchema, digestSchema } from '@atiya/core/schemas/digest';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { registerEditorRoutes } from '../../http/editorRoutes';
import { HttpError } from '../../http/HttpError';
import { findCurrentDigest, listDigests } from './queries';

function createDuplicateDateError(): HttpError {
  const message = 'This date already has a digest';
  return new HttpError(409, 'DUPLICATE_DATE', message, { date: message });
}

export const digestRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/digest',
    { config: { access: 'public' }, schema: { response: { 200: currentDigestSchema } } },
    async (request) => {
      const today = getCalendarDate(server.clock.getNow(), 'society');
      return {
        digest: await request.runTransaction((transaction) =>
          findCurrentDigest(transaction, today),
        ),
      };
    },
  );

  server.get(
    '/admin/digests',
    {
      config: { access: 'admin' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(digestSchema) } },
    },
    (request) =>
      request.runTransaction((transaction) => listDigests(transaction, request.query.cursor)),
  );

  registerEditorRoutes(server, {
    url: '/admin/digests/:id',
    table: 'digests',
    inputSchema: digestInputSchema,
    constraintErrors: { digests_date_unique: createDuplicateDateError },
  });
};
