import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const conditionsRoutes: FastifyPluginAsyncZod = async () => {};
