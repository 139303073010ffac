import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import { expect, test as baseTest } from '@playwright/test';
import sirv from 'sirv';

import { createTestBackend } from '../../dev/createTestBackend';
import { AppDriver } from './AppDriver';

const PREVIEW_BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));

/** Gives each test `backend`, the real server on an empty database, and `app`, which drives the preview. */
export const test = baseTest.extend({
  previewUrl: [
    async ({}, provide) => {
      const server = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { dev: true })).listen(
        0,
        '127.0.0.1',
      );
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  workerBackend: [
    async ({}, provide) => {
      const backend = await createTestBackend();
      const apiUrl = await backend.server.listen({ host: '127.0.0.1', port: 0 });
      await provide({ ...backend, apiUrl });
      await backend.close();
    },
    { scope: 'worker' },
  ],

  backend: async ({ workerBackend }, provide) => {
    await workerBackend.reset();
    await provide(workerBackend);
  },

  app: async ({ page, backend, previewUrl }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, backend, previewUrl));
    expect(pageErrors).toEqual([]);
  },
});
