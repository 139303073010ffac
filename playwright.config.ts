import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath },
    viewport: PHONE_SIZES[0],
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...PHONE_SIZES.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { viewport, deviceScaleFactor: 1.5 },
    })),
  ],
});
