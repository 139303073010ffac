import { expect, it } from 'vitest';

import { ACCESS_TABLE, CALLER_KINDS } from './support/accessTable';
import { NOW, registeredRoutes } from './support/routeBackend';
import { createValidRequest, sendRouteRequest } from './support/validRequests';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const OVERLONG_INSTANT = NOW.replace('Z', `${'0'.repeat(200)}Z`);

/** A function derives the invalid value from the valid one. */
const INVALID_VALUES = {
  NUL: (validValue) => `${validValue}\0`,
  'lone surrogate': (validValue) => `${validValue}\uD800`,
  null: null,
  missing: undefined,
  'empty string': '',
  'huge string': 'x'.repeat(100_000),
  boolean: true,
  array: ['a', 'b'],
  object: { a: 1 },
  'negative number': -1,
  fraction: Number.MIN_VALUE,
  'int32 overflow': 2 ** 31,
  'huge number': Number.MAX_VALUE,
  'impossible date': '2027-02-30',
  'impossible instant': '2027-02-30T12:00:00Z',
  'date in year 0': '0000-01-01',
  'instant in year 0': '0000-01-01T00:00:00Z',
  'impossible UTC offset': '2027-01-01T00:00:00+23:59',
  'overlong instant': OVERLONG_INSTANT,
  'malformed id': UNKNOWN_ID.replace('4', 'g'),
  'unknown id': UNKNOWN_ID,
  'cursor with a malformed id': `${NOW}_1`,
  'cursor with an impossible instant': `2027-02-30T12:00:00Z_${UNKNOWN_ID}`,
  'cursor with an overlong instant': `${OVERLONG_INSTANT}_${UNKNOWN_ID}`,
};

const INVALID_BODIES = [
  ...['{"title":', '', 'null', '[]', '1e999'].map((text) => ({
    contentType: 'application/json',
    text,
  })),
  { contentType: 'text/plain', text: 'text' },
  { contentType: 'multipart/form-data', text: 'no boundary' },
  { contentType: 'multipart/form-data; boundary=a', text: '--a\r\ntruncated' },
];

const ROUTES = Object.keys(ACCESS_TABLE);

/** Uses the least privileged caller that the route accepts. */
function createAllowedRequest(route) {
  const callerIndex = ACCESS_TABLE[route].findIndex((statusCode) => statusCode < 300);
  return createValidRequest(route, CALLER_KINDS[callerIndex]);
}

function listNestedPaths(value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${parentPath}.${key}`,
    ...listNestedPaths(child, `${parentPath}.${key}`),
  ]);
}

/** Returns the dotted path of each field that the request holds or the route's schema declares. */
function listFieldPaths({ route, input }) {
  const { body, querystring } = registeredRoutes.get(route).schema ?? {};
  return new Set([
    ...Object.entries(input).flatMap(([part, fields]) => listNestedPaths(fields, part)),
    ...Object.keys(body?.shape ?? {}).map((name) => `body.${name}`),
    ...Object.keys(querystring?.shape ?? {}).map((name) => `query.${name}`),
  ]);
}

function replaceField(value, [key, ...remainingKeys], replacement) {
  if (key === undefined)
    return typeof replacement === 'function' ? replacement(value) : replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(copy[key], remainingKeys, replacement);
  return copy;
}

it.each(ROUTES)('%s answers an invalid value in any field without a 5xx', async (route) => {
  let request = await createAllowedRequest(route);
  const failures = [];

  for (const path of listFieldPaths(request)) {
    for (const [label, invalidValue] of Object.entries(INVALID_VALUES)) {
      const input = replaceField(request.input, path.split('.'), invalidValue);
      const { statusCode } = await sendRouteRequest({ ...request, input });
      if (statusCode >= 500) failures.push(`${path}: ${label}`);
      // An accepted write can change its rows so that a later request is refused for that reason.
      if (statusCode < 300 && !route.startsWith('GET')) request = await createAllowedRequest(route);
    }
  }

  expect(failures).toEqual([]);
});

it.each(ROUTES.filter((route) => !route.startsWith('GET')))(
  '%s answers a malformed body without a 5xx',
  async (route) => {
    const request = await createAllowedRequest(route);
    const failures = [];

    for (const rawBody of INVALID_BODIES) {
      const { statusCode } = await sendRouteRequest(request, rawBody);
      if (statusCode >= 500) failures.push(rawBody);
    }

    expect(failures).toEqual([]);
  },
);
