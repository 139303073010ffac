import type { Society } from '@atiya/core/schemas/society';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { Clock } from './adapters/clock';
import type { MediaStorage } from './adapters/mediaStorage';
import type { SkyDataSource } from './adapters/skyDataSource';
import type { Database } from './database/connection';
import { MULTIPART_LIMITS } from './media/readImageUpload';
import { ROUTE_PLUGINS } from './modules/routePlugins';
import { registerAuthentication } from './plugins/authentication';
import { registerCaching } from './plugins/caching';
import { registerErrorHandler } from './plugins/errorHandler';
import { registerOpenApi } from './plugins/openApi';
import { registerRateLimit } from './plugins/rateLimit';
import { registerRequestLogging } from './plugins/requestLogging';
import { registerSchemaCompilers } from './plugins/schemas';
import { registerSecurityHeaders } from './plugins/securityHeaders';

type ServerOptions = {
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

  server.decorate('privilegedDatabase', options.database);
  server.decorate('mediaStorage', options.mediaStorage);
  server.decorate('skyDataSource', options.skyDataSource);
  server.decorate('clock', options.clock);
  server.decorate('society', options.society);

  registerSchemaCompilers(server);
  await registerSecurityHeaders(server, options.corsOrigins);
  await registerRateLimit(server, options.requestsPerMinutePerIp);
  await server.register(multipart, { limits: MULTIPART_LIMITS });
  await registerOpenApi(server);
  await registerCaching(server);
  registerRequestLogging(server);
  registerErrorHandler(server);
  registerAuthentication(server);

  for (const routePlugin of ROUTE_PLUGINS) await server.register(routePlugin);
  return server;
}
