import { passwordChangeSchema } from '@atiya/core/schemas/auth';
import { memberSchema, nameChangeSchema } from '@atiya/core/schemas/member';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { createFieldError } from '../../http/HttpError';
import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { getBearerToken, requireMember } from '../../plugins/authentication';
import { hashPassword, insertPassword, runWithCorrectPassword } from '../auth/passwords';
import { revokeCredentials } from '../auth/sessions';
import { deleteAccount } from './deleteAccount';

export const accountRoutes: FastifyPluginAsyncZod = async (server) => {
  const { privilegedDatabase, clock } = server;

  server.get(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: { 200: memberSchema } } },
    (request) => requireMember(request),
  );

  server.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { body: nameChangeSchema, response: { 200: memberSchema } },
    },
    async (request) => {
      const { name } = request.body;
      await request.runTransaction((transaction) =>
        sql`select rename_current_member(${name})`.execute(transaction),
      );
      return { ...requireMember(request), name };
    },
  );

  server.put(
    '/me/password',
    {
      config: { access: 'signedIn' },
      schema: { body: passwordChangeSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const { currentPassword, newPassword } = request.body;
      const passwordHash = await hashPassword(newPassword);
      const isChanged = await runWithCorrectPassword(
        privilegedDatabase,
        { email: requireMember(request).email, password: currentPassword },
        clock.getNow(),
        async (transaction, member) => {
          await revokeCredentials(transaction, member.id, getBearerToken(request));
          await insertPassword(transaction, member.id, passwordHash);
          return true;
        },
      );
      if (!isChanged)
        throw createFieldError('currentPassword', 'This is not your current password');
      return reply.code(204).send();
    },
  );

  server.delete(
    '/me',
    { config: { access: 'signedIn' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteAccount(privilegedDatabase, requireMember(request), clock.getNow());
      return reply.code(204).send();
    },
  );
};
