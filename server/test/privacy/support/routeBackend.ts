import { subscribe } from 'node:diagnostics_channel';

import { afterAll } from 'vitest';

import { createTestBackend } from '../../../../dev/createTestBackend';

/** Within a day of the epoch of the reference orbit. */
export const NOW = '2026-11-08T12:00:00.000Z';

/** The options of every registered route, keyed by method and URL pattern. */
export const registeredRoutes = new Map();

subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', (options) => {
    registeredRoutes.set(`${options.method} ${options.url}`, options);
  });
});

/** Not emptied between tests, which would take most of their time: each request has its own rows. */
export const backend = await createTestBackend();
backend.clock.setNow(NOW);
backend.skyDataSource.hasSampleData = true;
afterAll(() => backend.close());

export const { database } = backend;
