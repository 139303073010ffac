import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const featuredImageRoutes: FastifyPluginAsyncZod = async () => {};
