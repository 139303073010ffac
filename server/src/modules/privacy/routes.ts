import { dataExportSchema } from '@atiya/core/schemas/dataExport';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { requireMember } from '../../plugins/authentication';
import { exportMemberData } from './dataExport';
import { renderPrivacyPage } from './privacyPage';

export const privacyRoutes: FastifyPluginAsyncZod = async (server) => {
  const privacyPage = renderPrivacyPage(server.society);

  server.get(
    '/privacy',
    {
      config: { access: 'public' },
      schema: { produces: ['text/html'], response: { 200: z.string() } },
    },
    async (_request, reply) => reply.type('text/html; charset=utf-8').send(privacyPage),
  );

  server.get(
    '/me/export',
    { config: { access: 'signedIn' }, schema: { response: { 200: dataExportSchema } } },
    (request) =>
      exportMemberData(server.privilegedDatabase, requireMember(request), server.clock.getNow()),
  );
};
