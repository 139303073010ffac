import { idParametersSchema } from '@atiya/core/schemas/fields';
import { ownRegistrationSchema, registrationResultSchema } from '@atiya/core/schemas/registration';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { requireMember } from '../../plugins/authentication';
import { createRefusalError } from './outcomes';
import { cancelRegistration, listOwnRegistrations } from './queries';
import { RegistrationBatcher } from './RegistrationBatcher';

const RESOURCES = [
  { url: '/events/:id/registration', isForWaitingList: false },
  { url: '/events/:id/waiting-list', isForWaitingList: true },
];

export const registrationRoutes: FastifyPluginAsyncZod = async (server) => {
  const batcher = new RegistrationBatcher(server.privilegedDatabase, server.clock);

  for (const { url, isForWaitingList } of RESOURCES) {
    server.post(
      url,
      {
        config: { access: 'verified' },
        schema: { params: idParametersSchema, response: { 201: registrationResultSchema } },
      },
      async (request, reply) => {
        const memberId = requireMember(request).id;
        const outcome = await batcher.createRegistration(
          request.params.id,
          memberId,
          isForWaitingList,
        );
        if (outcome !== 'registered' && outcome !== 'waiting') throw createRefusalError(outcome);
        return reply.code(201).send({ status: outcome });
      },
    );

    server.delete(
      url,
      {
        config: { access: 'verified' },
        schema: { params: idParametersSchema, response: NO_CONTENT_RESPONSE },
      },
      async (request, reply) => {
        await request.runTransaction((transaction) =>
          cancelRegistration(transaction, request.params.id, isForWaitingList),
        );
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
