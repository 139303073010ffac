import type { Member, MemberChange } from '@atiya/core/schemas/member';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

import { CURRENT_MEMBER_KEY } from '../account/useMemberRefresh';

const MEMBERS_KEY = ['member', 'members'] as const;

export function useMembers(search: string): UseInfiniteQueryResult<Member[]> {
  return usePagedApiQuery({
    queryKey: [...MEMBERS_KEY, search],
    url: '/admin/members',
    params: { search },
  });
}

export function useUpdateMember(memberId: string): ApiMutation<MemberChange> {
  return useApiMutation(
    (change) => memberClient.patch(`/admin/members/${memberId}`, change),
    [MEMBERS_KEY, CURRENT_MEMBER_KEY],
  );
}

export function useDeleteMember(memberId: string): ApiMutation {
  return useApiMutation(() => memberClient.delete(`/admin/members/${memberId}`), [MEMBERS_KEY]);
}
