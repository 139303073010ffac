import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/**
 * The plugin builds each header anew for every request. These protect only HTML documents, except
 * the resource policy, which would stop another origin from showing an image.
 */
const OMITTED_HEADERS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

export async function registerSecurityHeaders(
  server: FastifyInstance,
  corsOrigins: RegExp[],
): Promise<void> {
  await server.register(helmet, OMITTED_HEADERS);
  if (corsOrigins.length > 0) {
    await server.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
}
