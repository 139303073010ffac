import {
  passwordResetSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
  verificationSchema,
} from '@atiya/core/schemas/auth';
import { memberSchema, sessionSchema } from '@atiya/core/schemas/member';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { HttpError } from '../../http/HttpError';
import { NO_CONTENT_RESPONSE } from '../../http/noContent';
import { getBearerToken, requireMember } from '../../plugins/authentication';
import { requestPasswordReset, resetPassword } from './passwordReset';
import { signIn } from './passwords';
import { revokeSession } from './sessions';
import { signUp } from './signUp';
import { resendVerificationCode, verifyEmail } from './verification';

export const authRoutes: FastifyPluginAsyncZod = async (server) => {
  const { privilegedDatabase, clock } = server;

  server.post(
    '/auth/signup',
    {
      config: { access: 'public' },
      schema: { body: signUpSchema, response: { 201: sessionSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await signUp(privilegedDatabase, request.body, clock.getNow())),
  );

  server.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { body: signInSchema, response: { 200: sessionSchema } },
    },
    async (request) => {
      const session = await signIn(privilegedDatabase, request.body, clock.getNow());
      if (session === null) {
        throw new HttpError(401, 'WRONG_CREDENTIALS', 'The email or password is wrong');
      }
      return session;
    },
  );

  server.post(
    '/auth/logout',
    { config: { access: 'signedIn' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeSession(privilegedDatabase, getBearerToken(request) ?? '');
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'signedIn' },
      schema: { body: verificationSchema, response: { 200: memberSchema } },
    },
    (request) =>
      verifyEmail(privilegedDatabase, requireMember(request), request.body.code, clock.getNow()),
  );

  server.post(
    '/auth/resend',
    { config: { access: 'signedIn' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await resendVerificationCode(privilegedDatabase, requireMember(request), clock.getNow());
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/forgot-password',
    {
      config: { access: 'public' },
      schema: { body: resetRequestSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await requestPasswordReset(privilegedDatabase, request.body.email, clock.getNow());
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/reset-password',
    {
      config: { access: 'public' },
      schema: { body: passwordResetSchema, response: { 200: sessionSchema } },
    },
    (request) => resetPassword(privilegedDatabase, request.body, clock.getNow()),
  );
};
