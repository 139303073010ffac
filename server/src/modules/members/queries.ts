import { isVerifiedMember } from '@atiya/core/rules/access';
import type { Member, MemberChange, MemberSearch } from '@atiya/core/schemas/member';
import type { Page } from '@atiya/core/schemas/page';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { HttpError, mapConstraintErrors } from '../../http/HttpError';
import { MEMBER_COLUMNS } from '../auth/sessions';
import { createPersonFilter } from './personFilter';

export const mapLastAdminError = mapConstraintErrors({
  members_last_admin: () =>
    new HttpError(
      409,
      'LAST_ADMIN',
      'The society needs an admin. Make another member admin first.',
    ),
});

export function listMembers(
  transaction: Database,
  { search, cursor }: MemberSearch,
): Promise<Page<Member>> {
  return selectPage(
    transaction
      .selectFrom('memberDirectory')
      .select(MEMBER_COLUMNS)
      .where(createPersonFilter(search)),
    {
      timeColumn: 'joinedAt',
      idColumn: 'id',
      direction: 'desc',
      cursor,
      getTime: (member) => member.joinedAt,
    },
  );
}

export function getMember(transaction: Database, memberId: string): Promise<Member> {
  return transaction
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}

export async function updateMember(
  transaction: Database,
  memberId: string,
  change: MemberChange,
): Promise<Member> {
  const member = await transaction
    .updateTable('members')
    .set(change)
    .where('id', '=', memberId)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(mapLastAdminError);
  if (change.role === 'admin' && !isVerifiedMember(member)) {
    throw new HttpError(
      409,
      'NOT_VERIFIED_MEMBER',
      'Only an approved member with a verified email can be an admin',
    );
  }
  return member;
}
