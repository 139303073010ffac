import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const attendeeRoutes: FastifyPluginAsyncZod = async () => {};
