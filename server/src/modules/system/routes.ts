import { societySchema } from '@atiya/core/schemas/society';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import * as z from 'zod';

import { HttpError } from '../../http/HttpError';

export const systemRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.string() }) } },
    },
    async (request) => {
      try {
        await request.runTransaction((transaction) => sql`select 1`.execute(transaction));
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        throw new HttpError(503, 'DATABASE_UNAVAILABLE', 'The database is unavailable');
      }
      return { status: 'ok' };
    },
  );

  server.get(
    '/society',
    { config: { access: 'public' }, schema: { response: { 200: societySchema } } },
    () => server.society,
  );

  server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
};
