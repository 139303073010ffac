import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  skyEventInputSchema,
  skyEventQuerySchema,
  skyEventSchema,
} from '@atiya/core/schemas/skyEvent';
import { toWallClock } from '@atiya/core/time/timeZone';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { registerEditorRoutes } from '../../http/editorRoutes';
import { listSkyEvents, listSkyEventsInYear } from './queries';

export const skyEventRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/sky-events',
    {
      config: { access: 'public' },
      schema: { querystring: skyEventQuerySchema, response: { 200: skyEventSchema.array() } },
    },
    (request) => {
      const year =
        request.query.year ?? toWallClock(server.clock.getNow(), 'society').getFullYear();
      return request.runTransaction((transaction) => listSkyEventsInYear(transaction, year));
    },
  );

  server.get(
    '/admin/sky-events',
    {
      config: { access: 'admin' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(skyEventSchema) } },
    },
    (request) =>
      request.runTransaction((transaction) => listSkyEvents(transaction, request.query.cursor)),
  );

  registerEditorRoutes(server, {
    url: '/admin/sky-events/:id',
    table: 'skyEvents',
    inputSchema: skyEventInputSchema,
  });
};
