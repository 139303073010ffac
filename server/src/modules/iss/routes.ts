import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const issRoutes: FastifyPluginAsyncZod = async () => {};
