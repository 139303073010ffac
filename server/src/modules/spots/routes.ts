import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const spotRoutes: FastifyPluginAsyncZod = async () => {};
