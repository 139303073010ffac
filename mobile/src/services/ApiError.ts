import {
  type ErrorResponse,
  errorResponseSchema,
  type FieldErrors,
} from '@atiya/core/schemas/errorResponse';
import { AxiosError } from 'axios';

export const NEEDS_INTERNET_MESSAGE = 'Needs internet';

/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

export class ApiError extends UserFacingError {
  readonly code: string;
  readonly fieldErrors: FieldErrors;
  /** Null when no response arrived; the request may still have taken effect. */
  readonly statusCode: number | null;

  constructor({ code, message, fieldErrors = {} }: ErrorResponse, statusCode: number | null) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.statusCode = statusCode;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: 'OFFLINE', message: NEEDS_INTERNET_MESSAGE }, null);
}

export function toApiError({ code, response }: AxiosError): ApiError {
  if (code === AxiosError.ECONNABORTED) {
    return new ApiError({ code: 'TIMEOUT', message: 'The connection timed out' }, null);
  }
  if (!response?.status) return createOfflineError();
  // A proxy in front of the server answers with a body of its own.
  const body = errorResponseSchema.safeParse(response.data).data ?? {
    code: 'UNEXPECTED_RESPONSE',
    message: 'The server is unavailable. Please try again.',
  };
  return new ApiError(body, response.status);
}

/** True when the same request could succeed later: no response, or a 5xx. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.statusCode === null || error.statusCode >= 500);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 404;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}
