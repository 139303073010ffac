import type { FastifyInstance } from 'fastify';

/** Logs the route pattern, never the URL: a URL holds ids, search terms and coordinates. */
export function registerRequestLogging(server: FastifyInstance): void {
  server.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  });
}
