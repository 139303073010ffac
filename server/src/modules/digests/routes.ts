import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const digestRoutes: FastifyPluginAsyncZod = async () => {};
