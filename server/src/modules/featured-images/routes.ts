import { featuredImageInputSchema, featuredImageSchema } from '@atiya/core/schemas/featuredImage';
import { createPageSchema, pageQuerySchema } from '@atiya/core/schemas/page';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { registerEditorRoutes } from '../../http/editorRoutes';
import { listCarouselImages, listFeaturedImages } from './queries';

export const featuredImageRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/featured-images',
    { config: { access: 'public' }, schema: { response: { 200: featuredImageSchema.array() } } },
    (request) => {
      const today = getCalendarDate(server.clock.getNow(), 'society');
      return request.runTransaction((transaction) => listCarouselImages(transaction, today));
    },
  );

  server.get(
    '/admin/featured-images',
    {
      config: { access: 'admin' },
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(featuredImageSchema) },
      },
    },
    (request) =>
      request.runTransaction((transaction) =>
        listFeaturedImages(transaction, request.query.cursor),
      ),
  );

  registerEditorRoutes(server, {
    url: '/admin/featured-images/:id',
    table: 'featuredImages',
    inputSchema: featuredImageInputSchema,
  });
};
