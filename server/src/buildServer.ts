import type { Society } from '@atiya/core/schemas/society';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Clock } from './adapters/clock';
import type { MediaStorage } from './adapters/mediaStorage';
import type { SkyDataSource } from './adapters/skyDataSource';
import type { Database } from './database/connection';
import { HttpError } from './http/HttpError';
import { MULTIPART_LIMITS } from './media/readImageUpload';
import { ROUTE_PLUGINS } from './modules/routePlugins';
import { registerAuthentication } from './plugins/authentication';
import { registerCaching } from './plugins/caching';
import { registerErrorHandler } from './plugins/errorHandler';
import { registerOpenApi } from './plugins/openApi';
import { registerRequestLogging } from './plugins/requestLogging';

export type ServerOptions = {
  database: Database;
  mediaStorage: MediaStorage;
  skyDataSource: SkyDataSource;
  clock: Clock;
  logger: FastifyBaseLogger;
  society: Society;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  requestsPerMinutePerIp: number;
  /** Origins that a browser may call from. The phone app sends no origin. */
  corsOrigins: RegExp[];
};

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: options.logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);

  server.decorate('privilegedDatabase', options.database);
  server.decorate('mediaStorage', options.mediaStorage);
  server.decorate('skyDataSource', options.skyDataSource);
  server.decorate('clock', options.clock);
  server.decorate('society', options.society);

  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await server.register(cors, {
    origin: options.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await server.register(rateLimit, {
    global: false,
    max: options.requestsPerMinutePerIp,
    errorResponseBuilder: () =>
      new HttpError(429, 'RATE_LIMITED', 'Too many requests. Try again in a minute.'),
  });
  // A server hook runs before authentication, so requests with invalid tokens are counted too.
  server.addHook('onRequest', server.rateLimit());
  await server.register(multipart, { limits: MULTIPART_LIMITS });
  await registerOpenApi(server);
  await registerCaching(server);
  registerRequestLogging(server);
  registerErrorHandler(server);
  registerAuthentication(server);

  for (const routePlugin of ROUTE_PLUGINS) await server.register(routePlugin);
  return server;
}
