import { idParametersSchema } from '@atiya/core/schemas/fields';
import {
  attendeeExportSchema,
  attendeeSchema,
  checkInSchema,
} from '@atiya/core/schemas/registration';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getAdminEvent } from '../events/adminQueries';
import { createAttendeeExport } from './attendeeCsv';
import { listAttendees, setCheckIn } from './queries';

const config = { access: 'admin' } as const;

export const attendeeRoutes: FastifyPluginAsyncZod = async (server) => {
  // Not paginated: an organiser searches the whole list at a venue that may have no signal.
  server.get(
    '/admin/events/:id/attendees',
    { config, schema: { params: idParametersSchema, response: { 200: attendeeSchema.array() } } },
    (request) =>
      request.runTransaction(async (transaction) => {
        const event = await getAdminEvent(transaction, request.params.id);
        return listAttendees(transaction, event.id);
      }),
  );

  server.get(
    '/admin/events/:id/attendees/export',
    { config, schema: { params: idParametersSchema, response: { 200: attendeeExportSchema } } },
    (request) =>
      request.runTransaction(async (transaction) => {
        const event = await getAdminEvent(transaction, request.params.id);
        return createAttendeeExport(event, await listAttendees(transaction, event.id));
      }),
  );

  server.put(
    '/admin/registrations/:id/check-in',
    { config, schema: { params: idParametersSchema, body: checkInSchema } },
    async (request, reply) => {
      await request.runTransaction((transaction) =>
        setCheckIn(transaction, request.params.id, request.body.isCheckedIn),
      );
      return reply.code(204).send();
    },
  );
};
