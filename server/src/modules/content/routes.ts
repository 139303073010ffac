import { contentInputSchema, contentItemSchema } from '@atiya/core/schemas/content';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { registerEditorRoutes } from '../../http/editorRoutes';
import { listContentItems } from './queries';

export const contentRoutes: FastifyPluginAsyncZod = async (server) => {
  const schema = { response: { 200: contentItemSchema.array() } };

  server.get('/content', { config: { access: 'public' }, schema }, (request) =>
    request.runTransaction((transaction) => listContentItems(transaction, { isPublic: true })),
  );

  server.get('/content/members-only', { config: { access: 'verified' }, schema }, (request) =>
    request.runTransaction((transaction) => listContentItems(transaction, { isPublic: false })),
  );

  registerEditorRoutes(server, {
    url: '/admin/content/:id',
    table: 'contentItems',
    inputSchema: contentInputSchema,
  });
};
