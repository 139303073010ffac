import { computeIssPosition } from '@atiya/core/astronomy/iss/position';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import {
  issStatusSchema,
  ORBIT_UNAVAILABLE_CODE,
  orbitImportResultSchema,
} from '@atiya/core/schemas/iss';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { HttpError } from '../../http/HttpError';
import { importOrbit } from './importOrbit';

export const issRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/iss',
    { config: { access: 'public' }, schema: { response: { 200: issStatusSchema } } },
    async () => {
      const now = server.clock.getNow();
      const elements = await server.skyDataSource.getOrbitElements(now);
      const position = elements && computeIssPosition(elements, now);
      if (!position) {
        throw new HttpError(503, ORBIT_UNAVAILABLE_CODE, 'The society has no recent orbit yet.');
      }
      return { computedAt: now.toISOString(), position, elements };
    },
  );

  server.post(
    '/admin/iss/orbit',
    {
      config: { access: 'admin' },
      schema: { body: importFileSchema, response: { 200: orbitImportResultSchema } },
    },
    (request) =>
      request.runTransaction((transaction) =>
        importOrbit(transaction, request.body.text, server.clock.getNow()),
      ),
  );
};
