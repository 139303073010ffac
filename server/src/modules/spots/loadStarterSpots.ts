import { readFile } from 'node:fs/promises';

import { spotInputSchema } from '@atiya/core/schemas/spot';
import { parse } from 'yaml';
import * as z from 'zod';

import type { Database } from '../../database/connection';
import { CONTENT_DIRECTORY } from '../../paths';
import { claimContentKey } from '../content/loadedContent';

const starterSpotsSchema = z.array(spotInputSchema.extend({ slug: z.string() }));

/**
 * Inserts each starter spot once, and returns how many were added. A spot that an admin created
 * under the same name is kept. `database` must not be a transaction.
 */
export async function loadStarterSpots(database: Database): Promise<number> {
  const text = await readFile(new URL('spots.yaml', CONTENT_DIRECTORY), 'utf8');
  const starterSpots = starterSpotsSchema.parse(parse(text));

  return database.transaction().execute(async (transaction) => {
    let addedCount = 0;
    for (const { slug, ...spot } of starterSpots) {
      if (!(await claimContentKey(transaction, `spot/${slug}`))) continue;
      const addedRows = await transaction
        .insertInto('spots')
        .values(spot)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .execute();
      addedCount += addedRows.length;
    }
    return addedCount;
  });
}
