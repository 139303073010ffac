import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const skyEventRoutes: FastifyPluginAsyncZod = async () => {};
