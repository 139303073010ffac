import { expect } from '@playwright/test';

/** Pauses the next request that matches `urlPattern`. Returns a function that resumes it. */
export async function pauseNextRequest(page, urlPattern) {
  const pausedRoutes = [];
  await page.route(urlPattern, (route) => pausedRoutes.push(route), { times: 1 });

  return async () => {
    await expect.poll(() => pausedRoutes.length).toBe(1);
    await pausedRoutes[0].continue();
  };
}
