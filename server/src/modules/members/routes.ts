import { idParametersSchema } from '@atiya/core/schemas/fields';
import { memberChangeSchema, memberSchema, memberSearchSchema } from '@atiya/core/schemas/member';
import { createPageSchema } from '@atiya/core/schemas/page';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { deleteAccount } from '../account/deleteAccount';
import { getMember, listMembers, updateMember } from './queries';

export const memberRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/admin/members',
    {
      config: { access: 'admin' },
      schema: {
        querystring: memberSearchSchema,
        response: { 200: createPageSchema(memberSchema) },
      },
    },
    (request) => request.runTransaction((transaction) => listMembers(transaction, request.query)),
  );

  server.patch(
    '/admin/members/:id',
    {
      config: { access: 'admin' },
      schema: {
        params: idParametersSchema,
        body: memberChangeSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        updateMember(transaction, request.params.id, request.body),
      ),
  );

  // The privacy notice lets a member who no longer has the app ask the society for deletion.
  server.delete(
    '/admin/members/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const member = await request.runTransaction((transaction) =>
        getMember(transaction, request.params.id),
      );
      await deleteAccount(server.privilegedDatabase, member, server.clock.getNow());
      return reply.code(204).send();
    },
  );
};
