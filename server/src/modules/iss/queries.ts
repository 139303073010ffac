import { type OrbitElements, orbitElementsSchema } from '@atiya/core/schemas/orbitElements';

import type { Database } from '../../database/connection';

const ELEMENT_COLUMNS = orbitElementsSchema.keyof().options;

export function findOrbitElements(database: Database): Promise<OrbitElements | undefined> {
  return database.selectFrom('issOrbit').select(ELEMENT_COLUMNS).executeTakeFirst();
}

/** Stores `elements` unless the stored set has a later epoch. Returns the epoch that is in use. */
export async function upsertOrbitElements(
  database: Database,
  elements: OrbitElements,
): Promise<string> {
  await database
    .insertInto('issOrbit')
    .values(elements)
    .onConflict((conflict) =>
      conflict
        .column('isSingleton')
        .doUpdateSet(elements)
        .where('issOrbit.epochAt', '<=', elements.epochAt),
    )
    .execute();
  const orbit = await database.selectFrom('issOrbit').select('epochAt').executeTakeFirstOrThrow();
  return orbit.epochAt;
}
