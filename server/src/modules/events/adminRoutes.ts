import {
  adminEventQuerySchema,
  adminEventSchema,
  eventCancellationSchema,
  eventUpdateSchema,
  newEventSchema,
} from '@atiya/core/schemas/event';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  getAdminEvent,
  listAdminEvents,
  updateEvent,
} from './adminQueries';

const config = { access: 'admin' } as const;
const singleEventSchemas = { params: idParametersSchema, response: { 200: adminEventSchema } };

export const adminEventRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/admin/events',
    {
      config,
      schema: {
        querystring: adminEventQuerySchema,
        response: { 200: createPageSchema(adminEventSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listAdminEvents(transaction, request.query, server.clock.getNow()),
      ),
  );

  server.post(
    '/admin/events',
    { config, schema: { body: newEventSchema, response: { 201: adminEventSchema } } },
    (request, reply) => {
      reply.code(201);
      return request.runTransaction((transaction) => createEvent(transaction, request.body));
    },
  );

  server.get('/admin/events/:id', { config, schema: singleEventSchemas }, (request) =>
    request.runTransaction((transaction) => getAdminEvent(transaction, request.params.id)),
  );

  server.put(
    '/admin/events/:id',
    { config, schema: { ...singleEventSchemas, body: eventUpdateSchema } },
    (request) =>
      request.runTransaction((transaction) =>
        updateEvent(transaction, request.params.id, request.body),
      ),
  );

  server.post(
    '/admin/events/:id/cancellation',
    { config, schema: { ...singleEventSchemas, body: eventCancellationSchema } },
    (request) =>
      request.runTransaction((transaction) =>
        cancelEvent(transaction, request.params.id, request.body.reason, server.clock.getNow()),
      ),
  );

  server.delete(
    '/admin/events/:id',
    { config, schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await request.runTransaction((transaction) => deleteEvent(transaction, request.params.id));
      return reply.code(204).send();
    },
  );
};
