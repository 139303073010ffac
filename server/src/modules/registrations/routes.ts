import { idParametersSchema } from '@atiya/core/schemas/fields';
import { ownRegistrationSchema, registrationResultSchema } from '@atiya/core/schemas/registration';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { requireMember } from '../../plugins/authentication';
import {
  cancelRegistration,
  createRegistration,
  listOwnRegistrations,
  type RegistrationRequest,
} from './queries';

const RESOURCES = [
  { url: '/events/:id/registration', isForWaitingList: false },
  { url: '/events/:id/waiting-list', isForWaitingList: true },
];

export const registrationRoutes: FastifyPluginAsyncZod = async (server) => {
  for (const { url, isForWaitingList } of RESOURCES) {
    function readRequest(request: FastifyRequest<{ Params: { id: string } }>): RegistrationRequest {
      return {
        eventId: request.params.id,
        memberId: requireMember(request).id,
        now: server.clock.getNow(),
        isForWaitingList,
      };
    }

    server.post(
      url,
      {
        config: { access: 'verified' },
        schema: { params: idParametersSchema, response: { 201: registrationResultSchema } },
      },
      async (request, reply) => {
        const status = await createRegistration(server.privilegedDatabase, readRequest(request));
        return reply.code(201).send({ status });
      },
    );

    server.delete(
      url,
      { config: { access: 'verified' }, schema: { params: idParametersSchema } },
      async (request, reply) => {
        await cancelRegistration(server.privilegedDatabase, readRequest(request));
        return reply.code(204).send();
      },
    );
  }

  server.get(
    '/me/registrations',
    {
      config: { access: 'signedIn' },
      schema: { response: { 200: ownRegistrationSchema.array() } },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listOwnRegistrations(transaction, server.clock.getNow()),
      ),
  );
};
