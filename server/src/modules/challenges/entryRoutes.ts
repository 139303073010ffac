import {
  challengeEntrySchema,
  participationSchema,
  submissionSchema,
} from '@atiya/core/schemas/challenge';
import { idParametersSchema } from '@atiya/core/schemas/fields';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { requireMember } from '../../plugins/authentication';
import {
  type EntryKey,
  getParticipation,
  joinChallenge,
  listAllEntries,
  listPublicEntries,
  submitEntry,
} from './entryQueries';

const listRouteSchema = {
  params: idParametersSchema,
  querystring: pageQuerySchema,
  response: { 200: createPageSchema(challengeEntrySchema) },
};
const entryRouteSchema = { params: idParametersSchema, response: { 200: participationSchema } };
const entryRouteOptions = { config: { access: 'verified' }, schema: entryRouteSchema } as const;

function getEntryKey(request: FastifyRequest<{ Params: { id: string } }>): EntryKey {
  return { challengeId: request.params.id, memberId: requireMember(request).id };
}

export const challengeEntryRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/challenges/:id/entries',
    { config: { access: 'public' }, schema: listRouteSchema },
    (request) =>
      request.runTransaction((transaction) =>
        listPublicEntries(transaction, request.params.id, request.query.cursor),
      ),
  );

  server.get(
    '/admin/challenges/:id/entries',
    { config: { access: 'admin' }, schema: listRouteSchema },
    (request) =>
      request.runTransaction((transaction) =>
        listAllEntries(transaction, request.params.id, request.query.cursor),
      ),
  );

  server.get('/challenges/:id/entry', entryRouteOptions, (request) =>
    request.runTransaction((transaction) => getParticipation(transaction, getEntryKey(request))),
  );

  server.post('/challenges/:id/entry', entryRouteOptions, (request) =>
    request.runTransaction((transaction) => joinChallenge(transaction, getEntryKey(request))),
  );

  server.put(
    '/challenges/:id/entry',
    { ...entryRouteOptions, schema: { ...entryRouteSchema, body: submissionSchema } },
    (request) =>
      request.runTransaction((transaction) =>
        submitEntry(transaction, getEntryKey(request), request.body),
      ),
  );
};
