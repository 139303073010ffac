import type { passwordChangeSchema, PasswordReset } from '@atiya/core/schemas/auth';
import { useRef } from 'react';
import type * as z from 'zod';

import { memberClient } from '@/services/apiClients';
import { ApiError, isRetryableError } from '@/services/ApiError';

import { resetPassword, signIn } from './accountRequests';

type PasswordChange = z.infer<typeof passwordChangeSchema>;

type RecoverableRequest<Input> = {
  /** The field whose value a successful request invalidates. */
  credentialField: keyof Input;
  sendRequest(input: Input): Promise<unknown>;
  /** Completes `input` on the assumption that `unansweredInput` took effect. */
  recoverRequest(input: Input, unansweredInput: Input): Promise<unknown>;
};

/** A request can commit while its response is lost, and the server then refuses its retry. */
function useRecoverableRequest<Input>({
  credentialField,
  sendRequest,
  recoverRequest,
}: RecoverableRequest<Input>): (input: Input) => Promise<unknown> {
  const unansweredInput = useRef<Input>(null);

  return (input) =>
    sendRequest(input).catch((error: unknown) => {
      if (isRetryableError(error)) unansweredInput.current = input;
      const isCredentialRefused = error instanceof ApiError && credentialField in error.fieldErrors;
      if (!isCredentialRefused || unansweredInput.current === null) throw error;

      return recoverRequest(input, unansweredInput.current).catch((recoveryError: unknown) => {
        if (isRetryableError(recoveryError)) throw recoveryError;
        // Each further recovery would count towards the limit of wrong passwords.
        unansweredInput.current = null;
        throw error;
      });
    });
}

function changePassword(input: PasswordChange): Promise<unknown> {
  return memberClient.put('/me/password', input);
}

export function usePasswordChange(): (input: PasswordChange) => Promise<unknown> {
  return useRecoverableRequest<PasswordChange>({
    credentialField: 'currentPassword',
    sendRequest: changePassword,
    recoverRequest: (input, unansweredInput) =>
      changePassword({ ...input, currentPassword: unansweredInput.newPassword }),
  });
}

export function usePasswordReset(): (input: PasswordReset) => Promise<unknown> {
  return useRecoverableRequest<PasswordReset>({
    credentialField: 'code',
    sendRequest: resetPassword,
    recoverRequest: ({ email, password }) => signIn({ email, password }),
  });
}
