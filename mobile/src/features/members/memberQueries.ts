import type { Member, MemberChange } from '@atiya/core/schemas/member';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

import { CURRENT_MEMBER_KEY } from '../account/useMemberRefresh';
import { APPLICATIONS_KEY } from '../applications/applicationQueries';
import { EVENT_QUERY_KEYS } from '../events/admin/adminEventQueries';

const MEMBERS_KEY = ['member', 'members'] as const;
// A suspension or deletion frees seats, and an unverified account's application outlives it.
const INVALIDATED_KEYS = [MEMBERS_KEY, CURRENT_MEMBER_KEY, APPLICATIONS_KEY, ...EVENT_QUERY_KEYS];

export function useMembers(search: string, isEnabled: boolean): UseInfiniteQueryResult<Member[]> {
  return usePagedApiQuery({
    queryKey: [...MEMBERS_KEY, search],
    url: '/admin/members',
    params: { search },
    isEnabled,
  });
}

export function useUpdateMember(memberId: string): ApiMutation<MemberChange> {
  return useApiMutation(
    (change) => memberClient.patch(`/admin/members/${memberId}`, change),
    INVALIDATED_KEYS,
  );
}

export function useDeleteMember(memberId: string): ApiMutation {
  return useApiMutation(() => memberClient.delete(`/admin/members/${memberId}`), INVALIDATED_KEYS);
}
