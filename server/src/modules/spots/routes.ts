import { idParametersSchema } from '@atiya/core/schemas/fields';
import { spotInputSchema, spotSchema } from '@atiya/core/schemas/spot';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { createFieldError, mapConstraintErrors } from '../../http/HttpError';
import { deleteSpot, listSpots, upsertSpot } from './queries';

const rejectDuplicateName = mapConstraintErrors({
  spots_name_index: () => createFieldError('name', 'Another spot already has this name'),
});

export const spotRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/spots',
    { config: { access: 'public' }, schema: { response: { 200: z.array(spotSchema) } } },
    (request) => request.runTransaction(listSpots),
  );

  // The client generates a new spot's id, so a retried request creates no second spot.
  server.put(
    '/admin/spots/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, body: spotInputSchema, response: { 200: spotSchema } },
    },
    (request) => {
      const spot = { ...request.body, id: request.params.id };
      return request
        .runTransaction((transaction) => upsertSpot(transaction, spot))
        .catch(rejectDuplicateName);
    },
  );

  server.delete(
    '/admin/spots/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) => deleteSpot(transaction, request.params.id));
      return reply.code(204).send();
    },
  );
};
