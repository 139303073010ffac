import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  skyEventInputSchema,
  skyEventQuerySchema,
  skyEventSchema,
} from '@atiya/core/schemas/skyEvent';
import { toWallClock } from '@atiya/core/time/timeZone';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { deleteSkyEvent, listSkyEventsInYear, selectSkyEventPage, upsertSkyEvent } from './queries';

export const skyEventRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/sky-events',
    {
      config: { access: 'public' },
      schema: { querystring: skyEventQuerySchema, response: { 200: z.array(skyEventSchema) } },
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
      request.runTransaction((transaction) =>
        selectSkyEventPage(transaction, request.query.cursor),
      ),
  );

  // The client generates a new event's id, so a retried request creates no second event.
  server.put(
    '/admin/sky-events/:id',
    {
      config: { access: 'admin' },
      schema: {
        params: idParametersSchema,
        body: skyEventInputSchema,
        response: { 200: skyEventSchema },
      },
    },
    (request) => {
      const skyEvent = { ...request.body, id: request.params.id };
      return request.runTransaction((transaction) => upsertSkyEvent(transaction, skyEvent));
    },
  );

  server.delete(
    '/admin/sky-events/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) => deleteSkyEvent(transaction, request.params.id));
      return reply.code(204).send();
    },
  );
};
