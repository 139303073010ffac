import { getAccessState, isAdmin } from '@atiya/core/rules/access';
import type { Member } from '@atiya/core/schemas/member';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { runRestrictedTransaction } from '../database/restrictedTransaction';
import { HttpError } from '../http/HttpError';
import { authenticateSession } from '../modules/auth/sessions';

/** `signedIn` is any session; `verified` and `admin` also apply the access test. */
export type AccessLevel = 'public' | 'signedIn' | 'verified' | 'admin';

const REFUSALS = {
  applicant: { code: 'NOT_APPROVED', message: 'Your membership is not approved yet' },
  suspended: { code: 'SUSPENDED', message: 'Your membership is suspended' },
  unverified: { code: 'EMAIL_NOT_VERIFIED', message: 'Verify your email first' },
} as const;

function createUnauthenticatedError(): HttpError {
  return new HttpError(401, 'UNAUTHENTICATED', 'Sign in to continue');
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.replace(/^Bearer /i, '');
}

/** Returns the caller of a route whose access level is not `public`. */
export function requireMember(request: FastifyRequest): Member {
  if (request.member === null) throw createUnauthenticatedError();
  return request.member;
}

function assertAccess(member: Member | null, accessLevel: AccessLevel): void {
  if (accessLevel === 'public') return;
  const accessState = getAccessState(member);
  if (accessState === 'guest') throw createUnauthenticatedError();
  if (accessLevel === 'signedIn') return;
  if (accessState !== 'verified') {
    throw new HttpError(403, REFUSALS[accessState].code, REFUSALS[accessState].message);
  }
  if (accessLevel === 'admin' && !isAdmin(member)) {
    throw new HttpError(403, 'NOT_ADMIN', 'Only admins can do this');
  }
}

export function registerAuthentication(server: FastifyInstance): void {
  server.decorateRequest('member', null);
  server.decorateRequest('runTransaction', function (callback) {
    const context = {
      memberId: this.member?.id ?? null,
      now: server.clock.getNow(),
      isReadOnly: this.method === 'GET',
    };
    return runRestrictedTransaction(server.privilegedDatabase, context, callback);
  });

  server.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const token = getBearerToken(request);
    if (token !== undefined) {
      request.member = await authenticateSession(
        server.privilegedDatabase,
        token,
        server.clock.getNow(),
      );
      if (request.member === null) throw createUnauthenticatedError();
    }
    // A route that declares no level is closed to everyone but admins.
    assertAccess(request.member, request.routeOptions.config.access ?? 'admin');
  });
}
