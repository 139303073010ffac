import { isVerifiedMember } from '@atiya/core/rules/access';
import type { BlockedMember } from '@atiya/core/schemas/block';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { useMember } from '@/state/sessionStore';

import { DISCUSSIONS_KEY } from './threadQueries';

export function useBlockedMembers(): UseInfiniteQueryResult<BlockedMember[]> {
  return usePagedApiQuery({
    queryKey: [...DISCUSSIONS_KEY, 'blocks'],
    url: '/blocks',
    isPersisted: true,
    isEnabled: isVerifiedMember(useMember()),
  });
}

export function useBlockMember(): ApiMutation<string> {
  return useApiMutation(
    (memberId) => memberClient.put(`/blocks/${memberId}`, {}),
    [DISCUSSIONS_KEY],
  );
}

export function useUnblockMember(): ApiMutation<string> {
  return useApiMutation(
    (memberId) => memberClient.delete(`/blocks/${memberId}`),
    [DISCUSSIONS_KEY],
  );
}
