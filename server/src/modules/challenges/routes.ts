import { challengeInputSchema, challengeSchema } from '@atiya/core/schemas/challenge';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { challengeEntryRoutes } from './entryRoutes';
import { deleteChallenge, getChallenge, listChallenges, upsertChallenge } from './queries';

const LIST_ROUTES = [
  { url: '/challenges', access: 'public' },
  { url: '/admin/challenges', access: 'admin' },
] as const;

const listRouteSchema = {
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(challengeSchema) },
};
const challengeRouteSchema = { params: idParametersSchema, response: { 200: challengeSchema } };

export const challengeRoutes: FastifyPluginAsyncZod = async (server) => {
  await server.register(challengeEntryRoutes);

  for (const { url, access } of LIST_ROUTES) {
    server.get(url, { config: { access }, schema: listRouteSchema }, (request) =>
      request.runTransaction((transaction) => listChallenges(transaction, request.query.cursor)),
    );
  }

  server.get(
    '/challenges/:id',
    { config: { access: 'public' }, schema: challengeRouteSchema },
    (request) =>
      request.runTransaction((transaction) => getChallenge(transaction, request.params.id)),
  );

  // Creates or replaces. The app generates `id`, so a repeated request creates one challenge.
  server.put(
    '/admin/challenges/:id',
    {
      config: { access: 'admin' },
      schema: { ...challengeRouteSchema, body: challengeInputSchema },
    },
    (request) =>
      request.runTransaction((transaction) =>
        upsertChallenge(transaction, request.params.id, request.body),
      ),
  );

  server.delete(
    '/admin/challenges/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) =>
        deleteChallenge(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
};
