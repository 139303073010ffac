import type { BlockedMember } from '@atiya/core/schemas/block';
import type { Cursor, Page } from '@atiya/core/schemas/page';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { HttpError, mapConstraintErrors } from '../../http/HttpError';

/** Row-level security limits `blocks` to the caller's own rows. */
export function listBlockedMembers(
  transaction: Database,
  cursor: Cursor | undefined,
): Promise<Page<BlockedMember>> {
  const query = transaction
    .selectFrom('blocks')
    .innerJoin('memberNames', 'memberNames.id', 'blocks.blockedMemberId')
    .select(['id', 'name', 'createdAt as blockedAt']);
  return selectPage(query, {
    timeColumn: 'createdAt',
    idColumn: 'blockedMemberId',
    direction: 'desc',
    cursor,
    getTime: (member) => member.blockedAt,
  });
}

export async function createBlock(
  transaction: Database,
  memberId: string,
  blockedMemberId: string,
): Promise<void> {
  await transaction
    .insertInto('blocks')
    .values({ memberId, blockedMemberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
    .catch(
      mapConstraintErrors({
        blocks_other_member: () => new HttpError(409, 'SELF_BLOCK', 'You cannot block yourself'),
      }),
    );
}

export async function deleteBlock(transaction: Database, blockedMemberId: string): Promise<void> {
  await transaction.deleteFrom('blocks').where('blockedMemberId', '=', blockedMemberId).execute();
}
