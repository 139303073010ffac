/** Lets the next request that matches `urlPattern` reach the server, and drops its response. */
export function dropNextResponse(page, urlPattern) {
  return page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
