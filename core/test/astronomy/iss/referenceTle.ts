import { readFileSync } from 'node:fs';

export const REFERENCE_TLE = readFileSync(
  new URL('../../fixtures/iss.tle', import.meta.url),
  'utf8',
);
