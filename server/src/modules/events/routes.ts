import { eventSchema, pastEventQuerySchema } from '@atiya/core/schemas/event';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { adminEventRoutes } from './adminRoutes';
import { getPublishedEvent, listCurrentEvents, listPastEvents } from './queries';

const config = { access: 'public' } as const;

export const eventRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get('/events', { config, schema: { response: { 200: eventSchema.array() } } }, () =>
    listCurrentEvents(server.privilegedDatabase, server.clock.getNow()),
  );

  server.get(
    '/events/past',
    {
      config,
      schema: {
        querystring: pastEventQuerySchema,
        response: { 200: createPageSchema(eventSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listPastEvents(transaction, request.query, server.clock.getNow()),
      ),
  );

  server.get(
    '/events/:id',
    { config, schema: { params: idParametersSchema, response: { 200: eventSchema } } },
    (request) =>
      request.runTransaction((transaction) => getPublishedEvent(transaction, request.params.id)),
  );

  await server.register(adminEventRoutes);
};
