/** Settles like `promise`, or resolves to null once `timeoutMs` has elapsed. */
export function resolveWithinTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
