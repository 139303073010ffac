import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import {
  reportedPostSchema,
  reportReviewSchema,
  reportTargetSchema,
} from '@atiya/core/schemas/report';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { requireMember } from '../../plugins/authentication';
import { createReport, listReportedPosts, reviewReportedPost } from './queries';

export const reportRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/reports',
    {
      config: { access: 'verified' },
      schema: { body: reportTargetSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) =>
        createReport(transaction, requireMember(request).id, request.body),
      );
      return reply.code(204).send();
    },
  );

  server.get(
    '/admin/reported-posts',
    {
      config: { access: 'admin' },
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reportedPostSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) => listReportedPosts(transaction, request.query.cursor)),
  );

  server.post(
    '/admin/reported-posts/:id/review',
    {
      config: { access: 'admin' },
      schema: {
        params: idParametersSchema,
        body: reportReviewSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await request.runTransaction((transaction) =>
        reviewReportedPost(transaction, request.params.id, request.body),
      );
      return reply.code(204).send();
    },
  );
};
