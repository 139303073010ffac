import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  newThreadSchema,
  threadInputSchema,
  threadSchema,
  threadSummarySchema,
} from '@atiya/core/schemas/thread';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { requireMember } from '../../plugins/authentication';
import { createThread, deleteThread, getThread, listThreads, updateThread } from './queries';

export const threadRoutes: FastifyPluginAsyncZod = async (server) => {
  const config = { access: 'verified' } as const;

  server.get(
    '/threads',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(threadSummarySchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) => listThreads(transaction, request.query.cursor)),
  );

  server.get(
    '/threads/:id',
    { config, schema: { params: idParametersSchema, response: { 200: threadSchema } } },
    (request) => request.runTransaction((transaction) => getThread(transaction, request.params.id)),
  );

  server.post(
    '/threads',
    { config, schema: { body: newThreadSchema, response: { 201: threadSchema } } },
    async (request, reply) => {
      const thread = await request.runTransaction((transaction) =>
        createThread(transaction, requireMember(request).id, request.body),
      );
      return reply.code(201).send(thread);
    },
  );

  server.put(
    '/threads/:id',
    {
      config,
      schema: {
        params: idParametersSchema,
        body: threadInputSchema,
        response: { 200: threadSchema },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        updateThread(transaction, request.params.id, request.body),
      ),
  );

  server.delete(
    '/threads/:id',
    { config, schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await request.runTransaction((transaction) => deleteThread(transaction, request.params.id));
      return reply.code(204).send();
    },
  );
};
