import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  attendeeExportSchema,
  attendeeSchema,
  checkInResultSchema,
  checkInSchema,
} from '@atiya/core/schemas/registration';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getAdminEvent } from '../events/adminQueries';
import { createAttendeeExport } from './attendeeCsv';
import { listAllAttendees, listAttendees, setCheckIn } from './queries';

const config = { access: 'admin' } as const;

export const attendeeRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/admin/events/:id/attendees',
    {
      config,
      schema: {
        params: idParametersSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(attendeeSchema) },
      },
    },
    (request) =>
      request.runTransaction(async (transaction) => {
        const event = await getAdminEvent(transaction, request.params.id);
        return listAttendees(transaction, event.id, request.query.cursor);
      }),
  );

  server.get(
    '/admin/events/:id/attendees/export',
    { config, schema: { params: idParametersSchema, response: { 200: attendeeExportSchema } } },
    (request) =>
      request.runTransaction(async (transaction) => {
        const event = await getAdminEvent(transaction, request.params.id);
        return createAttendeeExport(event, await listAllAttendees(transaction, event.id));
      }),
  );

  server.put(
    '/admin/registrations/:id/check-in',
    {
      config,
      schema: {
        params: idParametersSchema,
        body: checkInSchema,
        response: { 200: checkInResultSchema },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        setCheckIn(transaction, request.params.id, request.body.isCheckedIn),
      ),
  );
};
