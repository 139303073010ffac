import type { Database } from '../../database/connection';

/**
 * Returns true only the first time that `key` is claimed. The caller inserts the starter row in the
 * same transaction, so a later load neither overwrites an edited row nor restores a deleted one.
 */
export async function claimContentKey(transaction: Database, key: string): Promise<boolean> {
  const claimedRow = await transaction
    .insertInto('loadedContent')
    .values({ key })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return claimedRow !== undefined;
}
