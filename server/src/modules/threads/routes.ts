import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const threadRoutes: FastifyPluginAsyncZod = async () => {};
