import { beforeAll, describe, expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { ACCESS_TABLE, CALLER_KINDS } from './support/accessTable';
import { findEmailAddresses } from './support/findEmailAddresses';
import { backend, database, registeredRoutes } from './support/routeBackend';
import { createValidRequest, sendRouteRequest } from './support/validRequests';

/** Fastify derives a HEAD route from each GET route, and the CORS plugin adds the preflight. */
function isGeneratedRoute(route) {
  const [method, url] = route.split(' ');
  return route === 'OPTIONS *' || (method === 'HEAD' && registeredRoutes.has(`GET ${url}`));
}

async function callRoute(route, callerKind) {
  const request = await createValidRequest(route, callerKind);
  const { statusCode, headers, body } = await sendRouteRequest(request);
  // A sign-in, sign-up or reset names the caller's own address in its body.
  const ownAddresses = [request.caller?.email, request.input.body?.email];
  const otherAddresses = findEmailAddresses(JSON.stringify(headers) + body).filter(
    (address) => !ownAddresses.includes(address),
  );
  return { callerKind, statusCode, otherAddresses };
}

it('has a row in the access table for every route of the server', () => {
  const routes = [...registeredRoutes.keys()].filter((route) => !isGeneratedRoute(route));

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(routes.sort());
});

it('lists the success status of every route in the OpenAPI document', async () => {
  const { paths } = (await backend.server.inject('/openapi.json')).json();

  const undocumentedRoutes = Object.entries(ACCESS_TABLE).filter(([route, statuses]) => {
    const [method, url] = route.toLowerCase().split(' ');
    const { responses } = paths[url.replace(/:(\w+)/g, '{$1}')][method];
    return responses[Math.min(...statuses)] === undefined;
  });

  expect(undocumentedRoutes).toEqual([]);
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (route, expectedStatuses) => {
  const results = [];

  beforeAll(async () => {
    for (const callerKind of CALLER_KINDS) results.push(await callRoute(route, callerKind));
  });

  it(`answers ${CALLER_KINDS.join(', ')} with ${expectedStatuses.join(', ')}`, () => {
    expect(results.map(({ statusCode }) => statusCode)).toEqual(expectedStatuses);
  });

  it("shows another person's email address to nobody but an admin", () => {
    const disclosures = results.filter(
      ({ callerKind, otherAddresses }) => callerKind !== 'admin' && otherAddresses.length > 0,
    );

    expect(disclosures).toEqual([]);
  });
});

it("finds a member's email address in an admin's member list", async () => {
  const member = await insertMember(database);

  const { otherAddresses } = await callRoute('GET /admin/members', 'admin');

  expect(otherAddresses).toContain(member.email);
});
