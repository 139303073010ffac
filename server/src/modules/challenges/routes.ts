import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const challengeRoutes: FastifyPluginAsyncZod = async () => {};
