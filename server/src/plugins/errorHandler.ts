import type { ErrorResponse, FieldErrors } from '@atiya/core/schemas/errorResponse';
import type { FastifyError, FastifyInstance, FastifySchemaValidationError } from 'fastify';
import { NoResultError } from 'kysely';

import { createNotFoundError, HttpError } from '../http/HttpError';

const INSUFFICIENT_PRIVILEGE = '42501';
const FOREIGN_KEY_VIOLATION = '23503';

function createValidationError(issues: FastifySchemaValidationError[]): HttpError {
  const fieldErrors: FieldErrors = {};
  for (const { instancePath, message = 'Invalid value' } of issues) {
    fieldErrors[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  }
  const summary = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new HttpError(400, 'INVALID_INPUT', summary.join('. '), fieldErrors);
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  // A foreign key fails when the referenced row was deleted during the request.
  const isMissingRow = error instanceof NoResultError || error.code === FOREIGN_KEY_VIOLATION;
  if (isMissingRow || error.validationContext === 'params') return createNotFoundError();
  if (error.validation) return createValidationError(error.validation);
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return new HttpError(403, 'FORBIDDEN', 'You do not have access to this');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'INVALID_REQUEST', error.message);
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'The server had a problem. Please try again.');
}

export function registerErrorHandler(server: FastifyInstance): void {
  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, code, message, fieldErrors } = toHttpError(error);
    if (statusCode === 500) request.log.error({ err: error }, 'Request failed');
    return reply.code(statusCode).send({ code, message, fieldErrors } satisfies ErrorResponse);
  });

  // The default handler logs the URL with its query string.
  server.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
}
