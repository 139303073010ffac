import { computeOrbitAgeDays, ORBIT_MAX_AGE_DAYS } from '@atiya/core/astronomy/iss/orbitAge';
import { OrbitParseError } from '@atiya/core/astronomy/iss/orbitFormat';
import { parseOrbitElements } from '@atiya/core/astronomy/iss/parseOrbitElements';
import type { OrbitImportResult } from '@atiya/core/schemas/iss';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import { formatInstant } from '@atiya/core/time/formatting';

import type { Database } from '../../database/connection';
import { createFieldError } from '../../http/HttpError';
import { upsertOrbitElements } from './queries';

/** The newest epoch stays in use, so a future one blocks every correct import until it passes. */
const MAX_EPOCH_LEAD_DAYS = 1;

function readElements(text: string): OrbitElements {
  try {
    return parseOrbitElements(text);
  } catch (error) {
    throw error instanceof OrbitParseError ? createFieldError('text', error.message) : error;
  }
}

function assertUsableEpoch(elements: OrbitElements, now: Date): void {
  const ageDays = computeOrbitAgeDays(elements, now);
  if (ageDays >= -MAX_EPOCH_LEAD_DAYS && ageDays <= ORBIT_MAX_AGE_DAYS) return;
  const limit = ageDays > 0 ? `${ORBIT_MAX_AGE_DAYS} days ago` : `${MAX_EPOCH_LEAD_DAYS} day ahead`;
  const epoch = formatInstant(elements.epochAt, 'dateTime', 'society');
  throw createFieldError(
    'text',
    `This orbit is dated ${epoch} IST, more than ${limit}. Use a current one.`,
  );
}

export async function importOrbit(
  transaction: Database,
  text: string,
  now: Date,
): Promise<OrbitImportResult> {
  const elements = readElements(text);
  assertUsableEpoch(elements, now);
  const activeEpochAt = await upsertOrbitElements(transaction, elements);
  return { importedEpochAt: elements.epochAt, activeEpochAt };
}
