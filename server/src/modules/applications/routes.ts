import { MAX_APPLICATIONS_PER_DAY_PER_IP } from '@atiya/core/rules/accountLimits';
import {
  applicationDecisionSchema,
  applicationInputSchema,
  applicationSchema,
  applicationSearchSchema,
} from '@atiya/core/schemas/application';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import { memberImportSchema } from '@atiya/core/schemas/memberImport';
import { createPageSchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { createIpLimitHook } from '../../plugins/rateLimit';
import { importMembers, previewMemberImport } from './memberImport';
import {
  decideApplication,
  deleteApplication,
  insertApplication,
  listApplications,
} from './queries';

const IMPORT_ROUTE_OPTIONS = {
  config: { access: 'admin' },
  schema: { body: importFileSchema, response: { 200: memberImportSchema } },
} as const;

export const applicationRoutes: FastifyPluginAsyncZod = async (server) => {
  // The response is the same for a new and a known address.
  server.post(
    '/applications',
    {
      config: { access: 'public' },
      schema: { body: applicationInputSchema, response: NO_CONTENT_RESPONSE },
      preHandler: createIpLimitHook(server, {
        maxRequestCount: MAX_APPLICATIONS_PER_DAY_PER_IP,
        timeWindow: '1 day',
        message: `One network can send at most ${MAX_APPLICATIONS_PER_DAY_PER_IP} applications a day. Try another network, or again tomorrow.`,
      }),
    },
    async (request, reply) => {
      await request.runTransaction((transaction) => insertApplication(transaction, request.body));
      return reply.code(204).send();
    },
  );

  server.get(
    '/admin/applications',
    {
      config: { access: 'admin' },
      schema: {
        querystring: applicationSearchSchema,
        response: { 200: createPageSchema(applicationSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) => listApplications(transaction, request.query)),
  );

  server.patch(
    '/admin/applications/:id',
    {
      config: { access: 'admin' },
      schema: {
        params: idParametersSchema,
        body: applicationDecisionSchema,
        response: { 200: applicationSchema },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        decideApplication(transaction, request.params.id, request.body, server.society),
      ),
  );

  server.delete(
    '/admin/applications/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) =>
        deleteApplication(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  server.post('/admin/member-import/preview', IMPORT_ROUTE_OPTIONS, (request) =>
    request.runTransaction((transaction) => previewMemberImport(transaction, request.body.text)),
  );

  server.post('/admin/member-import', IMPORT_ROUTE_OPTIONS, (request) =>
    request.runTransaction((transaction) =>
      importMembers(transaction, request.body.text, server.society),
    ),
  );
};
