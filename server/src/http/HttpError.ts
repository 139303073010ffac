import type { FieldErrors } from '@atiya/core/schemas/errorResponse';
import pg from 'pg';

/** A refusal. The app shows `message` and `fieldErrors` as they are, and branches on `code`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, 'NOT_FOUND', 'This is no longer available');
}

export function createFieldError(field: string, message: string): HttpError {
  return new HttpError(400, 'INVALID_INPUT', message, { [field]: message });
}

/** Returns a `catch` callback that replaces the violation of a named constraint with a refusal. */
export function mapConstraintErrors(
  errorFactories: Record<string, () => HttpError>,
): (error: unknown) => never {
  return (error) => {
    const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
    throw errorFactories[constraint ?? '']?.() ?? error;
  };
}
