import { spotInputSchema, spotSchema } from '@atiya/core/schemas/spot';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { registerEditorRoutes } from '../../http/editorRoutes';
import { createFieldError } from '../../http/HttpError';
import { listSpots } from './queries';

export const spotRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/spots',
    { config: { access: 'public' }, schema: { response: { 200: spotSchema.array() } } },
    (request) => request.runTransaction(listSpots),
  );

  registerEditorRoutes(server, {
    url: '/admin/spots/:id',
    table: 'spots',
    inputSchema: spotInputSchema,
    constraintErrors: {
      spots_name_index: () => createFieldError('name', 'Another spot already has this name'),
    },
  });
};
