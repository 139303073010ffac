import { type QueryKey, useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/services/errorToasts';
import { queryClient } from '@/services/queryClient';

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
  async function invalidateQueries(): Promise<void> {
    await Promise.all(
      invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  const { isPending, mutateAsync } = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    onSuccess: invalidateQueries,
    // A write can commit while its response is lost, so a failure refetches too.
    onError: () => void invalidateQueries(),
  });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    mutateAsync(input).then(onSuccess, (error: unknown) =>
      showErrorToast(error, () => run(input, onSuccess)),
    );
  }

  return { isPending, run, submit: (input) => mutateAsync(input) };
}
