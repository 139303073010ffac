import type { ActiveRegistrationStatus } from '@atiya/core/schemas/registration';

import { createNotFoundError, HttpError } from '../../http/HttpError';

const CONFLICT_MESSAGES = {
  ALREADY_REGISTERED: 'You already have a seat at this event',
  ALREADY_WAITING: 'You are already on the waiting list',
  EVENT_CANCELLED: 'This event is cancelled',
  EVENT_ENDED: 'This event has ended',
  EVENT_FULL: 'This event is full',
  REGISTRATION_CLOSED: 'Registration is closed',
  WAITING_LIST_ENDED: 'The waiting list ended when the event started',
};

export type RefusalCode = keyof typeof CONFLICT_MESSAGES | 'NOT_FOUND' | 'FORBIDDEN';

export type RegistrationOutcome = ActiveRegistrationStatus | RefusalCode;

export function createRefusalError(code: RefusalCode): HttpError {
  if (code === 'NOT_FOUND') return createNotFoundError();
  if (code === 'FORBIDDEN') return new HttpError(403, code, 'Only verified members can register');
  return new HttpError(409, code, CONFLICT_MESSAGES[code]);
}
