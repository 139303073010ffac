import { blockedMemberSchema } from '@atiya/core/schemas/block';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { requireMember } from '../../plugins/authentication';
import { createBlock, deleteBlock, listBlockedMembers } from './queries';

/** `:id` is the id of the blocked member. */
export const blockRoutes: FastifyPluginAsyncZod = async (server) => {
  const config = { access: 'verified' } as const;
  const writeOptions = {
    config,
    schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
  };

  server.get(
    '/blocks',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(blockedMemberSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listBlockedMembers(transaction, request.query.cursor),
      ),
  );

  server.put('/blocks/:id', writeOptions, async (request, reply) => {
    await request.runTransaction((transaction) =>
      createBlock(transaction, requireMember(request).id, request.params.id),
    );
    return reply.code(204).send();
  });

  server.delete('/blocks/:id', writeOptions, async (request, reply) => {
    await request.runTransaction((transaction) => deleteBlock(transaction, request.params.id));
    return reply.code(204).send();
  });
};
