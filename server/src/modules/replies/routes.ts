import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import { postSchema } from '@atiya/core/schemas/post';
import { newReplySchema, replyInputSchema } from '@atiya/core/schemas/reply';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { requireMember } from '../../plugins/authentication';
import { createReply, deleteReply, listReplies, updateReply } from './queries';

export const replyRoutes: FastifyPluginAsyncZod = async (server) => {
  const config = { access: 'verified' } as const;
  const params = idParametersSchema;

  server.get(
    '/threads/:id/replies',
    {
      config,
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listReplies(transaction, request.params.id, request.query.cursor),
      ),
  );

  server.post(
    '/threads/:id/replies',
    { config, schema: { params, body: newReplySchema, response: { 201: postSchema } } },
    async (request, reply) => {
      const fields = {
        ...request.body,
        threadId: request.params.id,
        memberId: requireMember(request).id,
      };
      const post = await request.runTransaction((transaction) => createReply(transaction, fields));
      return reply.code(201).send(post);
    },
  );

  server.put(
    '/replies/:id',
    { config, schema: { params, body: replyInputSchema, response: { 200: postSchema } } },
    (request) =>
      request.runTransaction((transaction) =>
        updateReply(transaction, request.params.id, request.body.body),
      ),
  );

  server.delete(
    '/replies/:id',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await request.runTransaction((transaction) => deleteReply(transaction, request.params.id));
      return reply.code(204).send();
    },
  );
};
