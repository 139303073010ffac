/** Returns a handler for `apiMock` that answers with `statusCode` after `delayMs`. */
export function createDelayedReply(delayMs, statusCode) {
  return () => new Promise((resolve) => setTimeout(() => resolve([statusCode, {}]), delayMs));
}
