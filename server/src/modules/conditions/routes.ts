import {
  conditionsQuerySchema,
  forecastInputSchema,
  hourlyConditionsSchema,
  savedForecastSchema,
} from '@atiya/core/schemas/conditions';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { importForecast } from './importForecast';
import { saveForecast } from './saveForecast';

export const conditionsRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/conditions',
    {
      config: { access: 'public' },
      schema: {
        querystring: conditionsQuerySchema,
        response: { 200: hourlyConditionsSchema.array() },
      },
    },
    ({ query }, reply) => {
      // An HTTP cache would keep the URL, and with it the requester's coordinates.
      reply.header('cache-control', 'no-store');
      const coordinates = { latitudeDegrees: query.lat, longitudeDegrees: query.lng };
      return server.skyDataSource.getConditions(coordinates, server.clock.getNow());
    },
  );

  server.put(
    '/admin/conditions',
    {
      config: { access: 'admin' },
      schema: { body: forecastInputSchema, response: { 200: savedForecastSchema } },
    },
    (request) => {
      const { sites, hours } = request.body;
      const rows = sites.flatMap((site) =>
        hours.map((hour, index) => ({ ...site, ...hour, rowNumber: index + 1 })),
      );
      return request.runTransaction((transaction) =>
        saveForecast(transaction, rows, { now: server.clock.getNow(), errorField: 'hours' }),
      );
    },
  );

  server.post(
    '/admin/conditions/import',
    {
      config: { access: 'admin' },
      schema: { body: importFileSchema, response: { 200: savedForecastSchema } },
    },
    (request) =>
      request.runTransaction((transaction) =>
        importForecast(transaction, request.body.text, server.clock.getNow()),
      ),
  );
};
