import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function registerSecurityHeaders(
  server: FastifyInstance,
  corsOrigins: RegExp[],
): Promise<void> {
  await server.register(helmet, {
    // The only document is the privacy page, which has an inline style and loads nothing.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'" },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  if (corsOrigins.length > 0) {
    await server.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
}
