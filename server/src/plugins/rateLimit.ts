import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from '../http/HttpError';

type IpLimit = { maxRequestCount: number; timeWindow: '1 minute' | '1 day'; message: string };

/** Returns a hook with a counter of its own per IP address, kept in this process's memory. */
export function createIpLimitHook(
  server: FastifyInstance,
  { maxRequestCount, timeWindow, message }: IpLimit,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const countRequest = server.createRateLimit({ max: maxRequestCount, timeWindow });
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new HttpError(429, 'RATE_LIMITED', message);
  };
}

export async function registerRateLimit(
  server: FastifyInstance,
  requestsPerMinutePerIp: number,
): Promise<void> {
  await server.register(rateLimit, { global: false });
  // A server hook runs before authentication, so requests with invalid tokens are counted too.
  server.addHook(
    'onRequest',
    createIpLimitHook(server, {
      maxRequestCount: requestsPerMinutePerIp,
      timeWindow: '1 minute',
      message: 'Too many requests. Try again in a minute.',
    }),
  );
}
