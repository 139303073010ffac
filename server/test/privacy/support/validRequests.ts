import { insertMember } from '../../support/insertMember';
import { createUploadBody } from '../../support/observations';
import { ACCOUNT_REQUESTS } from './accountRequests';
import { COMMUNITY_REQUESTS } from './communityRequests';
import { EVENT_REQUESTS } from './eventRequests';
import { PUBLISHING_REQUESTS } from './publishingRequests';
import { backend, database } from './routeBackend';

/**
 * Each factory takes the caller, inserts the rows that its route needs, and returns the request's
 * `params`, `query`, and JSON `body` or `uploadFields`. A route that needs neither has no factory.
 */
const REQUEST_FACTORIES = {
  ...ACCOUNT_REQUESTS,
  ...COMMUNITY_REQUESTS,
  ...EVENT_REQUESTS,
  ...PUBLISHING_REQUESTS,
};

const MEMBER_OVERRIDES = {
  unverified: { emailVerified: false },
  suspended: { status: 'suspended' },
  admin: { role: 'admin' },
};

/** A guest sends the request of a new member without that member's token. */
export async function createValidRequest(route, callerKind) {
  const member = await insertMember(database, MEMBER_OVERRIDES[callerKind]);
  const input = (await REQUEST_FACTORIES[route]?.(member)) ?? {};
  return { route, caller: callerKind === 'guest' ? null : member, input };
}

/** `encodeURIComponent` throws on a lone surrogate, so U+D800 is percent-encoded here. */
function encodeUrlValue(value) {
  return String(value).split('\uD800').map(encodeURIComponent).join('%ED%A0%80');
}

function expandUrlPattern(pattern, { params, query = {} }) {
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  return `${path}?${queryPairs.join('&')}`;
}

/** `rawBody`, a `contentType` and a `text`, replaces the body that `input` describes. */
export async function sendRouteRequest({ route, caller, input }, rawBody?) {
  const [method, pattern] = route.split(' ');
  const body = input.uploadFields ? await createUploadBody(input.uploadFields) : input.body;
  return backend.server.inject({
    method,
    url: expandUrlPattern(pattern, input),
    payload: rawBody?.text ?? body,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...(rawBody && { 'content-type': rawBody.contentType }),
    },
  });
}
