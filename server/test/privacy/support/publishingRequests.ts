import { randomUUID } from 'node:crypto';

import { REFERENCE_TLE } from '../../../../core/test/astronomy/iss/referenceTle';
import { insertRow } from '../../support/insertRow';
import { database, NOW } from './routeBackend';
import { createImageInput, createRowInput, createUniqueMonth, storeTestImage } from './rows';

const POSITION = { lat: 24.82, lng: 93.94 };

async function insertImage() {
  return insertRow(database, 'images', { storagePath: await storeTestImage() });
}

/** Keyed by table. The values of a row are also the body that the table's editor sends. */
const VALUE_FACTORIES = {
  skyEvents: () => ({ type: 'eclipse', title: 'Eclipse', peakAt: NOW, visibilityNote: 'East' }),
  spots: () => ({ ...POSITION, name: randomUUID(), bortle: 3, notes: 'Hilltop' }),
  digests: () => ({ date: `${createUniqueMonth()}-01`, title: 'Digest', body: 'Text' }),
  featuredImages: async () => ({
    imageId: (await insertImage()).id,
    title: 'Orion',
    credit: 'Test credit',
    date: '2026-11-01',
  }),
  contentItems: () => ({
    kind: 'learning',
    title: 'Guide',
    summary: 'Summary',
    body: 'Text',
    sources: ['Test source'],
    public: true,
    position: 1,
  }),
};

async function insertItem(table, overrides = {}) {
  return insertRow(database, table, { ...(await VALUE_FACTORIES[table]()), ...overrides });
}

function createResourceRequests(table, listUrl, editorUrl) {
  return {
    [`GET ${listUrl}`]: async () => {
      await insertItem(table);
    },
    [`PUT ${editorUrl}`]: async () =>
      createRowInput(await insertItem(table), await VALUE_FACTORIES[table]()),
    [`DELETE ${editorUrl}`]: async () => createRowInput(await insertItem(table)),
  };
}

export const PUBLISHING_REQUESTS = {
  ...createResourceRequests('skyEvents', '/sky-events', '/admin/sky-events/:id'),
  ...createResourceRequests('spots', '/spots', '/admin/spots/:id'),
  ...createResourceRequests('digests', '/digest', '/admin/digests/:id'),
  ...createResourceRequests('featuredImages', '/featured-images', '/admin/featured-images/:id'),
  ...createResourceRequests('contentItems', '/content', '/admin/content/:id'),
  'GET /content/members-only': async () => {
    await insertItem('contentItems', { public: false });
  },
  'GET /images/:id/:variant': async () => createImageInput(await insertImage()),
  'POST /admin/images': () => ({ uploadFields: {} }),

  'GET /conditions': () => ({ query: POSITION }),
  'PUT /admin/conditions': () => ({
    body: { sites: [POSITION], hours: [{ hourAt: NOW, cloudPct: 20, seeing: 4 }] },
  }),
  'POST /admin/conditions/import': () => ({
    body: { text: `site,time,cloud,seeing\nImphal,${NOW},20,4` },
  }),
  'POST /admin/iss/orbit': () => ({ body: { text: REFERENCE_TLE } }),
};
