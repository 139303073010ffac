import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const photoRoutes: FastifyPluginAsyncZod = async () => {};
