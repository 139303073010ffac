import { hash } from 'node:crypto';

import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

/** Sets the default cache policy, which a route can replace with its own `cache-control`. */
export async function registerCaching(server: FastifyInstance): Promise<void> {
  // The default computes the same hash, but allocates a stream for each response.
  await server.register(etag, { hashFn: (payload) => hash('sha1', payload, 'base64') });

  server.addHook('onRequest', async (request, reply) => {
    // The phone's HTTP cache outlives a sign-out, so it must hold no member's data.
    const isCacheable = request.method === 'GET' && request.headers.authorization === undefined;
    reply.header('cache-control', isCacheable ? 'no-cache' : 'no-store');
  });
}
