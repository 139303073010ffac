import { type QueryKey, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/services/errorToasts';
import { queryClient } from '@/services/queryClient';
import { resolveWithinTimeout } from '@/utils/resolveWithinTimeout';

/** A refetch pauses while offline, and must not hold back the result of a committed write. */
const REFETCH_TIMEOUT_MS = 2000;

export type ApiMutation<Input = void, Result = unknown> = {
  isPending: boolean;
  /** For a button. A failure is shown as a toast, with Retry when that could help. */
  run(input: Input, onSuccess?: (result: Result) => void): void;
  /** For a form, which shows the rejection itself. */
  submit(input: Input): Promise<Result>;
};

export function useApiMutation<Input = void, Result = unknown>(
  sendRequest: (input: Input) => Promise<Result>,
  invalidatedKeys: QueryKey[],
): ApiMutation<Input, Result> {
  const [pendingInputKeys] = useState(() => new Set<string>());

  async function invalidateQueries(): Promise<void> {
    await Promise.all(
      invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  const { isPending, mutateAsync } = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    onSuccess: () => resolveWithinTimeout(invalidateQueries(), REFETCH_TIMEOUT_MS),
    // A write can commit while its response is lost, so a failure refetches too.
    onError: () => void invalidateQueries(),
  });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    // A second tap can arrive before the render in which `isPending` disables the button.
    const inputKey = JSON.stringify([input]);
    if (pendingInputKeys.has(inputKey)) return;
    pendingInputKeys.add(inputKey);
    mutateAsync(input)
      .finally(() => pendingInputKeys.delete(inputKey))
      .then(onSuccess, (error: unknown) => showErrorToast(error, () => run(input, onSuccess)));
  }

  return { isPending, run, submit: (input) => mutateAsync(input) };
}
