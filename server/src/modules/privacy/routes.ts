import { dataExportSchema } from '@atiya/core/schemas/dataExport';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { requireMember } from '../../plugins/authentication';
import { exportMemberData } from './dataExport';
import { renderPrivacyPage } from './privacyPage';
import { sendDataExport } from './sendDataExport';

export const privacyRoutes: FastifyPluginAsyncZod = async (server) => {
  const privacyPage = renderPrivacyPage(server.society);

  server.get(
    '/privacy',
    {
      config: { access: 'public' },
      helmet: {
        contentSecurityPolicy: {
          useDefaults: false,
          directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'" },
        },
      },
      schema: { produces: ['text/html'], response: { 200: z.string() } },
    },
    async (_request, reply) => reply.type('text/html; charset=utf-8').send(privacyPage),
  );

  server.get(
    '/me/export',
    { config: { access: 'signedIn' }, schema: { response: { 200: dataExportSchema } } },
    async (request, reply) => {
      const member = requireMember(request);
      const rows = await exportMemberData(server.privilegedDatabase, member, server.clock.getNow());
      await sendDataExport(reply, rows);
    },
  );
};
